import { randomBytes, randomUUID } from 'node:crypto';
import type { LoginReply } from '../../protocol/messages';
import { ApiError } from '../apiError';
import { DAY_MS, HOUR_MS } from '../durations';
import type { AuthStore, Session } from '../store';
import { hashSecret } from './hashSecret';

export const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
/** `lastUsedAt` is this coarse so that most requests write nothing to the session. */
const LAST_USE_RESOLUTION_MS = HOUR_MS;
const TOKEN_BYTE_COUNT = 32;
const BEARER_HEADER = /^Bearer +(\S+)$/i;

export async function startSession(
  store: AuthStore,
  contact: string,
  deviceId: string,
  now: number
): Promise<LoginReply> {
  const { userId, epoch } = await store.findOrCreateAccount(contact, {
    userId: randomUUID(),
    epoch: 1,
    wipeEpoch: 1,
    lastStamp: 0,
    purgedThrough: 0,
  });
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await store.createSession({
    tokenHash: hashSecret(token),
    userId,
    deviceId,
    lastUsedAt: now,
  });
  return { token, userId, epoch };
}

/** Returns the session of an Authorization header, or throws `unauthorized`. */
export async function requireSession(
  store: AuthStore,
  authorization: string | undefined,
  now: number
): Promise<Session> {
  const token = BEARER_HEADER.exec(authorization ?? '')?.[1];
  const session = token ? await store.findSession(hashSecret(token)) : null;
  if (!session || now - session.lastUsedAt >= SESSION_IDLE_TIMEOUT_MS) {
    throw new ApiError(
      'unauthorized',
      'The bearer token is missing, unknown or expired.',
      {
        headers: { 'www-authenticate': 'Bearer' },
      }
    );
  }
  if (now - session.lastUsedAt >= LAST_USE_RESOLUTION_MS) {
    await store.updateSession(session.tokenHash, { lastUsedAt: now });
  }
  return session;
}
