import type { AxiosInstance } from 'axios';
import { MAX_PUSH_BYTES } from '../../protocol/messages';
import { startRealServer, type RealServer } from '../support/realServer';
import { spawnScript } from '../support/serverProcess';
import { waitUntil } from '../support/waitUntil';
import { createHttpClient, signInOverHttp } from './support/httpClient';
import { lockAccounts, SELECT_BLOCKED_BACKENDS } from './support/lockAccounts';
import { buildTransaction } from './support/wireRecords';

const CONTACT = 'owner@shop.example';
const transaction = buildTransaction({
  partyName: 'Meena Traders',
  upiRef: '621845309712',
});

let server: RealServer;
let login: Awaited<ReturnType<typeof signInOverHttp>>;
let http: AxiosInstance;

beforeEach(async () => {
  server = await startRealServer({ LOG_LEVEL: 'debug' });
  login = await signInOverHttp(server, CONTACT);
  http = createHttpClient(server.url, login.token);
});
afterEach(() => server?.stop());

function sendPush() {
  return http.post('/sync/push', { transactions: [transaction] });
}

/** Sends a push, holds it on the account's lock while `interrupt` runs, and returns its response. */
async function interruptPush(interrupt: () => Promise<unknown>) {
  const lock = await lockAccounts(server.database);
  const response = sendPush();
  try {
    await lock.waitForBlockedQueries(1);
    await interrupt();
  } finally {
    await lock.release();
  }
  return response;
}

test('SIGTERM finishes the push in flight, then exits with 0', async () => {
  const response = await interruptPush(() => {
    void server.process.stop('SIGTERM');
    return waitUntil(
      () => server.process.getOutput().includes('Shutting down'),
      'shutdown begins'
    );
  });
  expect(response.data.transactions.accepted).toEqual([transaction.id]);
  expect(response.headers.connection).toBe('close');
  expect(await server.process.waitForExit()).toBe(0);
});

test('a push whose database connection breaks fails, and its retry succeeds', async () => {
  const response = await interruptPush(() =>
    server.database.query(
      `select pg_terminate_backend(pid, 10000) from (${SELECT_BLOCKED_BACKENDS}) as blocked`
    )
  );
  expect(response.status).toBe(500);
  expect((await sendPush()).status).toBe(200);
});

test('logs hold no contact, code, token or payment detail, even after failures', async () => {
  await http.post('/auth/login', { contact: 'owner@rejected.example' });
  await server.database.query(`
    alter table records add check (false);
    alter table sign_in_codes add check (false) not valid`);
  await sendPush();
  await http.post('/auth/login', { contact: CONTACT });
  await http.get(`/unknown?token=${login.token}`);
  await server.process.stop();

  const output = server.process.getOutput();
  expect(output).toContain('SMTP delivery failed');
  expect(output.match(/"msg":"Request failed"/g)).toHaveLength(2);
  expect(output).not.toContain(login.token);
  expect(output).not.toMatch(/owner@|Meena|621845309712/);
  // A pid can be any six digits.
  expect(output.replace(/"pid":\d+/g, '')).not.toMatch(
    new RegExp(`\\b${login.code}\\b`)
  );
});

test('an oversized upload receives its 413', async () => {
  const response = await http.post('/sync/push', {
    padding: 'x'.repeat(2 * MAX_PUSH_BYTES),
  });
  expect(response.data).toMatchObject({ error: 'too_large' });
});

test('afterRestore.ts tells phones to upload again', async () => {
  const script = spawnScript('server/afterRestore.ts', {
    DATABASE_URL: server.database.url,
  });
  expect(await script.waitForExit()).toBe(0);
  const response = await http.get(`/sync/pull?since=0&epoch=${login.epoch}`);
  expect(response.data).toMatchObject({
    error: 'stale_epoch',
    cause: 'restore',
  });
});
