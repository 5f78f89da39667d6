import { useCallback } from 'react';
import { useRowPages, type RowPages } from '../../../hooks/useRowPages';
import { useServices } from '../../../hooks/useServices';
import type { RowFilter } from '../../../services/books/rowFilter';
import { loadListContent, type ListContent } from '../listItems';

/** Loads the rows that match `filter`, which must be memoized, and their totals as one result. */
export function useRowList(
  filter: RowFilter,
  { isGroupedByDay = false } = {}
): RowPages<ListContent> {
  const { store } = useServices();
  return useRowPages(
    useCallback(
      (bounds) => loadListContent(store, filter, { ...bounds, isGroupedByDay }),
      [store, filter, isGroupedByDay]
    )
  );
}
