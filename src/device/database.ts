import { open } from '@op-engineering/op-sqlite';
import type { SqlConnection, SqlValue } from '../types/device';

export async function openDatabase(): Promise<SqlConnection> {
  const database = open({ name: 'khanak.sqlite' });
  return {
    async queryRows(sql, params = []) {
      const { rawRows } = await database.executeRaw(sql, params);
      // The schema has no blob columns.
      return rawRows as SqlValue[][];
    },
    async runStatement(sql, params = []) {
      await database.execute(sql, params);
    },
    close: async () => database.close(),
  };
}
