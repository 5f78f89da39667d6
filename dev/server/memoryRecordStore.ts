import {
  formatRecordKey,
  RECORD_KINDS,
  type RecordKind,
  type RecordStore,
  type StoredRecord,
} from '../../server/store';
import { getMemoryAccount, type MemoryAccounts } from './memoryAccounts';

function joinJson(records: StoredRecord[], kind: RecordKind): string {
  const elements = records
    .filter((record) => record.kind === kind)
    .map((record) => record.json);
  return `[${elements.join(',')}]`;
}

// No method awaits, so each is atomic, as if it held the account's lock.
export function createMemoryRecordStore(accounts: MemoryAccounts): RecordStore {
  const listChanges = (userId: string, since: number) =>
    [...getMemoryAccount(accounts, userId).records.values()]
      .filter((record) => record.json !== null)
      .filter((record) => record.stamp > since);
  const listDeletions = (userId: string, maxStamp: number) =>
    listChanges(userId, 0).filter(
      (record) => record.isDeleted && record.stamp <= maxStamp
    );

  return {
    async getAccount(userId) {
      return { ...getMemoryAccount(accounts, userId).account };
    },

    async findRecords(userId, ids) {
      const { records } = getMemoryAccount(accounts, userId);
      return ids.flatMap((id) =>
        RECORD_KINDS.flatMap(
          (kind) => records.get(formatRecordKey({ kind, id })) ?? []
        )
      );
    },

    async writeRecords({ userId, epoch }, writes, now) {
      const { account, records } = getMemoryAccount(accounts, userId);
      if (account.epoch !== epoch) {
        return null;
      }
      const previousStamp = account.lastStamp;
      let writtenCount = 0;
      for (const { version, expectedStamp } of writes) {
        account.lastStamp = Math.max(now, account.lastStamp + 1);
        const key = formatRecordKey(version);
        const stored = records.get(key);
        if (
          !stored ||
          (stored.json !== null && stored.stamp === expectedStamp)
        ) {
          records.delete(key);
          records.set(key, { ...version, stamp: account.lastStamp });
          writtenCount += 1;
        }
      }
      return { previousStamp, lastStamp: account.lastStamp, writtenCount };
    },

    async readPage(userId, since, limit) {
      const page = listChanges(userId, since).slice(0, limit);
      return {
        account: { ...getMemoryAccount(accounts, userId).account },
        transactionsJson: joinJson(page, 'transaction'),
        partiesJson: joinJson(page, 'party'),
        recordCount: page.length,
        endStamp: page.at(-1)?.stamp ?? 0,
      };
    },

    async countRecords(userId, since) {
      return listChanges(userId, since).length;
    },

    async wipeAccount(userId, now) {
      const { account, records } = getMemoryAccount(accounts, userId);
      account.epoch = Math.max(now, account.epoch + 1);
      account.wipeEpoch = account.epoch;
      account.purgedThrough = 0;
      records.clear();
    },

    async advanceEpoch({ userId, epoch }, now) {
      const { account } = getMemoryAccount(accounts, userId);
      if (account.epoch === epoch) {
        account.epoch = Math.max(now, epoch + 1);
      }
    },

    async listUsersWithDeletions(maxStamp) {
      return [...accounts.keys()].filter(
        (userId) => listDeletions(userId, maxStamp).length > 0
      );
    },

    async listDeletions(userId, maxStamp) {
      return listDeletions(userId, maxStamp);
    },

    async purgeRecords({ userId, epoch, lastStamp }, keys, purgedThrough) {
      const { account, records } = getMemoryAccount(accounts, userId);
      if (account.epoch !== epoch || account.lastStamp !== lastStamp) {
        return;
      }
      account.purgedThrough = Math.max(account.purgedThrough, purgedThrough);
      for (const { kind, id } of keys) {
        records.set(formatRecordKey({ kind, id }), { kind, id, json: null });
      }
    },
  };
}
