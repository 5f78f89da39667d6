import { openNodeDatabase, startNodePhone } from '../../../dev/node/nodePhone';
import { createSimulatedPhone } from '../../../dev/standIns/simulatedPhone';
import { runBackgroundTask } from '../../../src/services/lifecycleTasks';
import { createPhonePeNotification } from '../../support/events';
import { listAllRows } from '../../support/storeContents';

const DISK_FULL_WARNING =
  "The phone's storage is full, so Khanak cannot record payments. Check your payment app, and free some space.";
const STORE_FAILED_WARNING =
  'Khanak cannot record payments. Check your payment app, and open Khanak.';
const PAYMENT_SENTENCE = 'Received rupees 250 from Ravi';

describe('on a full disk', () => {
  let phone;

  beforeEach(async () => {
    phone = await startNodePhone();
    phone.updateState({ storageFault: 'diskFull' });
    await phone.postNotification(createPhonePeNotification());
  });

  test('each payment gives one warning, however often it is retried', async () => {
    await runBackgroundTask(phone.runtime);
    await phone.postNotification(createPhonePeNotification({ rupees: 7 }));

    expect(phone.listSpokenTexts()).toEqual([
      DISK_FULL_WARNING,
      DISK_FULL_WARNING,
    ]);
  });

  test('the fault is reported', () => {
    expect(phone.services.detector.fault.getState()).toBe('diskFull');
  });

  test('the payment is announced once there is space', async () => {
    phone.updateState({ storageFault: 'none' });
    await runBackgroundTask(phone.runtime);

    expect(phone.listSpokenTexts()).toEqual([
      DISK_FULL_WARNING,
      PAYMENT_SENTENCE,
    ]);
  });
});

test('no payment is lost when SQLite itself runs out of pages', async () => {
  const paymentCount = 60;
  const phone = await startNodePhone();
  const { store } = phone.services;
  const limitPages = (pageCount: number) =>
    store.read(({ connection }) =>
      connection.queryRows(`PRAGMA max_page_count = ${pageCount}`)
    );
  await limitPages(1);
  for (let rupees = 1; rupees <= paymentCount; rupees++) {
    await phone.postNotification(createPhonePeNotification({ rupees }));
  }
  await limitPages(1_000_000);
  await runBackgroundTask(phone.runtime);

  const spokenTexts = phone.listSpokenTexts();
  expect(spokenTexts).toContain(DISK_FULL_WARNING);
  expect(spokenTexts.filter((text) => text !== DISK_FULL_WARNING)).toHaveLength(
    paymentCount
  );
  expect(await listAllRows(store)).toHaveLength(paymentCount);
});

describe('when the store will not open', () => {
  let phone;

  beforeEach(() => {
    phone = createSimulatedPhone({
      openDatabase: () => openNodeDatabase(':memory:'),
      readFont: () => Promise.reject(new Error('Alerts must not read fonts')),
      state: { storageFault: 'unreadable' },
    });
  });

  test('a payment gives one warning, however often it is retried', async () => {
    await phone.postNotification(createPhonePeNotification());
    await runBackgroundTask(phone.runtime);

    expect(phone.listSpokenTexts()).toEqual([STORE_FAILED_WARNING]);
  });

  test('a notification that is no payment gives no warning', async () => {
    await phone.postNotification(
      createPhonePeNotification({ title: 'Offer', text: 'Recharge today' })
    );

    expect(phone.listSpokenTexts()).toEqual([]);
  });

  test('the payment is announced once the store opens', async () => {
    await phone.postNotification(createPhonePeNotification());
    phone.updateState({ storageFault: 'none' });
    await runBackgroundTask(phone.runtime);

    expect(phone.listSpokenTexts()).toEqual([
      STORE_FAILED_WARNING,
      PAYMENT_SENTENCE,
    ]);
  });
});
