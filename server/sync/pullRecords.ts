import type { PullQuery, PullReply } from '../../protocol/messages';
import { ApiError } from '../apiError';
import type { Account, RecordPage, ServerStore, Session } from '../store';
import { assertCurrentEpoch, assertNoLostWrites } from './epochs';

export const DEFAULT_PULL_PAGE_SIZE = 2000;

function createEmptyPage(account: Account): RecordPage {
  return {
    account,
    transactionsJson: '[]',
    partiesJson: '[]',
    recordCount: 0,
    endStamp: 0,
  };
}

function assertNoMissedDeletions(
  { purgedThrough }: Account,
  since: number,
  knownPurgedThrough: number | null
): void {
  if (
    since > 0 &&
    since < purgedThrough &&
    knownPurgedThrough !== purgedThrough
  ) {
    throw new ApiError(
      'resync_required',
      `since=${since} is older than purgedThrough=${purgedThrough}. Pull again from since=0.`
    );
  }
}

/** Returns a `PullReply` as JSON text, into which the stored records are copied without parsing. */
export async function pullRecords(
  store: ServerStore,
  session: Session,
  query: PullQuery,
  maxPageSize: number,
  now: number
): Promise<string> {
  const { since, limit = maxPageSize } = query;
  const pageSize = Math.min(limit, maxPageSize);
  const page =
    since < session.account.lastStamp
      ? await store.readPage(session.account.userId, since, pageSize)
      : createEmptyPage(session.account);
  const { account } = page;
  assertCurrentEpoch(account, query.epoch);
  // Without both echoes, `since` may be an arbitrary time and not a cursor.
  if (query.epoch !== undefined && query.purgedThrough !== undefined) {
    await assertNoLostWrites(store, account, since, now);
  }
  assertNoMissedDeletions(
    account,
    since,
    query.purgedThrough ?? session.pagingPurgedThrough
  );

  const hasMore =
    page.recordCount === pageSize && page.endStamp < account.lastStamp;
  const nextSince = hasMore ? page.endStamp : account.lastStamp;
  // The session remembers `purgedThrough` for a client that echoes only `nextSince`.
  const pagingPurgedThrough =
    nextSince < account.purgedThrough ? account.purgedThrough : null;
  if (pagingPurgedThrough !== session.pagingPurgedThrough) {
    await store.updateSession(session.tokenHash, { pagingPurgedThrough });
  }
  const pageFields: Omit<PullReply, 'transactions' | 'parties'> = {
    nextSince,
    hasMore,
    epoch: account.epoch,
    purgedThrough: account.purgedThrough,
    remainingCount:
      hasMore && since === 0
        ? await store.countRecords(account.userId, nextSince)
        : undefined,
  };
  const pageFieldsJson = JSON.stringify(pageFields).slice(1, -1);
  return `{"transactions":${page.transactionsJson},"parties":${page.partiesJson},${pageFieldsJson}}`;
}
