import { Client } from 'pg';
import type { TestDatabase } from '../../support/testDatabase';
import { waitUntil } from '../../support/waitUntil';

export const SELECT_BLOCKED_BACKENDS = `
  select pid from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;

/** Holds every account's lock, which stops each push in the middle of its write. */
export async function lockAccounts(database: TestDatabase) {
  const client = new Client({ connectionString: database.url });
  await client.connect();
  await client.query('begin; select from accounts for update');
  return {
    waitForBlockedQueries: (count: number) =>
      waitUntil(
        async () =>
          (await database.query(SELECT_BLOCKED_BACKENDS)).length >= count,
        `${count} queries wait for a lock`
      ),
    release: () => client.end(),
  };
}
