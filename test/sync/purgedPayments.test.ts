import { deleteRow } from '../../src/services/books/rowActions';
import { DAY_MS } from '../../src/utils/durations';
import {
  countRows,
  createSyncPhone,
  startSyncServer,
  syncInTurn,
  type SyncPhone,
  type SyncServer,
} from '../support/syncPhones';

const NOTIFICATION = {};
const SMS = { upiApp: 'bank', upiRef: '700811223344' } as const;

let server: SyncServer;
let counter: SyncPhone;
let personal: SyncPhone;

beforeEach(async () => {
  server = await startSyncServer();
  counter = await createSyncPhone(server);
  personal = await createSyncPhone(server);
  await counter.signIn();
});

afterEach(() => server.close());

async function deleteAndPurge(id: string) {
  await deleteRow(counter, id);
  await syncInTurn(counter);
  server.advanceTime(31 * DAY_MS);
  await server.purgeDeletions();
}

async function syncAndCountRows() {
  await personal.signIn();
  await syncInTurn(personal, personal, counter);
  return countRows(counter, personal);
}

test.each([
  ['its SMS', [SMS]],
  ['its notification and SMS', [NOTIFICATION, SMS]],
])(
  'a purged payment stays deleted when a new phone uploads %s',
  async (_description, sightings) => {
    for (const fields of sightings) {
      await personal.recordPayment(fields);
    }
    await counter.recordPayment(SMS);
    await deleteAndPurge(await counter.recordPayment(NOTIFICATION));

    expect(await syncAndCountRows()).toEqual([0, 0]);
  }
);

test('a purged payment stays deleted when a phone that had it uploads its own sighting', async () => {
  const id = await counter.recordPayment(NOTIFICATION);
  await personal.signIn();
  await syncInTurn(counter, personal);
  await personal.recordPayment(SMS);
  await deleteAndPurge(id);

  expect(await syncAndCountRows()).toEqual([0, 0]);
});

test('a later payment with the reference of a purged one is kept', async () => {
  await deleteAndPurge(await counter.recordPayment(SMS));
  await personal.recordPayment(SMS);

  expect(await syncAndCountRows()).toEqual([1, 1]);
});
