import { loadShop } from '../../dev/sampleShop/generateShop';
import {
  deleteRow,
  editRow,
  restoreRow,
} from '../../src/services/books/rowActions';
import { ApiError } from '../../src/services/sync/apiClient';
import { countUnsyncedRecords } from '../../src/services/sync/syncStates';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/durations';
import { listAllTransactions } from '../support/storeContents';
import {
  createSyncPhone,
  startSyncServer,
  syncInTurn,
  type SyncPhone,
  type SyncServer,
} from '../support/syncPhones';

let server: SyncServer;
let counter: SyncPhone;
let personal: SyncPhone;

beforeEach(async () => {
  server = await startSyncServer();
  counter = await createSyncPhone(server);
  personal = await createSyncPhone(server);
  await counter.signIn();
  await personal.signIn();
});

afterEach(() => server.close());

async function recordOnBothPhones() {
  const id = await counter.recordPayment();
  await syncInTurn(counter, personal);
  return id;
}

async function purgeAfterRetention() {
  server.advanceTime(31 * DAY_MS);
  await server.purgeDeletions();
}

test('a notification on one phone and its SMS on the other make one row on both', async () => {
  await counter.recordPayment();
  await personal.recordPayment({ upiApp: 'bank', upiRef: '700811223344' });
  await syncInTurn(counter, personal, counter);

  expect(await counter.listRows()).toMatchObject([
    { source: 'notification', upiRef: '700811223344' },
  ]);
  expect(await personal.listRows()).toEqual(await counter.listRows());
});

test('no request is made while sync is off', async () => {
  counter.conditions.interceptRequest = jest.fn();
  await counter.settings.updateSettings({ syncOn: false });
  await counter.recordPayment();
  await syncInTurn(counter);

  expect(counter.conditions.interceptRequest).not.toHaveBeenCalled();
});

test('turning sync off during a run stops its push', async () => {
  await counter.recordPayment();
  counter.conditions.interceptRequest = async (_kind, sendRequest) => {
    const reply = await sendRequest();
    await counter.settings.updateSettings({ syncOn: false });
    return reply;
  };
  await syncInTurn(counter, personal);

  expect(await personal.listRows()).toEqual([]);
});

test('a record edited while its push is in flight stays dirty', async () => {
  const id = await counter.recordPayment();
  counter.conditions.interceptRequest = async (kind, sendRequest) => {
    if (kind === 'push') {
      await editRow(counter, id, { note: 'in flight' });
    }
    return sendRequest();
  };
  await syncInTurn(counter);

  expect(await listAllTransactions(counter.store)).toMatchObject([
    { note: 'in flight', syncState: 'dirty' },
  ]);
});

test('an edit on a phone whose clock is a day behind wins over the version that it saw', async () => {
  const id = await recordOnBothPhones();
  personal.conditions.clockOffsetMs = -DAY_MS;
  await editRow(personal, id, { note: 'slow clock' });
  await syncInTurn(personal, counter);

  expect(await counter.listRows()).toMatchObject([{ note: 'slow clock' }]);
});

test('a clock a year ahead does not pin a record', async () => {
  const id = await recordOnBothPhones();
  counter.conditions.clockOffsetMs = 365 * DAY_MS;
  await editRow(counter, id, { note: 'fast clock' });
  await syncInTurn(counter);
  server.advanceTime(HOUR_MS);
  await editRow(personal, id, { note: 'later edit' });
  await syncInTurn(personal, counter);

  expect(await counter.listRows()).toMatchObject([{ note: 'later edit' }]);
});

test('a refused record waits without blocking the others', async () => {
  await counter.recordPayment({ amountPaise: -1 });
  await counter.recordPayment({ amountPaise: 700 });
  await syncInTurn(counter, personal);

  expect(await personal.listRows()).toMatchObject([{ amountPaise: 700 }]);
  expect(await countUnsyncedRecords(counter.store)).toBe(1);
});

test('an interrupted restore resumes with its progress', async () => {
  await loadShop(counter, { seed: 3, rowCount: 20, partyCount: 2 });
  await syncInTurn(counter);
  let pullCount = 0;
  personal.conditions.interceptRequest = (kind, sendRequest) =>
    ++pullCount === 3 ? Promise.reject(new ApiError(kind)) : sendRequest();
  await syncInTurn(personal);
  const restoredCounts = [];
  personal.sync.status.subscribe(() =>
    restoredCounts.push(personal.sync.status.getState().restore?.restoredCount)
  );
  await syncInTurn(personal);

  expect(restoredCounts.find(Boolean)).toBe(15);
  expect(await personal.listRows()).toEqual(await counter.listRows());
});

