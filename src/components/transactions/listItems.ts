import {
  markPossibleRepeats,
  type MarkedRow,
} from '../../services/books/possibleRepeats';
import type { RowFilter } from '../../services/books/rowFilter';
import {
  getWindowDayTotals,
  loadWindowAndTotals,
  type RowWindow,
  type WindowBounds,
} from '../../services/books/rowWindow';
import type { Totals } from '../../services/books/totals';
import type { Store } from '../../services/store/store';
import type { TimeRange } from '../../types/records';
import { getPeriodRange } from '../../utils/periods';

export type ListItem =
  | { type: 'header'; key: string }
  | { type: 'day'; key: string; day: TimeRange }
  | { type: 'row'; key: string; day: TimeRange; row: MarkedRow };

export const HEADER_ITEM: ListItem = { type: 'header', key: 'header' };

interface ListLayout {
  items: ListItem[];
  /** The local days that have a heading. */
  days: TimeRange[];
  /** The index of the first item of each of `days`. */
  dayIndices: number[];
}

export interface ListContent extends RowWindow, ListLayout {
  /** Of all the matches. Null when the window has dropped the header that shows them. */
  totals: Totals | null;
  /** Keyed by the day's `from`. */
  totalsByDay: Map<number, Totals>;
}

/**
 * FlashList holds its first visible item still. At the top that is the header, so a new payment
 * shows below it. After dropped rows it must be a row, so the first day gets no heading item.
 */
function buildListLayout(
  rows: readonly MarkedRow[],
  {
    hasPrevious,
    isGroupedByDay,
  }: { hasPrevious: boolean; isGroupedByDay: boolean }
): ListLayout {
  const items: ListItem[] = hasPrevious ? [] : [HEADER_ITEM];
  const days: TimeRange[] = [];
  const dayIndices: number[] = [];
  let day: TimeRange | undefined;
  for (const row of rows) {
    if (!day || row.occurredAt < day.from) {
      day = getPeriodRange('day', row.occurredAt);
      if (isGroupedByDay) {
        days.push(day);
        dayIndices.push(items.length);
        if (items.length > 0) {
          items.push({ type: 'day', key: `day:${day.from}`, day });
        }
      }
    }
    items.push({ type: 'row', key: `row:${row.groupId}`, day, row });
  }
  return { items, days, dayIndices };
}

export async function loadListContent(
  store: Store,
  filter: RowFilter,
  { isGroupedByDay, ...bounds }: WindowBounds & { isGroupedByDay: boolean }
): Promise<ListContent> {
  const [rowWindow, totals] = await loadWindowAndTotals(store, filter, bounds);
  const layout = buildListLayout(
    await markPossibleRepeats(store, rowWindow.rows),
    { hasPrevious: rowWindow.hasPrevious, isGroupedByDay }
  );
  const totalsByDay = await getWindowDayTotals(
    store,
    filter,
    rowWindow,
    layout.days
  );
  return { ...rowWindow, ...layout, totals, totalsByDay };
}
