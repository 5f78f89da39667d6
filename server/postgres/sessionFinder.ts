import { setImmediate } from 'node:timers/promises';
import type { Pool } from 'pg';
import type { Account, AuthStore, Session } from '../store';
import { FIND_SESSIONS } from './statements';

async function findSessions(
  pool: Pool,
  tokenHashes: string[]
): Promise<Map<string, Session>> {
  const { rows } = await pool.query<Account & Omit<Session, 'account'>>({
    ...FIND_SESSIONS,
    values: [tokenHashes],
  });
  return new Map(
    rows.map(({ tokenHash, lastUsedAt, pagingPurgedThrough, ...account }) => [
      tokenHash,
      { tokenHash, lastUsedAt, pagingPurgedThrough, account },
    ])
  );
}

/**
 * The requests of one event-loop turn share a query, because a round trip costs more than
 * the lookup. Nothing is cached: each query starts after all of its requests have arrived.
 */
export function createSessionFinder(pool: Pool): AuthStore['findSession'] {
  const queuedHashes: string[] = [];
  let nextBatch: Promise<Map<string, Session>> | null = null;
  return async (tokenHash) => {
    queuedHashes.push(tokenHash);
    nextBatch ??= setImmediate().then(() => {
      nextBatch = null;
      return findSessions(pool, queuedHashes.splice(0));
    });
    return (await nextBatch).get(tokenHash) ?? null;
  };
}
