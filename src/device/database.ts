import { open } from '@op-engineering/op-sqlite';
import type { SqlConnection, SqlValue } from '../types/device';

export async function openDatabase(): Promise<SqlConnection> {
  const database = open({ name: 'khanak.sqlite' });
  // Android has no /tmp, which large sorts and VACUUM would otherwise write to.
  await database.execute('PRAGMA temp_store = MEMORY');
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
