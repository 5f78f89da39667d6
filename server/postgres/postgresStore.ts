import type { ServerStore } from '../store';
import { createAuthStore } from './authStore';
import { applyMigrations, createDatabase } from './database';
import { createRecordStore } from './recordStore';

/** Applies pending migrations, then opens a connection pool. */
export async function openPostgresStore(
  databaseUrl: string
): Promise<ServerStore> {
  await applyMigrations(databaseUrl);
  const database = createDatabase(databaseUrl);
  return {
    ...createAuthStore(database),
    ...createRecordStore(database),
    async checkHealth() {
      await database.$client.query('select 1');
    },
    close: () => database.$client.end(),
  };
}
