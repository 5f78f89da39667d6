import type { SqlConnection, SqlValue } from '../../src/types/device';
import type { WorkerReply, WorkerRequest } from './sqliteWorker';

/** Two tabs cannot share one OPFS pool, so each simulated phone passes its own `poolName`. */
export async function openBrowserDatabase(
  poolName: string
): Promise<SqlConnection> {
  const worker = new Worker(new URL('./sqliteWorker.ts', import.meta.url), {
    type: 'module',
  });
  // The worker replies in request order.
  const replyHandlers: ((reply: WorkerReply) => void)[] = [];
  worker.onmessage = ({ data }: MessageEvent<WorkerReply>) =>
    replyHandlers.shift()?.(data);

  function sendRequest(request: WorkerRequest): Promise<SqlValue[][]> {
    return new Promise((resolve, reject) => {
      replyHandlers.push((reply) =>
        'rows' in reply ? resolve(reply.rows) : reject(new Error(reply.error))
      );
      worker.postMessage(request);
    });
  }

  await sendRequest({ kind: 'open', poolName });
  return {
    queryRows: (sql, params = []) =>
      sendRequest({ kind: 'execute', sql, params }),
    async queryValue(sql, params = []) {
      const [row] = await sendRequest({ kind: 'execute', sql, params });
      return row?.[0] ?? null;
    },
    async runStatement(sql, params = []) {
      await sendRequest({ kind: 'execute', sql, params });
    },
    // This VFS keeps no write-ahead log.
    runCheckpoint: async () => undefined,
    close: async () => worker.terminate(),
  };
}
