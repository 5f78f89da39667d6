import { startNodePhone } from '../../dev/node/nodePhone';
import { deleteRow } from '../../src/services/books/rowActions';
import { DAY_MS, HOUR_MS } from '../../src/utils/durations';
import { createBankSms } from '../support/events';
import { listAllRows } from '../support/storeContents';
import { startSyncServer } from '../support/syncPhones';

test('an import after a month of unbroken listening does not restore a purged payment', async () => {
  const server = await startSyncServer();
  const phone = await startNodePhone({
    state: {
      fixedTime: server.getTime(),
      inbox: [createBankSms({ receivedAt: server.getTime() - HOUR_MS })],
      isInForeground: false,
    },
    overrides: { serverUrl: server.url },
  });
  const { accounts, settings, smsImporter, store, sync } = phone.services;
  await settings.updateSettings({ isOnboarded: true });
  await smsImporter.importInbox();
  const [row] = await listAllRows(store);
  await deleteRow(phone.services, row.id);
  await accounts.requestCode('owner@shop.example');
  await accounts.signIn('owner@shop.example', server.getLastCode());
  await sync.syncNow();
  for (let week = 0; week < 5; week++) {
    server.advanceTime(7 * DAY_MS);
    phone.advanceTime(7 * DAY_MS);
    await server.purgeDeletions();
    await sync.syncNow();
    await smsImporter.importAfterGap();
  }
  await settings.updateSettings({ syncOn: false });
  await server.close();
  // Opening the app clears the debounce timer, which would outlive the test.
  phone.updateState({ isInForeground: true });

  await smsImporter.importInbox();

  expect(await listAllRows(store)).toEqual([]);
});
