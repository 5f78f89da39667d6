import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { SQLiteAsyncDialect, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { SqlValue } from '../../types/device';
import type { TransactionRow } from '../../types/records';
import { DAY_MS } from '../../utils/durations';
import { transactionRows } from '../store/schema';
import type { Database, Store } from '../store/store';
import { createTableCodec } from '../store/tableCodec';
import type { StoredRow } from '../store/transactionTable';
import {
  buildFilterCondition,
  getRangeDuration,
  joinConditions,
  type RowFilter,
} from './rowFilter';
import { chooseTimeOrderedSource } from './rowSources';
import { buildSearchCondition, findRareMatches } from './searchQueries';
import { parseSearchTerms } from './searchTerms';

export type RowOrder = 'newestFirst' | 'oldestFirst';

/** A row's sort key. */
export interface RowCursor {
  occurredAt: number;
  groupId: number;
}

export interface ListedRow extends TransactionRow, RowCursor {
  /** The linked party's current name; null when unlinked or the party is deleted. */
  linkedPartyName: string | null;
}

export interface PageRequest {
  /** The page starts after this row, or at the first row when there is no cursor. */
  cursor?: RowCursor | null;
  limit: number;
  order: RowOrder;
}

export interface RowPage {
  rows: ListedRow[];
  /** Null on the last page. */
  nextCursor: RowCursor | null;
}

/** Up to this duration, scanning the range costs less than looking matches up first. */
const MAX_PAGE_SCAN_RANGE_MS = 100 * DAY_MS;
const ORDER_CLAUSES: Record<RowOrder, string> = {
  newestFirst: 'ORDER BY occurredAt DESC, groupId DESC',
  oldestFirst: 'ORDER BY occurredAt, groupId',
};

/** Declares the column that `listedRowCodec` joins to each row. */
const linkedParties = sqliteTable('linked_parties', {
  linkedPartyName: text(),
});
const listedRowCodec = createTableCodec<
  StoredRow & typeof linkedParties.$inferSelect
>(
  `transaction_rows LEFT JOIN (
     SELECT id AS partyId, name AS linkedPartyName FROM parties WHERE deletedAt IS NULL
   ) AS linked_parties USING (partyId)`,
  { ...getTableColumns(transactionRows), ...getTableColumns(linkedParties) }
);
const dialect = new SQLiteAsyncDialect();

/** Folds the cursor into the range: given two bounds on one side, SQLite may seek to the farther. */
function buildPageCondition(
  filter: RowFilter,
  { cursor, order }: PageRequest
): SQL {
  if (!cursor) {
    return buildFilterCondition(filter);
  }
  const { occurredAt, groupId } = cursor;
  const { from = Number.MIN_SAFE_INTEGER, to = Number.MAX_SAFE_INTEGER } =
    filter.range ?? {};
  const [range, tieBreak] =
    order === 'newestFirst'
      ? [{ from, to: Math.min(to, occurredAt + 1) }, sql`groupId < ${groupId}`]
      : [{ from: Math.max(from, occurredAt), to }, sql`groupId > ${groupId}`];
  return joinConditions(
    buildFilterCondition({ ...filter, range }),
    sql`(occurredAt <> ${occurredAt} OR ${tieBreak})`
  );
}

/** `groupIds` is a value or a query of values. */
export function loadListedRows(
  { connection }: Database,
  groupIds: SQL | number,
  order: RowOrder = 'newestFirst'
): Promise<ListedRow[]> {
  const condition = dialect.sqlToQuery(sql`groupId IN (${groupIds})`);
  return listedRowCodec.selectRecords(
    connection,
    `${condition.sql} ${ORDER_CLAUSES[order]}`,
    condition.params as SqlValue[]
  );
}

/** Returns a FROM clause of the search's matches, or null when a scan in time order costs less. */
export async function findMatchSource(
  database: Database,
  filter: RowFilter
): Promise<SQL | null> {
  const terms = parseSearchTerms(filter.search);
  const isScanLong =
    filter.partyId === undefined &&
    getRangeDuration(filter) > MAX_PAGE_SCAN_RANGE_MS;
  return terms && isScanLong ? findRareMatches(database, terms) : null;
}

/** `matchSource` is the result of `findMatchSource`. */
export async function selectRowPage(
  database: Database,
  filter: RowFilter,
  request: PageRequest,
  matchSource: SQL | null
): Promise<RowPage> {
  const { limit, order } = request;
  const terms = parseSearchTerms(filter.search);
  const condition = joinConditions(
    buildPageCondition(filter, request),
    terms && buildSearchCondition(terms)
  );
  const rows = await loadListedRows(
    database,
    sql`SELECT groupId FROM ${matchSource ?? chooseTimeOrderedSource(filter)}
        WHERE ${condition} ${sql.raw(ORDER_CLAUSES[order])} LIMIT ${limit + 1}`,
    order
  );
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    rows: rows.slice(0, limit),
    nextCursor: last
      ? { occurredAt: last.occurredAt, groupId: last.groupId }
      : null,
  };
}

export function listRowPage(
  store: Store,
  filter: RowFilter,
  request: PageRequest
): Promise<RowPage> {
  return store.read(async (database) =>
    selectRowPage(
      database,
      filter,
      request,
      await findMatchSource(database, filter)
    )
  );
}
