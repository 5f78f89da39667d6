import { openNodeDatabase } from '../../dev/node/nodePhone';
import { createMemoryStore } from '../../dev/server/memoryStore';
import { createRecordingSenders } from '../../dev/server/recordingSenders';
import { createSimulatedPhone } from '../../dev/standIns/simulatedPhone';
import { buildServer } from '../../server/buildServer';
import { runPurge } from '../../server/purge';
import { loadAccountService } from '../../src/services/account/accountService';
import { createCoreServices } from '../../src/services/coreServices';
import { createSighting } from '../../src/services/detection/createSighting';
import { recordSightings } from '../../src/services/detection/recordSightings';
import {
  createApiClient,
  type ApiClient,
} from '../../src/services/sync/apiClient';
import { createSyncClient } from '../../src/services/sync/syncClient';
import type { ParsedPayment } from '../../src/types/detection';
import { listAllRows } from './storeContents';

export type SyncServer = Awaited<ReturnType<typeof startSyncServer>>;
export type SyncPhone = Awaited<ReturnType<typeof createSyncPhone>>;

/** The real routes on the in-memory store, with a clock that the test advances. */
export async function startSyncServer(pullPageSize = 5) {
  const store = createMemoryStore();
  const { codeSenders, sentCodes } = createRecordingSenders();
  let time = Date.UTC(2027, 0, 4);
  const getTime = () => time;
  const app = await buildServer({
    store,
    codeSenders,
    getTime,
    pullPageSize,
    codesPerAddressPerHour: Infinity,
  });
  app.server.prependListener('request', (_request, response) =>
    response.setHeader('Date', new Date(time).toUTCString())
  );
  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    getTime,
    advanceTime(durationMs: number) {
      time += durationMs;
    },
    getLastCode: () => sentCodes[0].code,
    purgeDeletions: () => runPurge(store, time),
    close: () => app.close(),
  };
}

/** The real store and sync client without the scheduler, so that only the test starts a sync. */
export async function createSyncPhone(server: SyncServer) {
  const conditions = {
    clockOffsetMs: 0,
    /** Wraps each pull and push, to fail it or to act while it is in flight. */
    interceptRequest: (_kind: 'pull' | 'push', sendRequest) => sendRequest(),
  };
  const getTime = () => server.getTime() + conditions.clockOffsetMs;
  const phone = createSimulatedPhone({
    openDatabase: () => openNodeDatabase(':memory:'),
    readFont: () => Promise.reject(new Error('Sync must not read fonts')),
    overrides: {
      serverUrl: server.url,
      clock: { getTime, getElapsedTime: server.getTime },
    },
  });
  const core = await createCoreServices(phone.runtime.device);
  const httpClient = createApiClient(core.device);
  const apiClient: ApiClient = {
    ...httpClient,
    openSession(token, signal) {
      const session = httpClient.openSession(token, signal);
      return {
        ...session,
        pullChanges: (query) =>
          conditions.interceptRequest('pull', () => session.pullChanges(query)),
        pushChanges: (request) =>
          conditions.interceptRequest('push', () =>
            session.pushChanges(request)
          ),
      };
    },
  };
  const accounts = await loadAccountService(core, apiClient);

  return {
    ...core,
    conditions,
    accounts,
    sync: createSyncClient(core, apiClient, accounts),
    listErrors: () =>
      phone.outputs.flatMap((output) =>
        output.kind === 'error' ? output.text : []
      ),
    listRows: () => listAllRows(core.store),
    async signIn(contact = 'owner@shop.example') {
      await accounts.requestCode(contact);
      await accounts.signIn(contact, server.getLastCode());
    },
    /** Records a sighting at this phone's time and returns its id. `upiApp: 'bank'` makes it an SMS. */
    async recordPayment(fields: Partial<ParsedPayment> = {}) {
      const payment: ParsedPayment = {
        amountPaise: 25_000,
        partyName: 'Ravi K',
        upiApp: 'phonepe',
        upiRef: null,
        appTransactionId: null,
        ...fields,
      };
      const now = getTime();
      const event =
        payment.upiApp === 'bank'
          ? { sender: '', body: '', receivedAt: now }
          : { packageName: '', title: '', text: '', postedAt: now };
      const sighting = createSighting(event, payment, core.deviceId, now);
      await core.store.write((database) =>
        recordSightings(database, [sighting])
      );
      return sighting.id;
    },
  };
}

export async function syncInTurn(...phones: SyncPhone[]) {
  for (const phone of phones) {
    await phone.sync.syncNow();
  }
}

export function countRows(...phones: SyncPhone[]) {
  return Promise.all(
    phones.map(async (phone) => (await phone.listRows()).length)
  );
}
