import { useCallback, useState } from 'react';
import type { RowFilter } from '../services/books/rowFilter';
import {
  listRowPage,
  type ListedRow,
  type RowCursor,
} from '../services/books/rowList';
import { useLiveQuery, type LiveQuery } from './useLiveQuery';
import { useServices } from './useServices';

const PAGE_SIZE = 50;
const MAX_WINDOW_SIZE = 3 * PAGE_SIZE;
const NO_ROWS: ListedRow[] = [];

export interface LoadedRows {
  /** A sliding window of at most `MAX_WINDOW_SIZE` rows. */
  rows: ListedRow[];
  /** True when the window has dropped rows from its start. */
  hasPrevious: boolean;
}

export interface RowPages<Content> {
  /** The result of `loadContent`. Undefined until the first one, and after a failure. */
  content: Content | undefined;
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

/**
 * Pages through the rows that match `filter`. `loadContent` adds what the list shows with them.
 * Both must be memoized. A commit re-reads only the window.
 */
export function useRowPages<Content>(
  filter: RowFilter,
  loadContent: (loadedRows: LoadedRows) => Promise<Content>
): RowPages<Content> {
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
      const loadedRows = {
        rows: page.rows,
        hasPrevious: cursor !== undefined,
      };
      return {
        ...loadedRows,
        content: await loadContent(loadedRows),
        resetCount,
        hasNext: page.nextCursor !== null,
      };
    }, [store, filter, loadContent, cursor, limit, resetCount])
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
    content: query.data?.content,
    resetCount: query.data?.resetCount ?? 0,
    query,
    loadMore,
    loadPrevious,
    loadFirstPage,
  };
}
