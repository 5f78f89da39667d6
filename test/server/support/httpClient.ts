import { randomUUID } from 'node:crypto';
import axios, { type AxiosInstance } from 'axios';
import type {
  LoginReply,
  PullQuery,
  PullReply,
  PushReply,
  PushRequest,
} from '../../../protocol/messages';
import type { RealServer } from '../../support/realServer';

const REQUEST_TIMEOUT_MS = 15_000;

/** Resolves on every status, for tests that assert on refusals. */
export function createHttpClient(url: string, token?: string): AxiosInstance {
  return axios.create({
    baseURL: url,
    headers: token ? { authorization: `Bearer ${token}` } : {},
    timeout: REQUEST_TIMEOUT_MS,
    proxy: false,
    validateStatus: null,
  });
}

/** Rejects on any status but 200. */
export function createSyncClient(url: string, token: string) {
  const http = createHttpClient(url, token);
  http.defaults.validateStatus = (status) => status === 200;
  return {
    pushRecords: async (body: Partial<PushRequest>) =>
      (await http.post<PushReply>('/sync/push', body)).data,
    pullPage: async (params: PullQuery) =>
      (await http.get<PullReply>('/sync/pull', { params })).data,
  };
}

export async function signInOverHttp(
  server: Pick<RealServer, 'url' | 'readCode'>,
  contact: string
): Promise<LoginReply & { code: string }> {
  const http = createHttpClient(server.url);
  await http.post('/auth/login', { contact });
  const code = await server.readCode(contact);
  const { status, data } = await http.post<LoginReply>('/auth/login', {
    contact,
    code,
    deviceId: randomUUID(),
  });
  if (status !== 200) {
    throw new Error(`Sign-in of ${contact} answered ${status}`);
  }
  return { ...data, code };
}
