import { sql, type SQL } from 'drizzle-orm';
import type { TransactionRow } from '../../types/records';
import { DAY_MS } from '../../utils/durations';
import type { Database, Store } from '../store/store';
import { rowCodec } from '../store/transactionTable';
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
const MAX_SCANNED_RANGE_MS = 100 * DAY_MS;
const ORDER_CLAUSES: Record<RowOrder, string> = {
  newestFirst: 'ORDER BY occurredAt DESC, groupId DESC',
  oldestFirst: 'ORDER BY occurredAt, groupId',
};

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

export async function loadListedRows(
  { connection }: Database,
  groupIds: readonly number[],
  order: RowOrder = 'newestFirst'
): Promise<ListedRow[]> {
  const rows = await rowCodec.selectRecords(
    connection,
    `groupId IN (SELECT value FROM json_each(?)) ${ORDER_CLAUSES[order]}`,
    [JSON.stringify(groupIds)]
  );
  const parties = await connection.queryRows(
    'SELECT id, name FROM parties WHERE id IN (SELECT value FROM json_each(?)) AND deletedAt IS NULL',
    [JSON.stringify(rows.flatMap((row) => row.partyId ?? []))]
  );
  const namesById = new Map(parties.map(([id, name]) => [id, String(name)]));
  return rows.map((row) =>
    Object.assign(row, { linkedPartyName: namesById.get(row.partyId) ?? null })
  );
}

export function listRowPage(
  store: Store,
  filter: RowFilter,
  request: PageRequest
): Promise<RowPage> {
  const { limit, order } = request;
  const terms = parseSearchTerms(filter.search);
  const isScanLong =
    filter.partyId === undefined &&
    getRangeDuration(filter) > MAX_SCANNED_RANGE_MS;
  const condition = joinConditions(
    buildPageCondition(filter, request),
    terms && buildSearchCondition(terms)
  );
  return store.read(async (database) => {
    const rareMatches =
      terms && isScanLong ? await findRareMatches(database, terms) : null;
    const groupIds = await database.orm.values<[number]>(
      sql`SELECT groupId FROM ${rareMatches ?? chooseTimeOrderedSource(filter)}
          WHERE ${condition} ${sql.raw(ORDER_CLAUSES[order])} LIMIT ${limit + 1}`
    );
    const rows = await loadListedRows(
      database,
      groupIds.slice(0, limit).flat(),
      order
    );
    const last = groupIds.length > limit ? rows[limit - 1] : undefined;
    return {
      rows,
      nextCursor: last
        ? { occurredAt: last.occurredAt, groupId: last.groupId }
        : null,
    };
  });
}
