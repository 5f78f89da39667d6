import { useCallback } from 'react';
import type { RowFilter } from '../services/books/rowFilter';
import { getTotals, type Totals } from '../services/books/totals';
import { useLiveQuery, type LiveQuery } from './useLiveQuery';
import { useServices } from './useServices';

/** `filter` must be memoized. */
export function useTotals(filter: RowFilter): LiveQuery<Totals> {
  const { store } = useServices();
  return useLiveQuery(
    useCallback(() => getTotals(store, filter), [store, filter])
  );
}
