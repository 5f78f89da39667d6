import { sql, type SQL } from 'drizzle-orm';
import type { RowFilter } from './rowFilter';

// FROM clauses for `transaction_rows`. Each names its index, because the
// planner has no statistics and cannot tell a rare name from a common one.

export const ROWS_BY_TIME = sql`transaction_rows INDEXED BY rows_by_time`;
export const ROWS_BY_PARTY = sql`transaction_rows INDEXED BY rows_by_party`;
export const ROWS_BY_APP = sql`transaction_rows INDEXED BY rows_by_app`;

export function chooseTimeOrderedSource({ partyId, upiApp }: RowFilter): SQL {
  if (partyId !== undefined) {
    return ROWS_BY_PARTY;
  }
  return upiApp ? ROWS_BY_APP : ROWS_BY_TIME;
}
