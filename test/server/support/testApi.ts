import { randomUUID } from 'node:crypto';
import { stringify } from 'node:querystring';
import type {
  FastifyInstance,
  InjectOptions,
  LightMyRequestResponse,
} from 'fastify';
import { createRecordingSenders } from '../../../dev/server/recordingSenders';
import type {
  ErrorReply,
  LoginReply,
  PullQuery,
  PullReply,
  PushReply,
} from '../../../protocol/messages';
import type { PushEnvelope } from '../../../protocol/schemas';
import { buildServer, type ServerOptions } from '../../../server/buildServer';
import { runPurge } from '../../../server/purge';
import type { ServerStore } from '../../../server/store';
import { START_TIME } from './wireRecords';

/** Returns the status and error code, such as "401 invalid_code". */
export function describeError(response: LightMyRequestResponse): string {
  return `${response.statusCode} ${response.json<ErrorReply>().error}`;
}

function parseSuccess<Reply>(response: LightMyRequestResponse): Reply {
  if (response.statusCode >= 300) {
    throw new Error(`Unexpected ${response.statusCode}: ${response.body}`);
  }
  return response.json();
}

function createTestClient(app: FastifyInstance, login: LoginReply) {
  const sendRequest = (options: InjectOptions) =>
    app.inject({
      ...options,
      headers: { authorization: `Bearer ${login.token}`, ...options.headers },
    });
  const sendPush = (payload: Partial<PushEnvelope>) =>
    sendRequest({ method: 'POST', url: '/sync/push', payload });
  const sendPull = (query: PullQuery = { since: 0 }) =>
    sendRequest({ url: `/sync/pull?${stringify({ ...query })}` });
  return {
    ...login,
    sendRequest,
    sendPush,
    sendPull,
    sendWipe: () => sendRequest({ method: 'DELETE', url: '/account/data' }),
    pushRecords: async (payload: Partial<PushEnvelope>) =>
      parseSuccess<PushReply>(await sendPush(payload)),
    pullPage: async (query?: PullQuery) =>
      parseSuccess<PullReply>(await sendPull(query)),
  };
}

export type TestClient = ReturnType<typeof createTestClient>;

export function createEmailAddress(): string {
  return `${randomUUID()}@shop.example`;
}

/** Builds the real routes on `store`, with a clock that the test sets. */
export async function buildTestApi(
  store: ServerStore,
  options: Partial<ServerOptions> = {}
) {
  const clock = { time: START_TIME };
  const { codeSenders, sentCodes } = createRecordingSenders();
  const app = await buildServer({
    store,
    codeSenders,
    getTime: () => clock.time,
    codesPerAddressPerHour: Infinity,
    ...options,
  });
  const sendLogin = (payload: object, injectOptions?: InjectOptions) =>
    app.inject({
      method: 'POST',
      url: '/auth/login',
      payload,
      ...injectOptions,
    });
  const requestCode = async (contact: string) => {
    parseSuccess(await sendLogin({ contact }));
    return sentCodes[0]?.code ?? '';
  };
  const submitCode = (contact: string, code: string) =>
    sendLogin({ contact, code, deviceId: randomUUID() });
  return {
    app,
    store,
    clock,
    sentCodes,
    sendLogin,
    requestCode,
    submitCode,
    async signIn(contact = createEmailAddress()): Promise<TestClient> {
      const response = await submitCode(contact, await requestCode(contact));
      return createTestClient(app, parseSuccess(response));
    },
    async purgeAfter(elapsedMs: number): Promise<void> {
      clock.time += elapsedMs;
      await runPurge(store, clock.time);
    },
  };
}

export type TestApi = Awaited<ReturnType<typeof buildTestApi>>;
