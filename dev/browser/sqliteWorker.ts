import initializeSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import type { SqlValue } from '../../src/types/device';

export type WorkerRequest =
  | { kind: 'open'; poolName: string }
  | { kind: 'execute'; sql: string; params: SqlValue[] };
export type WorkerReply = { rows: SqlValue[][] } | { error: string };

let database: Database | undefined;

async function handleRequest(request: WorkerRequest): Promise<SqlValue[][]> {
  if (request.kind === 'open') {
    // Held for the worker's lifetime: after a reload, the previous worker may still own the pool.
    await new Promise((resolve) =>
      navigator.locks.request(
        request.poolName,
        (lock) => new Promise(() => resolve(lock))
      )
    );
    const sqlite = await initializeSqlite();
    const pool = await sqlite.installOpfsSAHPoolVfs({ name: request.poolName });
    database = new pool.OpfsSAHPoolDb('/khanak.db');
    // This VFS has no shared memory, so WAL needs exclusive locking.
    database.exec('PRAGMA locking_mode = EXCLUSIVE');
    return [];
  }
  if (!database) {
    throw new Error('Received an execute request before open');
  }
  const bind = request.params.length > 0 ? request.params : undefined;
  return database.selectArrays(request.sql, bind) as SqlValue[][];
}

self.onmessage = async ({ data }: MessageEvent<WorkerRequest>) => {
  const reply: WorkerReply = await handleRequest(data).then(
    (rows) => ({ rows }),
    (error) => ({ error: String(error) })
  );
  self.postMessage(reply);
};
