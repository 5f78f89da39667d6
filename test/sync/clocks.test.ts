import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/durations';
import { listAllTransactions } from '../support/storeContents';
import {
  countRows,
  createSyncPhone,
  startSyncServer,
  syncInTurn,
  type SyncPhone,
  type SyncServer,
} from '../support/syncPhones';

const NAMELESS_SMS = {
  upiApp: 'bank',
  partyName: '',
  upiRef: '700811223344',
} as const;

let server: SyncServer;
let counter: SyncPhone;
let personal: SyncPhone;

beforeEach(async () => {
  server = await startSyncServer(500);
  counter = await createSyncPhone(server);
  personal = await createSyncPhone(server);
});

afterEach(() => server.close());

async function syncAndCountRows() {
  await counter.signIn();
  await personal.signIn();
  await syncInTurn(counter, personal, counter);
  return countRows(counter, personal);
}

describe.each([
  -DAY_MS,
  -5.5 * HOUR_MS,
  -15 * MINUTE_MS,
  15 * MINUTE_MS,
  DAY_MS,
])('with one clock off by %i ms', (clockOffsetMs) => {
  beforeEach(() => {
    counter.conditions.clockOffsetMs = clockOffsetMs;
  });

  test.each([
    ['its notification and the other’s SMS', {}, NAMELESS_SMS],
    ['its SMS and the other’s notification', NAMELESS_SMS, {}],
    ['the notifications of both phones', {}, {}],
  ])('%s make one row', async (_description, fields, otherFields) => {
    await counter.recordPayment(fields);
    await personal.recordPayment(otherFields);

    expect(await syncAndCountRows()).toEqual([1, 1]);
  });

  test('payments an hour apart make two rows', async () => {
    await counter.recordPayment();
    server.advanceTime(HOUR_MS);
    await personal.recordPayment(NAMELESS_SMS);

    expect(await syncAndCountRows()).toEqual([2, 2]);
  });
});

test('a history of several pages is matched across clocks', async () => {
  const paymentCount = 120;
  counter.conditions.clockOffsetMs = -DAY_MS;
  for (let amountPaise = 1; amountPaise <= paymentCount; amountPaise++) {
    await counter.recordPayment({ amountPaise });
    await personal.recordPayment({ amountPaise });
  }

  expect(await syncAndCountRows()).toEqual([paymentCount, paymentCount]);
});

test('a phone with the right time sends its sightings as detected', async () => {
  await counter.recordPayment();
  await syncAndCountRows();

  expect(await listAllTransactions(personal.store)).toMatchObject([
    { sentAt: null },
  ]);
});
