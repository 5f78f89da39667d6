import { useCallback, useState } from 'react';
import type { RowFilter } from '../services/books/rowFilter';
import {
  listRowPage,
  type ListedRow,
  type RowCursor,
  type RowOrder,
} from '../services/books/rowList';
import { useLiveQuery, type LiveQuery } from './useLiveQuery';
import { useServices } from './useServices';

const PAGE_SIZE = 50;
const MAX_WINDOW_SIZE = 4 * PAGE_SIZE;
const NO_ROWS: ListedRow[] = [];

export interface RowPages {
  /** A sliding window of at most `MAX_WINDOW_SIZE` rows. */
  rows: ListedRow[];
  /** For `QueryStatus`. */
  query: LiveQuery<unknown>;
  /** For the list's `onEndReached`. */
  loadMore(): void;
  /** For the list's `onStartReached`: reloads rows that the window has dropped. */
  loadPrevious(): void;
}

interface RowWindow {
  filter: RowFilter;
  /** The last row of each page dropped from the start of the window. */
  cursors: RowCursor[];
  limit: number;
}

/** Lists the rows that match `filter`, which must be memoized. A commit re-reads only the window. */
export function useRowPages(
  filter: RowFilter,
  order: RowOrder = 'newestFirst'
): RowPages {
  const { store } = useServices();
  const firstWindow: RowWindow = { filter, cursors: [], limit: PAGE_SIZE };
  const [rowWindow, setRowWindow] = useState(firstWindow);
  if (rowWindow.filter !== filter) {
    setRowWindow(firstWindow);
  }
  const { cursors, limit } = rowWindow;
  const cursor = cursors[cursors.length - 1];

  const query = useLiveQuery(
    useCallback(
      () => listRowPage(store, filter, { cursor, limit, order }),
      [store, filter, cursor, limit, order]
    )
  );
  const rows = query.data?.rows ?? NO_ROWS;

  function loadMore(): void {
    const firstPageEnd = rows[PAGE_SIZE - 1];
    if (query.isStale || !query.data?.nextCursor || !firstPageEnd) {
      return;
    }
    setRowWindow(
      limit < MAX_WINDOW_SIZE
        ? { filter, cursors, limit: limit + PAGE_SIZE }
        : { filter, cursors: [...cursors, firstPageEnd], limit }
    );
  }

  function loadPrevious(): void {
    if (!query.isStale && cursor) {
      setRowWindow({ filter, cursors: cursors.slice(0, -1), limit });
    }
  }

  return { rows, query, loadMore, loadPrevious };
}
