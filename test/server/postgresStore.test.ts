import { hashSecret } from '../../server/auth/hashSecret';
import { DAY_MS } from '../../server/durations';
import { applyMigrations } from '../../server/postgres/database';
import { openPostgresStore } from '../../server/postgres/postgresStore';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { buildTestApi, describeError, type TestApi } from './support/testApi';
import { buildFullTransaction } from './support/wireRecords';

let database: TestDatabase;
beforeEach(async () => {
  database = await createTestDatabase();
});
afterEach(() => database?.drop());

test('parallel starts apply each migration once', async () => {
  await Promise.all(
    Array.from({ length: 4 }, () => applyMigrations(database.url))
  );
  expect(
    await database.query(
      'select distinct count(*) from drizzle.__drizzle_migrations group by hash'
    )
  ).toEqual([{ count: '1' }]);
});

test('/health answers 503 when the database is gone', async () => {
  const droppedDatabase = await createTestDatabase();
  const api = await buildTestApi(await openPostgresStore(droppedDatabase.url));
  await droppedDatabase.drop();
  const response = await api.app.inject('/health');
  await api.store.close();
  expect(describeError(response)).toBe('503 unavailable');
});

describe('stored data', () => {
  let api: TestApi;
  beforeEach(async () => {
    api = await buildTestApi(await openPostgresStore(database.url));
  });
  afterEach(() => api?.store.close());

  async function listSignInValues(): Promise<unknown[]> {
    const tables = await Promise.all(
      ['sessions', 'sign_in_codes', 'rate_counters'].map((table) =>
        database.query(`select * from ${table}`)
      )
    );
    return tables.flat().flatMap((row) => Object.values(row));
  }

  test('holds no token or code in clear text', async () => {
    const { token, userId } = await api.signIn();
    const code = await api.requestCode('owner@shop.example');
    const values = await listSignInValues();
    expect(values).toContain(userId);
    expect(values).not.toContain(token);
    expect(values).not.toContain(code);
  });

  test('gives each of several concurrent lookups its own session', async () => {
    const first = await api.signIn('first@shop.example');
    const second = await api.signIn('second@shop.example');
    const sessions = await Promise.all(
      [second.token, 'unknown', first.token, second.token].map((token) =>
        api.store.findSession(hashSecret(token))
      )
    );
    expect(sessions.map((session) => session?.account.userId)).toEqual([
      second.userId,
      undefined,
      first.userId,
      second.userId,
    ]);
  });

  test("gives no account another's record in a concurrent lookup", async () => {
    const owner = await api.signIn();
    const otherOwner = await api.signIn();
    const record = buildFullTransaction();
    await owner.pushRecords({ transactions: [record] });
    const results = await Promise.all([
      api.store.findRecords(otherOwner.userId, [record.id]),
      api.store.findRecords(owner.userId, []),
      api.store.findRecords(owner.userId, [record.id]),
    ]);
    expect(results).toMatchObject([[], [], [{ id: record.id }]]);
  });

  test('loses expired sessions, codes and counters in a purge', async () => {
    await api.signIn();
    await api.purgeAfter(90 * DAY_MS);
    expect(await listSignInValues()).toEqual([]);
  });

  test('keeps only keys of a purged record', async () => {
    const client = await api.signIn();
    const deletion = buildFullTransaction();
    await client.pushRecords({ transactions: [deletion] });
    await api.purgeAfter(30 * DAY_MS);
    const rows = await database.query('select * from records');
    expect(rows.map(({ id }) => id)).toContain(deletion.id);
    // The other ids are digests of the payment's identifiers.
    expect(rows).toEqual(
      rows.map(({ id }) => ({
        user_id: client.userId,
        id,
        kind: 'transaction',
        stamp: null,
        is_deleted: false,
        body: null,
        clamped_from: null,
      }))
    );
  });
});
