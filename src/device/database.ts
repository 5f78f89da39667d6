import { open, type DB } from '@op-engineering/op-sqlite';
import type { SqlConnection, SqlValue } from '../types/device';
import { memoizeByString } from '../utils/memoize';

const DATABASE_NAME = 'khanak.sqlite';

export async function openDatabase(): Promise<SqlConnection> {
  const database = open({ name: DATABASE_NAME });
  const getStatement = memoizeByString((sql) => database.prepareStatement(sql));
  // op-sqlite gives each connection a thread of its own.
  let checkpointDatabase: DB | undefined;

  async function executePrepared(sql: string, params: SqlValue[]) {
    const statement = getStatement(sql);
    // The connection's thread runs the two in order.
    const [, result] = await Promise.all([
      statement.bind(params),
      statement.execute(),
    ]);
    return result;
  }

  return {
    // Not prepared: a prepared statement's rows are host objects, which are slow to read.
    async queryRows(sql, params = []) {
      const { rawRows } = await database.executeRaw(sql, params);
      // The schema has no blob columns.
      return rawRows as SqlValue[][];
    },
    async queryValue(sql, params = []) {
      const { rows } = await executePrepared(
        `SELECT (${sql}) AS value`,
        params
      );
      return rows[0]?.value as SqlValue;
    },
    async runStatement(sql, params) {
      await (params ? executePrepared(sql, params) : database.execute(sql));
    },
    async runCheckpoint() {
      checkpointDatabase ??= open({ name: DATABASE_NAME });
      await checkpointDatabase.execute('PRAGMA wal_checkpoint(PASSIVE)');
    },
    async close() {
      checkpointDatabase?.close();
      database.close();
    },
  };
}
