import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection, SqlValue } from '../../types/device';
import type { Unsubscribe } from '../../types/observable';
import { createEmitter } from '../../utils/observable';
import { applyMigrations } from './applyMigrations';
import { runInTransaction } from './runInTransaction';
import { StoreOpenError } from './storeErrors';

/** Exclusive access to the database for the duration of one `read` or `write`. */
export interface Database {
  orm: SqliteRemoteDatabase;
  /** For bulk and hot statements, where building SQL through `orm` costs more than running it. */
  connection: SqlConnection;
}

export type ChangeOrigin = 'local' | 'sync';

export interface WriteOptions {
  origin?: ChangeOrigin;
  /** Runs ahead of queued work. For live payments. */
  isUrgent?: boolean;
}

type Operation<Result> = (database: Database) => Promise<Result>;

/** The repository's entry point. Operations run one at a time and must not nest. */
export interface Store {
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** Runs `operation` in one transaction and notifies subscribers after the commit. */
  write<Result>(
    operation: Operation<Result>,
    options?: WriteOptions
  ): Promise<Result>;
  subscribe(listener: (origin: ChangeOrigin) => void): Unsubscribe;
  close(): Promise<void>;
}

const PRAGMAS = [
  'journal_mode = WAL',
  // FULL syncs the log at every commit, so a committed payment survives power loss.
  'synchronous = FULL',
  'cache_size = -16000',
];

function createOrm(connection: SqlConnection): SqliteRemoteDatabase {
  return drizzle(async (sql, params: SqlValue[], method) => {
    if (method === 'run') {
      await connection.runStatement(sql, params);
      return { rows: [] };
    }
    const rows = await connection.queryRows(sql, params);
    // For `get`, drizzle expects the one row itself, or undefined when there is none.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
}

async function prepareConnection(
  openDatabase: () => Promise<SqlConnection>
): Promise<SqlConnection> {
  let connection: SqlConnection | undefined;
  try {
    connection = await openDatabase();
    for (const pragma of PRAGMAS) {
      await connection.runStatement(`PRAGMA ${pragma}`);
    }
    await applyMigrations(connection);
    return connection;
  } catch (error) {
    await connection?.close();
    throw error instanceof StoreOpenError
      ? error
      : new StoreOpenError('unreadable', error);
  }
}

export async function openStore(
  openDatabase: () => Promise<SqlConnection>
): Promise<Store> {
  const connection = await prepareConnection(openDatabase);
  const database: Database = { connection, orm: createOrm(connection) };
  // Reads take the mutex too: on one connection they would see uncommitted rows.
  const mutex = new Mutex();
  const changes = createEmitter<ChangeOrigin>();

  return {
    read: (operation) => mutex.runExclusive(() => operation(database)),
    async write(operation, { origin = 'local', isUrgent = false } = {}) {
      const result = await mutex.runExclusive(
        () => runInTransaction(connection, () => operation(database)),
        { priority: isUrgent ? 1 : 0 }
      );
      changes.emit(origin);
      return result;
    },
    subscribe: changes.subscribe,
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
