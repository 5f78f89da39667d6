import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { startNodePhone } from '../../dev/node/nodePhone';
import { deleteAllData } from '../../src/services/account/deleteAllData';
import { SPOKEN_IDS_KEY } from '../../src/services/alerts/alertJournal';
import { getTotals } from '../../src/services/books/totals';
import { HOUR_MS, MINUTE_MS } from '../../src/utils/durations';
import { createBankSms, createPhonePeNotification } from '../support/events';
import { listAllRows } from '../support/storeContents';
import {
  createSyncPhone,
  startSyncServer,
  syncInTurn,
} from '../support/syncPhones';
import { createTemporaryDirectory } from '../support/temporaryDirectory';

test("leaves no payer's name in the store's files", async () => {
  const directory = createTemporaryDirectory();
  const phone = await startNodePhone({
    databasePath: path.join(directory, 'khanak.db'),
  });
  const listFilesWithName = () =>
    readdirSync(directory).filter((file) =>
      /zorawar/i.test(readFileSync(path.join(directory, file), 'latin1'))
    );
  await phone.postNotification(createPhonePeNotification({ payer: 'Zorawar' }));
  await phone.postNotification(
    createPhonePeNotification({ payer: 'Zorawar', rupees: 150_000 })
  );
  expect(listFilesWithName()).not.toEqual([]);

  await deleteAllData(phone.services);

  expect(listFilesWithName()).toEqual([]);
});

test('empties the event queue and the export cache', async () => {
  const phone = await startNodePhone({
    state: { queuedEvents: [{ id: '1', payload: '{}' }] },
  });
  await phone.fileSystem.createExportFile('statement.pdf');
  await deleteAllData(phone.services);

  expect(phone.getState().queuedEvents).toEqual([]);
  expect(phone.fileSystem.listPaths()).toEqual([]);
});

test('neither the tray nor an automatic import refills the phone', async () => {
  const phone = await startNodePhone();
  const earlierTime = Date.now() - HOUR_MS;
  phone.addToInbox([createBankSms({ receivedAt: earlierTime })]);
  await deleteAllData(phone.services);
  await phone.services.settings.updateSettings({ isOnboarded: true });
  phone.advanceTime(MINUTE_MS);

  await phone.postNotification(
    createPhonePeNotification({ postedAt: earlierTime })
  );
  await phone.postNotification(
    createPhonePeNotification({ rupees: 7, postedAt: phone.getTime() })
  );

  expect(await listAllRows(phone.services.store)).toMatchObject([
    { amountPaise: 700 },
  ]);
});

test('signs out, pushes no deletions and pulls nothing back', async () => {
  const server = await startSyncServer();
  const otherPhone = await createSyncPhone(server);
  await otherPhone.signIn('owner@shop.example');
  await otherPhone.recordPayment();
  await syncInTurn(otherPhone);
  const { services } = await startNodePhone({
    overrides: { serverUrl: server.url },
  });
  await services.accounts.requestCode('owner@shop.example');
  await services.accounts.signIn('owner@shop.example', server.getLastCode());
  await services.sync.syncNow();
  expect(await listAllRows(services.store)).toHaveLength(1);

  await deleteAllData(services);
  await services.sync.syncNow();
  await syncInTurn(otherPhone);
  await server.close();

  expect(services.accounts.getState()).toBeNull();
  expect(await listAllRows(services.store)).toEqual([]);
  expect(await otherPhone.listRows()).toHaveLength(1);
});

test('erases the records when the keychain cannot decrypt the token', async () => {
  const phone = await startNodePhone();
  await phone.postNotification(createPhonePeNotification());
  jest
    .spyOn(phone.services.device.tokenStorage, 'readToken')
    .mockRejectedValue(new Error('E_CRYPTO_FAILED'));
  await deleteAllData(phone.services);

  expect(await listAllRows(phone.services.store)).toEqual([]);
});

test('the totals then count only later payments', async () => {
  const phone = await startNodePhone();
  await phone.postNotification(createPhonePeNotification());
  await deleteAllData(phone.services);

  await phone.postNotification(
    createPhonePeNotification({ rupees: 7, postedAt: phone.getTime() })
  );

  const { received } = await getTotals(phone.services.store, {});
  expect(received).toEqual({ amountPaise: 700, count: 1 });
});

test('forgets which payments were spoken', async () => {
  const phone = await startNodePhone();
  const { keyValueStorage } = phone.services.device;
  await phone.postNotification(createPhonePeNotification());
  expect(await keyValueStorage.getItem(SPOKEN_IDS_KEY)).not.toBeNull();

  await deleteAllData(phone.services);

  expect(await keyValueStorage.getItem(SPOKEN_IDS_KEY)).toBeNull();
});
