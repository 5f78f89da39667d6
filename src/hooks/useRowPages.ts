import { useCallback, useState } from 'react';
import type { PrefetchedResult } from '../utils/prefetchCache';
import type { RowCursor } from '../services/books/rowList';
import {
  ROW_PAGE_SIZE,
  type RowWindow,
  type WindowBounds,
} from '../services/books/rowWindow';
import { useLiveQuery, type LiveQuery } from './useLiveQuery';

const MAX_WINDOW_SIZE = 3 * ROW_PAGE_SIZE;
const EMPTY_WINDOW: RowWindow = {
  rows: [],
  hasPrevious: false,
  hasNext: false,
};

export interface RowPages<Content> {
  /** The result of `loadContent`. Undefined until the first one, and after a failure. */
  content: Content | undefined;
  /** For the list's `key`: changes when the rows restart from the first page. */
  resetCount: number;
  /** For `QueryStatus`. */
  query: LiveQuery<unknown>;
  /** For the list's `onEndReached`. */
  loadMore(): void;
  /** For the list's `onStartReached`: reloads rows that the window has dropped. */
  loadPrevious(): void;
  loadFirstPage(): void;
}

interface WindowPosition {
  loadContent: unknown;
  resetCount: number;
  /** The last row of each page dropped from the start of the window. */
  cursors: RowCursor[];
  limit: number;
}

/**
 * Slides a window of at most `MAX_WINDOW_SIZE` rows over a list. `loadContent` must be memoized:
 * a new one restarts from the first page. A commit re-reads only the window.
 */
export function useRowPages<Content extends RowWindow | null>(
  loadContent: (bounds: WindowBounds) => Promise<Content>,
  prefetchedPage?: PrefetchedResult<Content>
): RowPages<Content> {
  const firstPage = { loadContent, cursors: [], limit: ROW_PAGE_SIZE };
  const [position, setPosition] = useState<WindowPosition>({
    ...firstPage,
    resetCount: 0,
  });
  const { cursors, limit, resetCount } = position;
  const loadFirstPage = () =>
    setPosition({ ...firstPage, resetCount: resetCount + 1 });
  if (position.loadContent !== loadContent) {
    loadFirstPage();
  }
  const cursor = cursors[cursors.length - 1];

  const query = useLiveQuery(
    useCallback(
      async () => ({
        content: await loadContent({ cursor, limit }),
        resetCount,
      }),
      [loadContent, cursor, limit, resetCount]
    ),
    prefetchedPage && {
      ...prefetchedPage,
      data: { content: prefetchedPage.data, resetCount },
    }
  );
  const { rows, hasPrevious, hasNext } = query.data?.content ?? EMPTY_WINDOW;
  if (!query.isStale && hasPrevious && rows.length === 0) {
    loadFirstPage();
  }

  // A full window drops two pages for the one that it gains, because FlashList
  // keeps its scroll position only when the number of items changes.
  const isFull = limit === MAX_WINDOW_SIZE;
  const nextLimit = isFull ? limit - ROW_PAGE_SIZE : limit + ROW_PAGE_SIZE;

  function loadMore(): void {
    if (query.isStale || !hasNext) {
      return;
    }
    const pageEnds = rows.filter(
      (_row, index) => (index + 1) % ROW_PAGE_SIZE === 0
    );
    setPosition({
      ...position,
      cursors: isFull ? [...cursors, ...pageEnds.slice(0, 2)] : cursors,
      limit: nextLimit,
    });
  }

  function loadPrevious(): void {
    if (!query.isStale && hasPrevious) {
      setPosition({
        ...position,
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
