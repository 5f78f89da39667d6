// Two server processes share one database while several clients push. One process is killed
// mid-push and PostgreSQL is restarted; every acknowledged record must then be pulled exactly once.
// Needs POSTGRES_RESTART_COMMAND, a shell command that restarts the server at DATABASE_URL.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { isAxiosError } from 'axios';
import { startRealServer, type RealServer } from '../support/realServer';
import {
  startServerProcess,
  type ServerProcess,
} from '../support/serverProcess';
import type { TestDatabase } from '../support/testDatabase';
import { waitUntil } from '../support/waitUntil';
import { createSyncClient, signInOverHttp } from './support/httpClient';
import { lockAccounts } from './support/lockAccounts';
import { pullAllPages } from './support/pullAllPages';
import { buildTransactions, listIds } from './support/wireRecords';

const WRITERS_PER_PROCESS = 2;
const BATCH_SIZE = 100;
const RECORDS_PER_PHASE = 5000;
const RETRY_DELAY_MS = 50;

type SyncClient = ReturnType<typeof createSyncClient>;

const acknowledgedIds: string[] = [];
let failedPushCount = 0;
let isWriting = true;

/** Pushes to `preferred`, and after its first failure retries and continues on `fallback`. */
async function runWriter(
  preferred: SyncClient,
  fallback: SyncClient
): Promise<void> {
  let client = preferred;
  let transactions = buildTransactions(BATCH_SIZE);
  while (isWriting) {
    try {
      const reply = await client.pushRecords({ transactions });
      assert.deepEqual(reply.transactions.accepted, listIds(transactions));
      acknowledgedIds.push(...reply.transactions.accepted);
      transactions = buildTransactions(BATCH_SIZE);
    } catch (error) {
      const isTransient =
        isAxiosError(error) && (error.response?.status ?? 500) >= 500;
      if (!isTransient) {
        throw error;
      }
      failedPushCount += 1;
      client = fallback;
      await delay(RETRY_DELAY_MS);
    }
  }
}

async function waitForProgress(): Promise<void> {
  const targetCount = acknowledgedIds.length + RECORDS_PER_PHASE;
  await waitUntil(
    () => acknowledgedIds.length >= targetCount,
    `${targetCount} records are acknowledged`
  );
}

async function restartPostgres(
  database: TestDatabase,
  command: string
): Promise<void> {
  const readStartTime = () =>
    database.query('select pg_postmaster_start_time()');
  const previousStartTime = await readStartTime();
  const [exitCode] = await once(
    spawn(command, { shell: true, stdio: 'inherit' }),
    'exit'
  );
  assert.equal(exitCode, 0, `POSTGRES_RESTART_COMMAND exited with ${exitCode}`);
  const startTime = await waitUntil(
    () => readStartTime().catch(() => null),
    'PostgreSQL accepts connections'
  );
  assert.notDeepEqual(
    startTime,
    previousStartTime,
    'POSTGRES_RESTART_COMMAND did not restart the server at DATABASE_URL'
  );
}

async function injectFailures(
  server: RealServer,
  restartCommand: string
): Promise<void> {
  await waitForProgress();
  const lock = await lockAccounts(server.database);
  await lock.waitForBlockedQueries(2 * WRITERS_PER_PROCESS);
  await server.process.stop('SIGKILL');
  await lock.release();
  await waitForProgress();
  await restartPostgres(server.database, restartCommand);
  await waitForProgress();
}

async function checkFailover(
  server: RealServer,
  survivor: ServerProcess,
  restartCommand: string
): Promise<void> {
  const { token } = await signInOverHttp(server, 'owner@shop.example');
  const survivorClient = createSyncClient(survivor.url, token);
  const writers = [createSyncClient(server.url, token), survivorClient].flatMap(
    (client) =>
      Array.from({ length: WRITERS_PER_PROCESS }, () =>
        runWriter(client, survivorClient)
      )
  );
  const failures = injectFailures(server, restartCommand).finally(() => {
    isWriting = false;
  });
  await Promise.all([failures, ...writers]);

  const pulledIds = (await pullAllPages(survivorClient)).flatMap((page) =>
    listIds(page.transactions)
  );
  const distinctIds = new Set(pulledIds);
  const lostCount = acknowledgedIds.filter((id) => !distinctIds.has(id)).length;
  assert.equal(lostCount, 0, `${lostCount} acknowledged records were lost`);
  assert.equal(pulledIds.length, distinctIds.size, 'A record was pulled twice');
  console.log(
    `Failover passed: ${acknowledgedIds.length} records acknowledged, none lost, ${failedPushCount} pushes retried.`
  );
}

async function runCheck(): Promise<void> {
  const restartCommand = process.env.POSTGRES_RESTART_COMMAND;
  assert(
    restartCommand && process.env.DATABASE_URL,
    'DATABASE_URL and POSTGRES_RESTART_COMMAND must be set'
  );
  const server = await startRealServer();
  let survivor: ServerProcess | undefined;
  try {
    survivor = await startServerProcess(server.settings);
    await checkFailover(server, survivor, restartCommand);
  } finally {
    await survivor?.stop();
    await server.stop();
  }
}

runCheck().catch((error) => {
  console.error(error);
  process.exit(1);
});
