import { sql } from 'drizzle-orm';

// FROM clauses for `transaction_rows`. Each names its index, because the
// planner has no statistics and cannot tell a rare name from a common one.

export const ROWS_BY_TIME = sql`transaction_rows INDEXED BY rows_by_time`;
export const ROWS_BY_PARTY = sql`transaction_rows INDEXED BY rows_by_party`;
export const ROWS_BY_APP = sql`transaction_rows INDEXED BY rows_by_app`;
