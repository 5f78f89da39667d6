import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { openNodeDatabase } from '../../../dev/node/nodePhone';
import { applyMigrations } from '../../../src/services/store/applyMigrations';
import {
  readMetadata,
  writeMetadata,
} from '../../../src/services/store/metadataTable';
import { openStore } from '../../../src/services/store/store';
import { createTimeSlicer } from '../../../src/services/store/timeSlicer';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';

const FIRST_MIGRATION = [
  'CREATE TABLE amounts (paise integer)',
  'INSERT INTO amounts VALUES (250)',
];
const SYNCHRONOUS_FULL = 2;

test('a failed migration leaves the data and the version as they were', async () => {
  const connection = await openNodeDatabase(':memory:');
  await applyMigrations(connection, [FIRST_MIGRATION]);

  const upgrade = applyMigrations(connection, [
    FIRST_MIGRATION,
    ['DELETE FROM amounts'],
    ['NOT SQL'],
  ]);

  await expect(upgrade).rejects.toMatchObject({ failure: 'migrationFailed' });
  expect(
    await connection.queryRows(
      'SELECT paise, user_version FROM amounts, pragma_user_version'
    )
  ).toEqual([[250, 1]]);
});

test('a store from a newer version is refused', async () => {
  const connection = await openNodeDatabase(':memory:');
  await connection.runStatement('PRAGMA user_version = 999');

  await expect(applyMigrations(connection)).rejects.toMatchObject({
    failure: 'newerVersion',
  });
});

test('a corrupt file is reported and left untouched', async () => {
  const databasePath = path.join(createTemporaryDirectory(), 'khanak.db');
  const contents = 'not a database '.repeat(100);
  writeFileSync(databasePath, contents);

  await expect(
    openStore(() => openNodeDatabase(databasePath))
  ).rejects.toMatchObject({ failure: 'unreadable' });
  expect(readFileSync(databasePath, 'utf8')).toBe(contents);
});

test('every commit is synced to disk', async () => {
  const store = await openStore(() =>
    openNodeDatabase(path.join(createTemporaryDirectory(), 'khanak.db'))
  );

  expect(
    await store.read(({ connection }) =>
      connection.queryRows('PRAGMA synchronous')
    )
  ).toEqual([[SYNCHRONOUS_FULL]]);
});

test('a read never sees a write that is rolled back', async () => {
  const store = await openStore(() => openNodeDatabase(':memory:'));
  let concurrentRead;
  const failedWrite = store.write(async (database) => {
    await writeMetadata(database, 'key', 'uncommitted');
    concurrentRead = store.read((reader) => readMetadata(reader, 'key'));
    await readMetadata(database, 'key');
    throw new Error('Injected failure');
  });

  await expect(failedWrite).rejects.toThrow('Injected failure');
  expect(await concurrentRead).toBeNull();
});

test('an urgent write runs between the steps of a long one', async () => {
  const store = await openStore(() => openNodeDatabase(':memory:'));
  const order = [];
  await store.writeSteps([
    async () => {
      void store.write(async () => order.push('urgent'), { isUrgent: true });
    },
    async () => order.push('second step'),
  ]);

  expect(order).toEqual(['urgent', 'second step']);
});

test('a time slice starts only after an urgent write has committed', async () => {
  const store = await openStore(() => openNodeDatabase(':memory:'));
  const order = [];
  void store.write(() => delay(20).then(() => order.push('urgent')), {
    isUrgent: true,
  });

  await createTimeSlicer(store).startNextSlice();
  order.push('slice');

  expect(order).toEqual(['urgent', 'slice']);
});
