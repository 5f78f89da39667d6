import type { WireTransaction } from '../../protocol/messages';
import { DAY_MS } from '../durations';
import {
  formatRecordKey,
  type Account,
  type RecordKey,
  type RecordStore,
  type StoredRecord,
} from '../store';

const DELETION_RETENTION_MS = 30 * DAY_MS;

/** Omits members that are deletions themselves: each is purged in its own time, with its own members. */
async function listMemberKeys(
  store: RecordStore,
  userId: string,
  deletions: StoredRecord[]
): Promise<RecordKey[]> {
  const memberIds = [
    ...new Set(
      deletions
        .filter(({ kind }) => kind === 'transaction')
        .flatMap(
          ({ json }) => (JSON.parse(json) as WireTransaction).memberIds ?? []
        )
    ),
  ];
  const members = await store.findRecords(userId, memberIds);
  const deletedKeys = new Set(
    members
      .filter((member) => member.json !== null && member.isDeleted)
      .map(formatRecordKey)
  );
  return memberIds
    .map((id): RecordKey => ({ kind: 'transaction', id }))
    .filter((key) => !deletedKeys.has(formatRecordKey(key)));
}

async function purgeAccount(
  store: RecordStore,
  account: Account,
  maxStamp: number
): Promise<void> {
  const deletions = await store.listDeletions(account.userId, maxStamp);
  const memberKeys = await listMemberKeys(store, account.userId, deletions);
  const purgedThrough = deletions.reduce(
    (highest, { stamp }) => Math.max(highest, stamp),
    account.purgedThrough
  );
  await store.purgeRecords(
    account,
    [...deletions, ...memberKeys],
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
