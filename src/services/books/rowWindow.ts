import type { SQL } from 'drizzle-orm';
import type { TimeRange } from '../../types/records';
import type { Database, Store } from '../store/store';
import type { RowFilter } from './rowFilter';
import {
  findMatchSource,
  selectRowPage,
  type ListedRow,
  type RowCursor,
} from './rowList';
import { getTotalsByDay, selectTotals, sumRows, type Totals } from './totals';

export const ROW_PAGE_SIZE = 50;

export interface WindowBounds {
  /** The window starts after this row, or at the newest row when there is no cursor. */
  cursor?: RowCursor;
  limit: number;
}

/** The consecutive rows that a list holds, newest first. */
export interface RowWindow {
  rows: ListedRow[];
  /** True when newer rows precede `rows`. */
  hasPrevious: boolean;
  hasNext: boolean;
}

export async function selectRowWindow(
  database: Database,
  filter: RowFilter,
  bounds: WindowBounds,
  matchSource: SQL | null = null
): Promise<RowWindow> {
  const { rows, nextCursor } = await selectRowPage(
    database,
    filter,
    { ...bounds, order: 'newestFirst' },
    matchSource
  );
  return {
    rows,
    hasPrevious: bounds.cursor !== undefined,
    hasNext: nextCursor !== null,
  };
}

/** Returns a window and, when it starts at the newest row, the totals of all that match `filter`. */
export function loadWindowAndTotals(
  store: Store,
  filter: RowFilter,
  bounds: WindowBounds
): Promise<[RowWindow, Totals | null]> {
  return store.read(async (database) => {
    const matchSource = await findMatchSource(database, filter);
    return Promise.all([
      selectRowWindow(database, filter, bounds, matchSource),
      bounds.cursor ? null : selectTotals(database, filter, matchSource),
    ]);
  });
}

/**
 * Returns the totals of `days`, the local days of the window's rows, keyed by each day's `from`.
 * Only the first and last day can have rows outside the window, so only they are queried.
 */
export async function getWindowDayTotals(
  store: Store,
  filter: RowFilter,
  { rows, hasPrevious, hasNext }: RowWindow,
  days: readonly TimeRange[]
): Promise<Map<number, Totals>> {
  const partialDays = days.filter(
    (_day, index) =>
      (hasPrevious && index === 0) || (hasNext && index === days.length - 1)
  );
  const queriedTotals =
    partialDays.length > 0
      ? await getTotalsByDay(store, filter, partialDays)
      : null;
  return new Map(
    days.map(({ from, to }) => [
      from,
      queriedTotals?.get(from) ??
        sumRows(
          rows.filter((row) => row.occurredAt >= from && row.occurredAt < to),
          filter
        ),
    ])
  );
}
