import { copyFileSync } from 'node:fs';
import path from 'node:path';
import { startNodePhone } from '../../../dev/node/nodePhone';
import { getTotals } from '../../../src/services/books/totals';
import { runForegroundTask } from '../../../src/services/lifecycleTasks';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';

test('two payments that 1.0.0 cached as three rows become two when the app opens', async () => {
  const databasePath = path.join(createTemporaryDirectory(), 'khanak.sqlite');
  copyFileSync(
    path.join(__dirname, '../../fixtures/mispairedBy1.0.0.sqlite'),
    databasePath
  );
  const { runtime, services } = await startNodePhone({ databasePath });
  const getReceived = async () =>
    (await getTotals(services.store, {})).received;
  expect(await getReceived()).toEqual({ count: 3, amountPaise: 75_000 });

  await runForegroundTask(runtime);

  expect(await getReceived()).toEqual({ count: 2, amountPaise: 50_000 });
});
