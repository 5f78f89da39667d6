import { useCallback, useState } from 'react';
import {
  markPossibleRepeats,
  type MarkedRow,
} from '../services/books/possibleRepeats';
import type { RowFilter } from '../services/books/rowFilter';
import { listRowPage, type RowCursor } from '../services/books/rowList';
import { useLiveQuery, type LiveQuery } from './useLiveQuery';
import { useServices } from './useServices';

const PAGE_SIZE = 50;
const MAX_WINDOW_SIZE = 3 * PAGE_SIZE;
const NO_ROWS: MarkedRow[] = [];

export interface RowPages {
  /** A sliding window of at most `MAX_WINDOW_SIZE` rows. */
  rows: MarkedRow[];
  /** True when the window has dropped rows from its start. */
  hasPrevious: boolean;
  /** For the list's `key`: changes when `rows` restart from the first page. */
  resetCount: number;
  /** For `QueryStatus`. */
  query: LiveQuery<unknown>;
  /** For the list's `onEndReached`. */
  loadMore(): void;
  /** For the list's `onStartReached`: reloads rows that the window has dropped. */
  loadPrevious(): void;
  loadFirstPage(): void;
}

interface RowWindow {
  filter: RowFilter;
  resetCount: number;
  /** The last row of each page dropped from the start of the window. */
  cursors: RowCursor[];
  limit: number;
}

/** Lists the rows that match `filter`, which must be memoized. A commit re-reads only the window. */
export function useRowPages(filter: RowFilter): RowPages {
  const { store } = useServices();
  const firstPage = { filter, cursors: [], limit: PAGE_SIZE };
  const [rowWindow, setRowWindow] = useState<RowWindow>({
    ...firstPage,
    resetCount: 0,
  });
  const { cursors, limit, resetCount } = rowWindow;
  const loadFirstPage = () =>
    setRowWindow({ ...firstPage, resetCount: resetCount + 1 });
  if (rowWindow.filter !== filter) {
    loadFirstPage();
  }
  const cursor = cursors[cursors.length - 1];

  const query = useLiveQuery(
    useCallback(async () => {
      const page = await listRowPage(store, filter, {
        cursor,
        limit,
        order: 'newestFirst',
      });
      return {
        rows: await markPossibleRepeats(store, page.rows),
        resetCount,
        hasPrevious: cursor !== undefined,
        hasNext: page.nextCursor !== null,
      };
    }, [store, filter, cursor, limit, resetCount])
  );
  const { rows = NO_ROWS, hasPrevious = false, hasNext } = query.data ?? {};
  if (!query.isStale && hasPrevious && rows.length === 0) {
    loadFirstPage();
  }

  // A full window drops two pages for the one that it gains, because FlashList
  // keeps its scroll position only when the number of items changes.
  const isFull = limit === MAX_WINDOW_SIZE;
  const nextLimit = isFull ? limit - PAGE_SIZE : limit + PAGE_SIZE;

  function loadMore(): void {
    if (query.isStale || !hasNext) {
      return;
    }
    const pageEnds = rows.filter(
      (_row, index) => (index + 1) % PAGE_SIZE === 0
    );
    setRowWindow({
      ...rowWindow,
      cursors: isFull ? [...cursors, ...pageEnds.slice(0, 2)] : cursors,
      limit: nextLimit,
    });
  }

  function loadPrevious(): void {
    if (!query.isStale && hasPrevious) {
      setRowWindow({
        ...rowWindow,
        cursors: cursors.slice(0, -1),
        limit: nextLimit,
      });
    }
  }

  return {
    rows,
    hasPrevious,
    resetCount: query.data?.resetCount ?? 0,
    query,
    loadMore,
    loadPrevious,
    loadFirstPage,
  };
}
