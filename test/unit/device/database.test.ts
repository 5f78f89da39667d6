import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startNodePhone, type NodePhone } from '../../../dev/node/nodePhone';
import { openDatabase } from '../../../src/device/database';
import { createBankSms, createPhonePeNotification } from '../../support/events';

const initialDirectory = process.cwd();
let databaseDirectory: string;
let phone: NodePhone;

const startPhone = () => startNodePhone({ overrides: { openDatabase } });

function queryRows(sql: string) {
  return phone.services.store.read(({ connection }) =>
    connection.queryRows(sql)
  );
}

beforeEach(async () => {
  databaseDirectory = mkdtempSync(path.join(tmpdir(), 'khanak-op-sqlite-'));
  // op-sqlite's Node build opens its database in the working directory.
  process.chdir(databaseDirectory);
  phone = await startPhone();
  await phone.postNotification(createPhonePeNotification());
});

afterEach(async () => {
  process.chdir(initialDirectory);
  await phone.services.store.close();
  rmSync(databaseDirectory, { recursive: true });
});

test('a payment stored through op-sqlite survives a restart', async () => {
  await phone.services.store.close();
  phone = await startPhone();
  expect(await queryRows('SELECT count(*) FROM transactions')).toEqual([[1]]);
});

test('a notification and its SMS are grouped into one announcement', async () => {
  await phone.receiveSms(createBankSms());
  expect(await queryRows('SELECT count(*) FROM transactions')).toEqual([[2]]);
  expect(phone.listSpokenTexts()).toEqual(['Received rupees 250 from Ravi']);
});

test('a failed write is rolled back', async () => {
  await expect(
    phone.services.store.write(async ({ connection }) => {
      await connection.runStatement('DELETE FROM transactions');
      await connection.runStatement('DELETE FROM missing_table');
    })
  ).rejects.toThrow('no such table');
  expect(await queryRows('SELECT count(*) FROM transactions')).toEqual([[1]]);
});

test('commits go to a fully synced write-ahead log', async () => {
  expect(await queryRows('PRAGMA journal_mode')).toEqual([['wal']]);
  expect(await queryRows('PRAGMA synchronous')).toEqual([[2]]);
});

test('a second connection checkpoints the whole log', async () => {
  await phone.services.store.read(({ connection }) =>
    connection.runCheckpoint()
  );
  const [[, logPageCount, copiedPageCount]] = await queryRows(
    'PRAGMA wal_checkpoint(NOOP)'
  );
  expect(copiedPageCount).toBe(logPageCount);
  expect(copiedPageCount).toBeGreaterThan(0);
});
