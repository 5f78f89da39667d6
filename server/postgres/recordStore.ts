import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import type {
  Account,
  RecordPage,
  RecordStore,
  StoredRecord,
  WriteResult,
} from '../store';
import { createRecordFinder } from './batchedLookups';
import { getOnlyRow, runInTransaction, type Database } from './database';
import { accounts, records } from './schema';
import { PURGE_RECORDS, READ_PAGE, WRITE_RECORDS } from './statements';

/** An epoch is a time, so that a restored database never issues one that a phone already holds. */
function buildNextEpoch(now: number): SQL {
  return sql`greatest(${accounts.epoch} + 1, ${now})`;
}

function buildDeletionFilter(maxStamp: number): SQL {
  return sql`${records.isDeleted} and ${lte(records.stamp, maxStamp)}`;
}

/** Begins a new epoch for every account, and returns the account count. */
export async function advanceAllEpochs(
  database: Database,
  now: number
): Promise<number> {
  const { rowCount } = await database
    .update(accounts)
    .set({ epoch: buildNextEpoch(now) });
  return rowCount ?? 0;
}

export function createRecordStore(database: Database): RecordStore {
  const pool = database.$client;
  return {
    async getAccount(userId) {
      return getOnlyRow(
        await database
          .select()
          .from(accounts)
          .where(eq(accounts.userId, userId))
      );
    },

    findRecords: createRecordFinder(pool),

    async writeRecords({ userId, epoch }, writes, now) {
      const versions = writes.map((write) => write.version);
      const { rows } = await pool.query<WriteResult>({
        ...WRITE_RECORDS,
        values: [
          userId,
          epoch,
          now,
          writes.length,
          versions.map(({ id }) => id),
          versions.map(({ kind }) => kind),
          versions.map(({ isDeleted }) => isDeleted),
          versions.map(
            ({ clampedFrom }) => clampedFrom && JSON.stringify(clampedFrom)
          ),
          writes.map(({ expectedStamp }) => expectedStamp),
          // Lines spare both ends the escaping of every quotation mark in an array literal.
          versions.map(({ json }) => json).join('\n'),
        ],
      });
      return rows[0] ?? null;
    },

    async readPage(userId, since, limit) {
      const { rows } = await pool.query<Account & Omit<RecordPage, 'account'>>({
        ...READ_PAGE,
        values: [userId, since, limit],
      });
      const {
        transactionsJson,
        partiesJson,
        recordCount,
        endStamp,
        ...account
      } = getOnlyRow(rows);
      return { account, transactionsJson, partiesJson, recordCount, endStamp };
    },

    async countRecords(userId, since) {
      return database.$count(
        records,
        and(eq(records.userId, userId), gt(records.stamp, since))
      );
    },

    async wipeAccount(userId, now) {
      const epoch = buildNextEpoch(now);
      await runInTransaction(database, async (transaction) => {
        // The update takes the account's lock, so the delete sees every earlier push.
        await transaction
          .update(accounts)
          .set({ epoch, wipeEpoch: epoch, purgedThrough: 0 })
          .where(eq(accounts.userId, userId));
        await transaction.delete(records).where(eq(records.userId, userId));
      });
    },

    async advanceEpoch({ userId, epoch }, now) {
      await database
        .update(accounts)
        .set({ epoch: buildNextEpoch(now) })
        .where(and(eq(accounts.userId, userId), eq(accounts.epoch, epoch)));
    },

    async listUsersWithDeletions(maxStamp) {
      const rows = await database
        .selectDistinct({ userId: records.userId })
        .from(records)
        .where(buildDeletionFilter(maxStamp));
      return rows.map((row) => row.userId);
    },

    async listDeletions(userId, maxStamp) {
      const rows = await database
        .select()
        .from(records)
        .where(and(eq(records.userId, userId), buildDeletionFilter(maxStamp)));
      // Only purged rows have a null `stamp` or `json`, and the filter excludes them.
      return rows as StoredRecord[];
    },

    async purgeRecords({ userId, epoch, lastStamp }, keys, purgedThrough) {
      await pool.query({
        ...PURGE_RECORDS,
        values: [
          userId,
          epoch,
          lastStamp,
          purgedThrough,
          keys.map(({ id }) => id),
          keys.map(({ kind }) => kind),
        ],
      });
    },
  };
}
