import { getTableColumns } from 'drizzle-orm';
import type { SqlValue } from '../../types/device';
import { createTableCodec } from './tableCodec';
import { transactionRows, transactions } from './schema';
import type { Database } from './store';

export type StoredTransaction = typeof transactions.$inferSelect;
export type StoredRow = typeof transactionRows.$inferSelect;

export const transactionCodec = createTableCodec<StoredTransaction>(
  'transactions',
  getTableColumns(transactions)
);
export const rowCodec = createTableCodec<StoredRow>(
  'transaction_rows',
  getTableColumns(transactionRows)
);

export function selectTransactions(
  database: Database,
  condition: string,
  params: SqlValue[]
): Promise<StoredTransaction[]> {
  return transactionCodec.selectRecords(database.connection, condition, params);
}

export function findTransactionsByIds(
  database: Database,
  ids: readonly string[]
): Promise<StoredTransaction[]> {
  return selectTransactions(
    database,
    'id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)]
  );
}

/** Returns every sighting grouped with `id`, deleted ones included, oldest first. */
export function findGroupMembers(
  database: Database,
  id: string
): Promise<StoredTransaction[]> {
  return selectTransactions(
    database,
    'groupId = (SELECT groupId FROM transactions WHERE id = ?) ORDER BY occurredAt, id',
    [id]
  );
}

export async function findHighestLocalId({
  connection,
}: Database): Promise<number> {
  return Number(
    await connection.queryValue(
      'SELECT coalesce(max(localId), 0) FROM transactions'
    )
  );
}
