import path from 'node:path';
import { startNodePhone } from '../../../dev/node/nodePhone';
import { createMemoryStorage } from '../../../dev/standIns/storageStandIns';
import { deleteRow } from '../../../src/services/books/rowActions';
import { runBackgroundTask } from '../../../src/services/lifecycleTasks';
import { MINUTE_MS } from '../../../src/utils/durations';
import { createPhonePeNotification } from '../../support/events';
import { listAllRows } from '../../support/storeContents';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';

const START_TIME = Date.UTC(2027, 0, 8, 6);
const directory = createTemporaryDirectory();
let phoneCount = 0;
let startProcess;

beforeEach(() => {
  // A killed process fires no timeouts.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const databasePath = path.join(directory, `${++phoneCount}.sqlite`);
  const keyValueStorage = createMemoryStorage();
  startProcess = (delayMs = 0) =>
    startNodePhone({
      databasePath,
      state: { fixedTime: START_TIME + delayMs },
      overrides: { keyValueStorage },
    });
});

afterEach(() => jest.useRealTimers());

/** Receives ₹10 and ₹20 in a process that never returns from its first call of `method`. */
async function receiveAndDieIn(adapter: 'audio' | 'speech', method: string) {
  const phone = await startProcess();
  await new Promise<void>((resolve) => {
    phone.services.device[adapter][method] = () => new Promise(() => resolve());
    for (const rupees of [10, 20]) {
      void phone.postNotification(
        createPhonePeNotification({ rupees, postedAt: START_TIME })
      );
    }
  });
  await phone.services.detector.processQueue();
  return phone;
}

async function listSpokenAfterRestart(delayMs = 0) {
  const phone = await startProcess(delayMs);
  await runBackgroundTask(phone.runtime);
  return phone.listSpokenTexts();
}

test.each([
  ['audio', 'playChime'],
  ['speech', 'waitUntilReady'],
] as const)(
  'payments are spoken after a kill in %s.%s',
  async (adapter, method) => {
    await receiveAndDieIn(adapter, method);

    expect(await listSpokenAfterRestart()).toEqual([
      'Received rupees 10 from Ravi',
      'Received rupees 20 from Ravi',
    ]);
  }
);

test('a payment whose speech had begun is not spoken again', async () => {
  await receiveAndDieIn('speech', 'speakText');

  expect(await listSpokenAfterRestart()).toEqual([
    'Received rupees 20 from Ravi',
  ]);
});

test('unspoken payments join the summary after a late restart', async () => {
  await receiveAndDieIn('audio', 'playChime');

  expect(await listSpokenAfterRestart(3 * MINUTE_MS)).toEqual([
    '2 earlier payments recorded, rupees 30 in total',
  ]);
});

test.each([0, 3 * MINUTE_MS])(
  'a second restart is silent after a first at delayMs=%i',
  async (delayMs) => {
    await receiveAndDieIn('audio', 'playChime');
    await listSpokenAfterRestart(delayMs);

    expect(await listSpokenAfterRestart(delayMs)).toEqual([]);
  }
);

test('a payment deleted before the restart is not spoken', async () => {
  const { services } = await receiveAndDieIn('audio', 'playChime');
  const rows = await listAllRows(services.store);
  await deleteRow(services, rows.find((row) => row.amountPaise === 1000).id);

  expect(await listSpokenAfterRestart()).toEqual([
    'Received rupees 20 from Ravi',
  ]);
});

test('a payment that arrived in silent mode is not spoken after a restart', async () => {
  const phone = await startProcess();
  phone.updateState({ ringerMode: 'silent' });
  await phone.postNotification(
    createPhonePeNotification({ postedAt: START_TIME })
  );

  expect(await listSpokenAfterRestart()).toEqual([]);
});

test('a payment spoken while key-value storage fails is not spoken again', async () => {
  const phone = await startProcess();
  jest
    .spyOn(phone.services.device.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('ENOSPC'));
  await phone.postNotification(
    createPhonePeNotification({ postedAt: START_TIME })
  );

  expect(phone.listSpokenTexts()).toHaveLength(1);
  expect(await listSpokenAfterRestart()).toEqual([]);
});
