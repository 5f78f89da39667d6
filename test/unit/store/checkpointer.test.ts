import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { openNodeDatabase } from '../../../dev/node/nodePhone';
import {
  readMetadata,
  writeMetadata,
} from '../../../src/services/store/metadataTable';
import { openStore, type Store } from '../../../src/services/store/store';
import type { SqlConnection } from '../../../src/types/device';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';
import { waitUntil } from '../../support/waitUntil';

const MEGABYTE = 1024 * 1024;
const LARGE_VALUE = 'Ravi '.repeat(MEGABYTE);

async function openDiskStore(overrides: Partial<SqlConnection> = {}) {
  const databasePath = path.join(createTemporaryDirectory(), 'khanak.db');
  const store = await openStore(async () => ({
    ...(await openNodeDatabase(databasePath)),
    ...overrides,
  }));
  return { store, databasePath, logPath: `${databasePath}-wal` };
}

function writeLargeValue(store: Store, key = 'large') {
  return store.writeSteps([
    (database) => writeMetadata(database, key, LARGE_VALUE),
  ]);
}

test('a long log is copied into the database file', async () => {
  const { store, databasePath } = await openDiskStore();

  await writeLargeValue(store);

  await waitUntil(
    () => statSync(databasePath).size > LARGE_VALUE.length,
    'the database holds the value'
  );
  expect(readFileSync(databasePath).includes('Ravi')).toBe(true);
  await store.close();
});

test('a write does not wait for a running checkpoint', async () => {
  const runCheckpoint = jest.fn(() => new Promise<void>(() => undefined));
  const { store } = await openDiskStore({ runCheckpoint });
  await writeLargeValue(store);
  await waitUntil(() => runCheckpoint.mock.calls.length > 0, 'it starts');

  await store.write((database) => writeMetadata(database, 'key', 'value'));

  expect(await store.read((reader) => readMetadata(reader, 'key'))).toBe(
    'value'
  );
});

test('the next commit retries a failed checkpoint', async () => {
  const runCheckpoint = jest.fn(() => Promise.reject(new Error('SQLITE_FULL')));
  const { store } = await openDiskStore({ runCheckpoint });

  await writeLargeValue(store, 'first');
  await writeLargeValue(store, 'second');
  await store.close();

  expect(runCheckpoint).toHaveBeenCalledTimes(2);
});

test('the log stays short through 100 MB of bulk writes', async () => {
  const { store, logPath } = await openDiskStore();

  for (let index = 0; index < 20; index++) {
    await writeLargeValue(store, `key${index}`);
  }

  expect(statSync(logPath).size).toBeLessThan(50 * MEGABYTE);
  await store.close();
});

test('the log shrinks after one 60 MB transaction', async () => {
  const { store, logPath } = await openDiskStore();
  await store.write((database) =>
    writeMetadata(database, 'huge', LARGE_VALUE.repeat(12))
  );

  await writeLargeValue(store);

  expect(statSync(logPath).size).toBe(32 * MEGABYTE);
  await store.close();
});

test('compacting during a checkpoint leaves no deleted text on disk', async () => {
  const { store, databasePath, logPath } = await openDiskStore();
  await writeLargeValue(store);
  await store.write(({ connection }) =>
    connection.runStatement('DELETE FROM metadata')
  );

  await store.compact();

  expect(statSync(logPath).size).toBe(0);
  expect(readFileSync(databasePath).includes('Ravi')).toBe(false);
  await store.close();
});
