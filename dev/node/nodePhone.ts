import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import SqliteDatabase from 'better-sqlite3';
import type { Services } from '../../src/services/createServices';
import type { SqlConnection, SqlValue } from '../../src/types/device';
import {
  createSimulatedPhone,
  type SimulatedPhone,
  type SimulatedPhoneOptions,
} from '../standIns/simulatedPhone';

const FONT_DIRECTORY = path.join(__dirname, '../../assets/fonts');

/** Prepares each statement anew, as op-sqlite does on the phone. */
export async function openNodeDatabase(
  databasePath: string
): Promise<SqlConnection> {
  const database = new SqliteDatabase(databasePath);
  return {
    queryRows: async (sql, params = []) =>
      database.prepare<[SqlValue[]], SqlValue[]>(sql).raw().all(params),
    async runStatement(sql, params = []) {
      database.prepare(sql).run(params);
    },
    async close() {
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
