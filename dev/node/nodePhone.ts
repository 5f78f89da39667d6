import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import { gzipSync } from 'node:zlib';
import SqliteDatabase from 'better-sqlite3';
import type { Services } from '../../src/services/createServices';
import type { SqlConnection, SqlValue } from '../../src/types/device';
import { memoizeByString } from '../../src/utils/memoize';
import {
  createSimulatedPhone,
  type SimulatedPhone,
  type SimulatedPhoneOptions,
} from '../standIns/simulatedPhone';

const FONT_DIRECTORY = path.join(__dirname, '../../assets/fonts');
const WORKER_PATH = path.join(__dirname, '../../dev/node/checkpointWorker.cjs');

/** Keeps the same statements prepared as the phone does, and also checkpoints on another thread. */
export async function openNodeDatabase(
  databasePath: string
): Promise<SqlConnection> {
  const database = new SqliteDatabase(databasePath);
  const getStatement = memoizeByString((sql) =>
    database.prepare<SqlValue[], SqlValue>(sql)
  );
  let checkpointWorker: Worker | undefined;
  return {
    queryRows: async (sql, params = []) =>
      database.prepare<[SqlValue[]], SqlValue[]>(sql).raw().all(params),
    queryValue: async (sql, params = []) =>
      getStatement(sql)
        .pluck()
        .get(...params) ?? null,
    async runStatement(sql, params) {
      if (params) {
        getStatement(sql).run(...params);
      } else {
        database.exec(sql);
      }
    },
    async runCheckpoint() {
      checkpointWorker ??= new Worker(WORKER_PATH, {
        workerData: databasePath,
        execArgv: [],
      });
      checkpointWorker.unref();
      checkpointWorker.postMessage('checkpoint');
      await once(checkpointWorker, 'message');
    },
    async close() {
      await checkpointWorker?.terminate();
      database.close();
    },
  };
}

export interface NodePhoneOptions extends Partial<SimulatedPhoneOptions> {
  databasePath?: string;
}

export interface NodePhone extends SimulatedPhone {
  services: Services;
}

/** Starts the real services in Node, by default on an empty in-memory store. */
export async function startNodePhone({
  databasePath = ':memory:',
  ...options
}: NodePhoneOptions = {}): Promise<NodePhone> {
  const phone = createSimulatedPhone({
    openDatabase: () => openNodeDatabase(databasePath),
    readFont: (fileName) => readFile(path.join(FONT_DIRECTORY, fileName)),
    ...options,
    // The phone compresses natively, so Node does too.
    overrides: {
      encodeGzipBody: (json) =>
        new Uint8Array(gzipSync(json, { level: 1 })).buffer,
      ...options.overrides,
    },
  });
  return { ...phone, services: await phone.runtime.getServices() };
}
