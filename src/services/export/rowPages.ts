import type { RowFilter } from '../books/rowFilter';
import {
  listRowPage,
  type ListedRow,
  type RowCursor,
  type RowPage,
} from '../books/rowList';
import type { Totals } from '../books/totals';
import type { Store } from '../store/store';

const PAGE_SIZE = 250;

export function countRows(totals: Totals): number {
  return totals.received.count + totals.creditGiven.count;
}

/** Visits the rows that match `filter`, oldest first. The store is free between pages. */
export async function forEachRowPage(
  store: Store,
  filter: RowFilter,
  visitPage: (rows: ListedRow[]) => Promise<void>
): Promise<void> {
  let cursor: RowCursor | null = null;
  do {
    const page: RowPage = await listRowPage(store, filter, {
      cursor,
      limit: PAGE_SIZE,
      order: 'oldestFirst',
    });
    if (page.rows.length > 0) {
      await visitPage(page.rows);
    }
    cursor = page.nextCursor;
  } while (cursor);
}

/** Returns the time of the earliest row that matches `filter`. */
export async function findFirstRowTime(
  store: Store,
  filter: RowFilter
): Promise<number | undefined> {
  const { rows } = await listRowPage(store, filter, {
    limit: 1,
    order: 'oldestFirst',
  });
  return rows[0]?.occurredAt;
}
