import { copyFileSync } from 'node:fs';
import path from 'node:path';
import { startNodePhone } from '../../../dev/node/nodePhone';
import { getTotals } from '../../../src/services/books/totals';
import { refreshCachedGroups } from '../../../src/services/detection/refreshCachedGroups';
import { runForegroundTask } from '../../../src/services/lifecycleTasks';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';

function startUpgradedPhone() {
  const databasePath = path.join(createTemporaryDirectory(), 'khanak.sqlite');
  copyFileSync(
    path.join(__dirname, '../../fixtures/mispairedBy1.0.0.sqlite'),
    databasePath
  );
  return startNodePhone({ databasePath });
}

test('two payments that 1.0.0 cached as three rows become two when the app opens', async () => {
  const { runtime, services } = await startUpgradedPhone();
  const getReceived = async () =>
    (await getTotals(services.store, {})).received;
  expect(await getReceived()).toEqual({ count: 3, amountPaise: 75_000 });

  await runForegroundTask(runtime);

  expect(await getReceived()).toEqual({ count: 2, amountPaise: 50_000 });
});

test('regrouping reports no local change, which would postpone sync', async () => {
  const { store } = (await startUpgradedPhone()).services;
  const origins = new Set();
  store.subscribe((origin) => origins.add(origin));

  await refreshCachedGroups(store);

  expect([...origins]).toEqual(['sync']);
});
