import { createMemoryStore } from '../../../dev/server/memoryStore';
import type { ServerOptions } from '../../../server/buildServer';
import { openPostgresStore } from '../../../server/postgres/postgresStore';
import type { ServerStore } from '../../../server/store';
import { createTestDatabase } from '../../support/testDatabase';
import { buildTestApi, type TestApi } from './testApi';

type BuildApi = (options?: Partial<ServerOptions>) => Promise<TestApi>;

async function openTemporaryPostgresStore(): Promise<ServerStore> {
  const database = await createTestDatabase();
  const store = await openPostgresStore(database.url);
  return {
    ...store,
    async close() {
      await store.close();
      await database.drop();
    },
  };
}

/** Defines the same tests on PostgreSQL and on the in-memory stand-in. */
export function describeContract(
  subject: string,
  defineTests: (buildApi: BuildApi) => void
): void {
  describe.each([
    ['PostgreSQL', openTemporaryPostgresStore],
    ['the in-memory store', async () => createMemoryStore()],
  ])(`${subject} on %s`, (_storeName, openStore) => {
    let store: ServerStore;
    beforeAll(async () => {
      store = await openStore();
    });
    afterAll(() => store?.close());
    // Each test gets a copy, so that `runBeforeNextCall` affects no other test.
    defineTests((options) => buildTestApi({ ...store }, options));
  });
}

/** Forces a race: `runConcurrent` completes just before the next call of a store method. */
export function runBeforeNextCall(
  store: ServerStore,
  method: 'writeRecords' | 'readPage' | 'purgeRecords',
  runConcurrent: () => Promise<unknown>
): void {
  const original = store[method];
  Object.assign(store, {
    async [method](...parameters: unknown[]) {
      Object.assign(store, { [method]: original });
      await runConcurrent();
      return Reflect.apply(original, store, parameters);
    },
  });
}
