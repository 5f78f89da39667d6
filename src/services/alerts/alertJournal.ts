import type { Transaction } from '../../types/records';
import type { CoreServices } from '../coreServices';
import { readMetadata, writeMetadata } from '../store/metadataTable';
import type { Database, Operation } from '../store/store';
import { selectTransactions } from '../store/transactionTable';

/**
 * Remembers across a kill which stored payments are still to be spoken. A payment is listed in its
 * own commit. It is marked as spoken in key-value storage, so that speech never waits for the store.
 */
export interface AlertJournal {
  /** Runs `operation` as an urgent write, and lists the payment that it returns. */
  commitPayment(
    operation: Operation<Transaction | null>
  ): Promise<Transaction | null>;
  markSpoken(payments: readonly Transaction[]): Promise<void>;
  /** Returns, once, the payments that an earlier process left unspoken. */
  takeRecoveredPayments(): Transaction[];
}

const LISTED_IDS_KEY = 'listedAlertIds';
export const SPOKEN_IDS_KEY = 'spokenAlertIds';
const VISIBLE_PAYMENT_CONDITION = `id IN (SELECT value FROM json_each(?))
  AND EXISTS (SELECT 1 FROM transaction_rows WHERE groupId = transactions.groupId)
  ORDER BY localId`;

function parseIds(json: string | null): string[] {
  return JSON.parse(json ?? '[]');
}

function writeListedIds(database: Database, ids: string[]): Promise<void> {
  return writeMetadata(database, LISTED_IDS_KEY, JSON.stringify(ids));
}

export async function loadAlertJournal({
  store,
  device: { keyValueStorage },
}: CoreServices): Promise<AlertJournal> {
  const [listedJson, spokenJson] = await Promise.all([
    store.read((database) => readMetadata(database, LISTED_IDS_KEY)),
    keyValueStorage.getItem(SPOKEN_IDS_KEY),
  ]);
  let listedIds = parseIds(listedJson);
  const spokenIds = new Set(parseIds(spokenJson));
  const recoveredIds = listedIds.filter((id) => !spokenIds.has(id));
  const recoveredPayments = await store.read((database) =>
    selectTransactions(database, VISIBLE_PAYMENT_CONDITION, [
      JSON.stringify(recoveredIds),
    ])
  );
  const unspokenIds = new Set(recoveredPayments.map((payment) => payment.id));

  return {
    async commitPayment(operation) {
      let nextIds = listedIds;
      const payment = await store.write(
        async (database) => {
          const added = await operation(database);
          if (added) {
            nextIds = [...unspokenIds, added.id];
            await writeListedIds(database, nextIds);
          }
          return added;
        },
        { isUrgent: true }
      );
      if (payment) {
        listedIds = nextIds;
        unspokenIds.add(payment.id);
      }
      return payment;
    },
    async markSpoken(payments) {
      payments.forEach((payment) => unspokenIds.delete(payment.id));
      try {
        await keyValueStorage.setItem(
          SPOKEN_IDS_KEY,
          JSON.stringify(listedIds.filter((id) => !unspokenIds.has(id)))
        );
      } catch {
        // On a full disk, the store can still have room inside its own files.
        await store.write(
          (database) => writeListedIds(database, [...unspokenIds]),
          { isUrgent: true }
        );
      }
    },
    takeRecoveredPayments: () => recoveredPayments.splice(0),
  };
}
