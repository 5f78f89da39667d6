import { startNodePhone } from '../../dev/node/nodePhone';
import {
  DEBOUNCE_MS,
  POLL_INTERVAL_MS,
  startSyncScheduler,
} from '../../src/services/sync/syncScheduler';

async function startScheduler(state = {}) {
  const phone = await startNodePhone({ state });
  jest.useFakeTimers();
  const syncNow = jest.fn(async () => undefined);
  const scheduler = startSyncScheduler(phone.services, {
    ...phone.services.sync,
    isEnabled: () => true,
    syncNow,
  });
  const commitChange = (origin) =>
    phone.services.store.write(async () => undefined, { origin });
  return { phone, syncNow, scheduler, commitChange };
}

const BACKGROUND = { isInForeground: false };

afterEach(() => jest.useRealTimers());

test('syncs when the app opens', async () => {
  const { phone, syncNow } = await startScheduler(BACKGROUND);
  phone.updateState({ isInForeground: true });

  expect(syncNow).toHaveBeenCalledTimes(1);
});

test('syncs once, 5 s after the last of several changes', async () => {
  const { syncNow, commitChange } = await startScheduler(BACKGROUND);
  await commitChange('local');
  jest.advanceTimersByTime(3000);
  await commitChange('local');

  jest.advanceTimersByTime(4999);
  expect(syncNow).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(syncNow).toHaveBeenCalledTimes(1);
});

test('a pulled change schedules no sync', async () => {
  const { syncNow, commitChange } = await startScheduler(BACKGROUND);
  await commitChange('sync');
  jest.advanceTimersByTime(POLL_INTERVAL_MS);

  expect(syncNow).not.toHaveBeenCalled();
});

test('syncs when the network returns', async () => {
  const { phone, syncNow } = await startScheduler({
    ...BACKGROUND,
    isAirplaneMode: true,
  });
  phone.updateState({ isAirplaneMode: false });

  expect(syncNow).toHaveBeenCalledTimes(1);
});

test('syncs again while the app stays open', async () => {
  const { syncNow } = await startScheduler();
  jest.advanceTimersByTime(POLL_INTERVAL_MS);

  expect(syncNow).toHaveBeenCalledTimes(2);
});

test('the background task waits for the scheduled sync', async () => {
  const { syncNow, scheduler, commitChange } = await startScheduler(BACKGROUND);
  await commitChange('local');
  const syncCountAtEnd = scheduler
    .waitForScheduledSync()
    .then(() => syncNow.mock.calls.length);
  await jest.advanceTimersByTimeAsync(DEBOUNCE_MS);

  expect(await syncCountAtEnd).toBe(1);
});
