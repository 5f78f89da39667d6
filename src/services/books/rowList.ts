import type { TransactionRow } from '../../types/records';
import { findPartiesByIds } from '../store/partyTable';
import type { Store } from '../store/store';
import { rowCodec } from '../store/transactionTable';
import { buildFilterCondition, type RowFilter } from './rowFilter';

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

export function listRowPage(
  store: Store,
  filter: RowFilter,
  { cursor, limit, order }: PageRequest
): Promise<RowPage> {
  return store.read(async (database) => {
    const { sql, params } = buildFilterCondition(filter);
    const [operator, direction] =
      order === 'newestFirst' ? ['<', 'DESC'] : ['>', 'ASC'];
    const stored = await rowCodec.selectRecords(
      database.connection,
      `${cursor ? `(occurredAt, groupId) ${operator} (?, ?) AND` : ''} ${sql}
       ORDER BY occurredAt ${direction}, groupId ${direction} LIMIT ?`,
      [
        ...(cursor ? [cursor.occurredAt, cursor.groupId] : []),
        ...params,
        limit + 1,
      ]
    );
    const parties = await findPartiesByIds(
      database,
      stored.flatMap((row) => row.partyId ?? [])
    );
    const namesById = new Map<string | null, string>(
      parties
        .filter((party) => party.deletedAt === null)
        .map((party) => [party.id, party.name])
    );
    const last = stored.length > limit ? stored[limit - 1] : undefined;
    return {
      rows: stored.slice(0, limit).map((row) => ({
        ...row,
        linkedPartyName: namesById.get(row.partyId) ?? null,
      })),
      nextCursor: last
        ? { occurredAt: last.occurredAt, groupId: last.groupId }
        : null,
    };
  });
}