test('a deletion is purged from the phone 30 days after it synced', async () => {
  await deleteRow(counter, await counter.recordPayment());
  await syncInTurn(counter);
  await purgeAfterRetention();
  await syncInTurn(counter);

  expect(await listAllTransactions(counter.store)).toEqual([]);
});

test('a phone that missed a purge drops the deleted record and keeps its unsent one', async () => {
  const id = await recordOnBothPhones();
  await personal.recordPayment({ amountPaise: 700 });
  await deleteRow(counter, id);
  await syncInTurn(counter);
  await purgeAfterRetention();
  await syncInTurn(personal, counter);

  expect(await personal.listRows()).toMatchObject([{ amountPaise: 700 }]);
  expect(await counter.listRows()).toMatchObject([{ amountPaise: 700 }]);
});

test('an SMS that joined a deleted row is purged with it', async () => {
  await deleteRow(counter, await counter.recordPayment());
  server.advanceTime(MINUTE_MS);
  await counter.recordPayment({ upiApp: 'bank', upiRef: '700811223344' });
  await syncInTurn(counter);
  await purgeAfterRetention();
  await syncInTurn(personal);

  expect(await personal.listRows()).toEqual([]);
});

test('a phone asks before it uploads to a wiped account', async () => {
  await counter.recordPayment();
  await syncInTurn(counter);
  await personal.accounts.wipeCloudCopy();
  await syncInTurn(counter, personal);

  expect(counter.sync.status.getState().question).toBe('cloudWiped');
  expect(await personal.listRows()).toEqual([]);
});

describe('after signing in to another account', () => {
  beforeEach(async () => {
    await counter.recordPayment();
    await syncInTurn(counter);
    for (const phone of [counter, personal]) {
      await phone.accounts.signOut();
      await phone.signIn('partner@shop.example');
    }
    await syncInTurn(counter, personal);
  });

  test('the old records wait for consent', async () => {
    expect(counter.sync.status.getState().question).toBe('otherAccount');
    expect(await personal.listRows()).toEqual([]);
  });

  test('consent uploads the old records', async () => {
    await counter.sync.approveUpload();
    await syncInTurn(personal);

    expect(await personal.listRows()).toHaveLength(1);
  });
});

test('a 401 expires the session and keeps the records', async () => {
  await counter.recordPayment();
  server.advanceTime(400 * DAY_MS);
  await syncInTurn(counter);

  expect(counter.accounts.getState().isSessionExpired).toBe(true);
  expect(await counter.listRows()).toHaveLength(1);
});

test('undoing a delete keeps a later edit from the other phone', async () => {
  const smsId = await counter.recordPayment({
    upiApp: 'bank',
    upiRef: '700811223344',
  });
  const notificationId = await personal.recordPayment();
  await deleteRow(counter, smsId);
  server.advanceTime(MINUTE_MS);
  await editRow(personal, notificationId, { note: 'January' });
  await syncInTurn(counter, personal);
  server.advanceTime(MINUTE_MS);
  await restoreRow(personal, notificationId);

  expect(await personal.listRows()).toMatchObject([{ note: 'January' }]);
});

test('a run that ends after sign-out leaves lastSyncAt empty', async () => {
  counter.conditions.interceptRequest = async (_kind, sendRequest) => {
    const reply = await sendRequest();
    await counter.accounts.signOut();
    return reply;
  };
  await syncInTurn(counter);

  expect(counter.settings.getState().lastSyncAt).toBeNull();
});

test('a wipe between sign-in and the first sync stops the upload', async () => {
  await counter.recordPayment();
  await counter.accounts.wipeCloudCopy();
  await syncInTurn(counter, personal);

  expect(await personal.listRows()).toEqual([]);
});

test('a sync completes while timers are stopped, as they are in the background', async () => {
  await counter.recordPayment();
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  await syncInTurn(counter, personal).finally(() => jest.useRealTimers());

  expect(await personal.listRows()).toHaveLength(1);
});
