import type { PushRequest } from '../../../protocol/messages';
import { toWireParty, toWireTransaction } from '../../../protocol/wire';
import type { KeyValueStorage } from '../../types/device';
import type { Party, Transaction } from '../../types/records';
import type { CoreServices } from '../coreServices';
import { RECORDS_PER_STATEMENT } from '../store/bulkSteps';
import { partyCodec } from '../store/partyTable';
import { selectTransactions } from '../store/transactionTable';

export type PushBatch = Pick<PushRequest, 'transactions' | 'parties'>;

const STORAGE_KEY = 'dirtyQueue';
const IS_UNSYNCED = "syncState <> 'synced'";

function createBatch(
  transactions: readonly Transaction[],
  parties: readonly Party[]
): PushBatch {
  return {
    transactions: transactions.map(toWireTransaction),
    parties: parties.map(toWireParty),
  };
}

export function clearDirtyQueue(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}

export interface DirtyQueue {
  /** Returns null once every unsynced record has been offered. A refused record waits for the next run. */
  takeBatch(size: number): Promise<PushBatch | null>;
}

/**
 * The queue of one sync run. AsyncStorage holds the ids of the next batch, which an
 * interrupted run sends first. It refills from `syncState`, so losing it loses nothing.
 */
export function openDirtyQueue({
  store,
  device: { keyValueStorage },
}: CoreServices): DirtyQueue {
  let isFirstBatch = true;
  let lastPartyId = '';
  let lastTransaction = { occurredAt: Number.MIN_SAFE_INTEGER, localId: 0 };

  async function readInterruptedBatch(size: number): Promise<PushBatch | null> {
    const queuedIds = await keyValueStorage.getItem(STORAGE_KEY);
    if (queuedIds === null) {
      return null;
    }
    const condition = `id IN (SELECT value FROM json_each(?) LIMIT ?) AND ${IS_UNSYNCED}`;
    return store.read(async (database) =>
      createBatch(
        await selectTransactions(database, condition, [queuedIds, size]),
        await partyCodec.selectRecords(database.connection, condition, [
          queuedIds,
          size,
        ])
      )
    );
  }

  // Oldest first, so that a restoring phone appends to its books instead of regrouping them.
  async function readNextTransactions(count: number): Promise<Transaction[]> {
    const limit = Math.min(count, RECORDS_PER_STATEMENT);
    const transactions = await store.read((database) =>
      selectTransactions(
        database,
        `${IS_UNSYNCED} AND (occurredAt, localId) > (?, ?) ORDER BY occurredAt, localId LIMIT ?`,
        [lastTransaction.occurredAt, lastTransaction.localId, limit]
      )
    );
    lastTransaction = transactions.at(-1) ?? lastTransaction;
    return transactions.length === limit && count > limit
      ? [...transactions, ...(await readNextTransactions(count - limit))]
      : transactions;
  }

  async function readNextBatch(size: number): Promise<PushBatch> {
    const parties = await store.read(({ connection }) =>
      partyCodec.selectRecords(
        connection,
        `${IS_UNSYNCED} AND id > ? ORDER BY id LIMIT ?`,
        [lastPartyId, size]
      )
    );
    lastPartyId = parties.at(-1)?.id ?? lastPartyId;
    return createBatch(
      await readNextTransactions(size - parties.length),
      parties
    );
  }

  return {
    async takeBatch(size) {
      const interruptedBatch = isFirstBatch
        ? await readInterruptedBatch(size)
        : null;
      isFirstBatch = false;
      if (interruptedBatch) {
        return interruptedBatch;
      }
      const batch = await readNextBatch(size);
      const ids = [...batch.parties, ...batch.transactions].map(
        (record) => record.id
      );
      if (ids.length === 0) {
        return null;
      }
      await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(ids));
      return batch;
    },
  };
}
