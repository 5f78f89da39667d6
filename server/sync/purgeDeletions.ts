import { isDeleted } from '../../protocol/conflicts';
import type { WireTransaction } from '../../protocol/messages';
import { DAY_MS } from '../durations';
import {
  formatRecordKey,
  type Account,
  type PurgedRecord,
  type RecordKey,
  type RecordStore,
  type StoredRecord,
} from '../store';
import { listPurgedDigestIds } from './purgedPayments';

const DELETION_RETENTION_MS = 30 * DAY_MS;

function parseTransactions(
  records: (StoredRecord | PurgedRecord)[]
): WireTransaction[] {
  return records.flatMap(({ kind, json }) =>
    kind === 'transaction' && json !== null ? JSON.parse(json) : []
  );
}

/**
 * Lists the members of `deletions`, and the digests of both. Omits members that are
 * deletions themselves: each is purged in its own time, with its own members.
 */
async function listRelatedKeys(
  store: RecordStore,
  userId: string,
  deletions: StoredRecord[]
): Promise<RecordKey[]> {
  const tombstones = parseTransactions(deletions);
  const memberIds = [
    ...new Set(tombstones.flatMap((tombstone) => tombstone.memberIds ?? [])),
  ];
  const members = await store.findRecords(userId, memberIds);
  const deletedKeys = new Set(
    members
      .filter((member) => member.json !== null && member.isDeleted)
      .map(formatRecordKey)
  );
  const digestIds = [
    ...tombstones,
    ...parseTransactions(members).filter((member) => !isDeleted(member)),
  ].flatMap(listPurgedDigestIds);
  return [...new Set([...memberIds, ...digestIds])]
    .map((id): RecordKey => ({ kind: 'transaction', id }))
    .filter((key) => !deletedKeys.has(formatRecordKey(key)));
}

async function purgeAccount(
  store: RecordStore,
  account: Account,
  maxStamp: number
): Promise<void> {
  const deletions = await store.listDeletions(account.userId, maxStamp);
  const relatedKeys = await listRelatedKeys(store, account.userId, deletions);
  const purgedThrough = deletions.reduce(
    (highest, { stamp }) => Math.max(highest, stamp),
    account.purgedThrough
  );
  await store.purgeRecords(
    account,
    [...deletions, ...relatedKeys],
    purgedThrough
  );
}

/** Purges deletions synced 30 days ago or more. An account that changes meanwhile waits for the next run. */
export async function purgeDeletions(
  store: RecordStore,
  now: number
): Promise<void> {
  const maxStamp = now - DELETION_RETENTION_MS;
  for (const userId of await store.listUsersWithDeletions(maxStamp)) {
    await purgeAccount(store, await store.getAccount(userId), maxStamp);
  }
}
