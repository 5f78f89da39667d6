import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection, SqlValue } from '../../types/device';
import type { Unsubscribe } from '../../types/observable';
import { yieldToEventLoop } from '../../utils/async';
import { createEmitter } from '../../utils/observable';
import { applyMigrations } from './applyMigrations';
import { createCheckpointer } from './checkpointer';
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

export type Operation<Result> = (database: Database) => Promise<Result>;

/** The repository's entry point. Operations run one at a time and must not nest. */
export interface Store {
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** Runs `operation` in one transaction and notifies subscribers after the commit. */
  write<Result>(
    operation: Operation<Result>,
    options?: WriteOptions
  ): Promise<Result>;
  /**
   * Runs `steps` in order, in as few transactions as possible. It yields after each step and
   * commits early when an urgent write is waiting, so only a single step is atomic.
   */
  writeSteps(
    steps: readonly Operation<unknown>[],
    options?: WriteOptions
  ): Promise<void>;
  waitForUrgentWrites(): Promise<void>;
  subscribe(listener: (origin: ChangeOrigin) => void): Unsubscribe;
  /** Rewrites the database and its log, in both of which deleted records otherwise remain. */
  compact(): Promise<void>;
  close(): Promise<void>;
}

const PRAGMAS = [
  'journal_mode = WAL',
  // FULL syncs the log at every commit, so a committed payment survives power loss.
  'synchronous = FULL',
  'wal_autocheckpoint = 0',
  // Shrinks the log to 32 MB after a migration. The phone never closes the connection.
  'journal_size_limit = 33554432',
  // The checkpointer's connection can hold the write lock for an instant.
  'busy_timeout = 5000',
  'cache_size = -16000',
  // Android has no /tmp for statement journals, large sorts and VACUUM.
  'temp_store = MEMORY',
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
  const checkpointer = createCheckpointer(connection, mutex);
  const changes = createEmitter<ChangeOrigin>();
  // Locked while an urgent write is waiting or running.
  const urgentMutex = new Mutex();

  async function write<Result>(
    operation: Operation<Result>,
    { origin = 'local', isUrgent = false }: WriteOptions = {}
  ): Promise<Result> {
    const runWrite = (priority: number) =>
      mutex.runExclusive(
        () => runInTransaction(connection, () => operation(database)),
        { priority }
      );
    const result = await (isUrgent
      ? urgentMutex.runExclusive(() => runWrite(1))
      : runWrite(0));
    changes.emit(origin);
    checkpointer.startIfDue();
    return result;
  }

  async function writeSteps(
    steps: readonly Operation<unknown>[],
    options?: WriteOptions
  ): Promise<void> {
    const remainingSteps = [...steps];
    while (remainingSteps.length > 0) {
      await checkpointer.waitIfLogIsLong();
      // An urgent write's alert starts before the next step does.
      await yieldToEventLoop();
      await write(async () => {
        do {
          await remainingSteps.shift()?.(database);
          await yieldToEventLoop();
        } while (remainingSteps.length > 0 && !urgentMutex.isLocked());
      }, options);
    }
  }

  return {
    read: (operation) => mutex.runExclusive(() => operation(database)),
    write,
    writeSteps,
    waitForUrgentWrites: () => urgentMutex.waitForUnlock(),
    subscribe: changes.subscribe,
    compact: () =>
      checkpointer.runBetweenCheckpoints(async () => {
        await connection.runStatement('VACUUM');
        await connection.queryRows('PRAGMA wal_checkpoint(TRUNCATE)');
      }),
    close: () => checkpointer.runBetweenCheckpoints(() => connection.close()),
  };
}
