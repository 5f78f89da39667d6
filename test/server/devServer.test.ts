import type { Faults, SentCode } from '../../dev/server/devMessages';
import { startDevServer, type DevServer } from '../../dev/server/devServer';
import { createTestDatabase } from '../support/testDatabase';
import { createHttpClient, signInOverHttp } from './support/httpClient';

async function listCodes(server: DevServer): Promise<SentCode[]> {
  return (await createHttpClient(server.url).get<SentCode[]>('/dev/codes'))
    .data;
}

function signIn(server: DevServer, contact = 'owner@shop.example') {
  const readCode = async () => (await listCodes(server))[0]?.code ?? '';
  return signInOverHttp({ url: server.url, readCode }, contact);
}

describe('without a database', () => {
  let server: DevServer;
  beforeEach(async () => {
    server = await startDevServer();
  });
  afterEach(() => server.close());

  const setFaults = (faults: Partial<Faults>) =>
    createHttpClient(server.url).put('/dev/faults', faults);

  test('codes are listed newest first', async () => {
    await signIn(server, 'owner@shop.example');
    await signIn(server, '98765 43210');
    expect((await listCodes(server)).map(({ contact }) => contact)).toEqual([
      '+919876543210',
      'owner@shop.example',
    ]);
  });

  test.each([
    ['serverError', 500],
    ['unauthorized', 401],
  ] as const)(
    'failure=%s answers %i until it is switched off',
    async (failure, expectedStatus) => {
      const http = createHttpClient(server.url, (await signIn(server)).token);
      await setFaults({ failure });
      expect((await http.get('/sync/pull')).status).toBe(expectedStatus);
      await setFaults({ failure: 'none' });
      expect((await http.get('/sync/pull')).status).toBe(200);
    }
  );

  test("a delay outlasts a client's shorter timeout", async () => {
    await setFaults({ delayMs: 1000 });
    await expect(
      createHttpClient(server.url).get('/health', { timeout: 100 })
    ).rejects.toThrow('timeout');
  });
});

test('with a database URL, accounts are stored in PostgreSQL', async () => {
  const database = await createTestDatabase();
  const server = await startDevServer({ databaseUrl: database.url });
  try {
    const { userId } = await signIn(server);
    expect(await database.query('select user_id from accounts')).toEqual([
      { user_id: userId },
    ]);
  } finally {
    await server.close();
    await database.drop();
  }
});
