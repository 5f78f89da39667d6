import { buildServer } from '../../server/buildServer';
import { openPostgresStore } from '../../server/postgres/postgresStore';
import { registerFaults } from './faults';
import { createMemoryStore } from './memoryStore';
import { createRecordingSenders } from './recordingSenders';

export interface DevServer {
  url: string;
  storeKind: 'postgres' | 'memory';
  close(): Promise<void>;
}

/** Serves the real routes and the /dev/ routes on a free loopback port. */
export async function startDevServer({
  databaseUrl,
}: { databaseUrl?: string } = {}): Promise<DevServer> {
  const store = databaseUrl
    ? await openPostgresStore(databaseUrl)
    : createMemoryStore();
  const { codeSenders, sentCodes } = createRecordingSenders();
  const app = await buildServer({
    store,
    codeSenders,
    getTime: Date.now,
    // Every simulated phone has the loopback address.
    codesPerAddressPerHour: Infinity,
  });
  app.get('/dev/codes', async () => sentCodes);
  registerFaults(app);
  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    storeKind: databaseUrl ? 'postgres' : 'memory',
    async close() {
      await app.close();
      await store.close();
    },
  };
}
