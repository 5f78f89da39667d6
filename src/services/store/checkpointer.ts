import { Mutex } from 'async-mutex';
import type { SqlConnection } from '../../types/device';

/** SQLite's own default: 4 MB. */
const MIN_CHECKPOINT_PAGE_COUNT = 1000;
const LONG_LOG_PAGE_COUNT = 5000;

/** Copies the write-ahead log into the database in the background, so that no commit waits for it. */
export interface Checkpointer {
  /** Call it after each commit. */
  startIfDue(): void;
  /** The log restarts only when a checkpoint ends between two writes, so a bulk writer must leave a gap. */
  waitIfLogIsLong(): Promise<void>;
  runBetweenCheckpoints(operation: () => Promise<void>): Promise<void>;
}

/** `connectionMutex` is held during every transaction on `connection`. */
export function createCheckpointer(
  connection: SqlConnection,
  connectionMutex: Mutex
): Checkpointer {
  const mutex = new Mutex();

  async function hasLogReached(pageCount: number): Promise<boolean> {
    const [status] = await connectionMutex.runExclusive(() =>
      connection.queryRows('PRAGMA wal_checkpoint(NOOP)')
    );
    return Number(status?.[1]) >= pageCount;
  }

  async function checkpointIfDue(): Promise<void> {
    if (await hasLogReached(MIN_CHECKPOINT_PAGE_COUNT)) {
      await connection.runCheckpoint();
    }
  }

  return {
    startIfDue() {
      if (!mutex.isLocked()) {
        // A failed checkpoint loses nothing, and the next commit starts another.
        mutex.runExclusive(checkpointIfDue).catch(() => undefined);
      }
    },
    async waitIfLogIsLong() {
      if (await hasLogReached(LONG_LOG_PAGE_COUNT)) {
        await mutex.runExclusive(() => connection.runCheckpoint());
      }
    },
    runBetweenCheckpoints: (operation) =>
      mutex.runExclusive(() => connectionMutex.runExclusive(operation)),
  };
}
