import axios, { type AxiosRequestConfig } from 'axios';
import {
  MIN_GZIP_LENGTH,
  type ErrorCode,
  type ErrorReply,
  type LoginReply,
  type PullQuery,
  type PullReply,
  type PushReply,
  type PushRequest,
  type StaleEpochReply,
} from '../../../protocol/messages';
import type { Device } from '../../types/device';
import type { Observable } from '../../types/observable';
import { MINUTE_MS, SECOND_MS } from '../../utils/durations';
import { createObservable } from '../../utils/observable';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
// Sightings from two phones pair within ten minutes, so each clock may be off by half of that.
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** `unreachable` also covers a timeout and a reply that did not come from the server. */
export type ApiFailure = ErrorCode | 'unreachable';

type FailureReply = Partial<
  ErrorReply & Pick<StaleEpochReply, 'cause' | 'epoch'>
>;

/** Carries no request data, so it is safe to log. */
export class ApiError extends Error {
  readonly failure: ApiFailure;
  readonly reply: FailureReply | undefined;

  constructor(url: string, reply?: FailureReply) {
    super(
      `Request to url=${url} failed: ${reply?.message ?? 'no reply from the server'}`
    );
    this.failure = reply?.error ?? 'unreachable';
    this.reply = reply;
  }
}

export function getApiFailure(error: unknown): ApiFailure | null {
  return error instanceof ApiError ? error.failure : null;
}

export interface SessionApi {
  pullChanges(query: PullQuery): Promise<PullReply>;
  pushChanges(request: PushRequest): Promise<PushReply>;
  wipeCloudCopy(): Promise<void>;
  endSession(): Promise<void>;
  /** Returns the last reply's `Date` minus this phone's time. */
  getClockOffset(): number;
}

export interface ApiClient {
  /** True when the last reply's `Date` was far from this phone's clock. */
  isClockWrong: Observable<boolean>;
  requestCode(contact: string): Promise<void>;
  verifyCode(
    contact: string,
    code: string,
    deviceId: string
  ): Promise<LoginReply>;
  /** Aborting `signal` fails the session's requests, those in flight included. */
  openSession(token: string, signal?: AbortSignal): SessionApi;
}

export function createApiClient({
  serverUrl,
  network,
  clock,
  encodeGzipBody,
}: Device): ApiClient {
  const isClockWrong = createObservable(false);
  let clockOffsetMs = 0;

  async function sendRequest<Reply>(
    config: AxiosRequestConfig & { url: string }
  ): Promise<Reply> {
    if (serverUrl === null || network.getState() === 'offline') {
      throw new ApiError(config.url);
    }
    try {
      const response = await axios.request<Reply>({
        ...config,
        baseURL: serverUrl,
        timeout: REQUEST_TIMEOUT_MS,
        // A captive portal answers 200 with HTML, which must not pass as a reply.
        responseType: 'json',
        transitional: { silentJSONParsing: false },
      });
      clockOffsetMs =
        Date.parse(String(response.headers.date)) - clock.getTime() || 0;
      isClockWrong.setState(Math.abs(clockOffsetMs) > MAX_CLOCK_SKEW_MS);
      return response.data;
    } catch (error) {
      throw new ApiError(
        config.url,
        axios.isAxiosError<ErrorReply>(error) ? error.response?.data : undefined
      );
    }
  }

  return {
    isClockWrong,
    requestCode: (contact) =>
      sendRequest({ method: 'post', url: '/auth/login', data: { contact } }),
    verifyCode: (contact, code, deviceId) =>
      sendRequest({
        method: 'post',
        url: '/auth/login',
        data: { contact, code, deviceId },
      }),
    openSession(token, signal) {
      const headers = { Authorization: `Bearer ${token}` };
      return {
        pullChanges: (params) =>
          sendRequest({ url: '/sync/pull', params, headers, signal }),
        pushChanges(request) {
          const json = JSON.stringify(request);
          const isCompressed = json.length >= MIN_GZIP_LENGTH;
          return sendRequest({
            method: 'post',
            url: '/sync/push',
            data: isCompressed ? encodeGzipBody(json) : json,
            // By default axios parses a string body again to validate it.
            transformRequest: [],
            headers: {
              ...headers,
              'Content-Type': 'application/json',
              ...(isCompressed && { 'Content-Encoding': 'gzip' }),
            },
            signal,
          });
        },
        getClockOffset: () => clockOffsetMs,
        wipeCloudCopy: () =>
          sendRequest({
            method: 'delete',
            url: '/account/data',
            headers,
            signal,
          }),
        endSession: () =>
          sendRequest({
            method: 'post',
            url: '/auth/logout',
            data: {},
            headers,
            signal,
          }),
      };
    },
  };
}
