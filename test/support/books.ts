import type { RowFilter } from '../../src/services/books/rowFilter';
import {
  listRowPage,
  type ListedRow,
  type PageRequest,
  type RowCursor,
  type RowPage,
} from '../../src/services/books/rowList';
import { saveParties } from '../../src/services/store/partyTable';
import { createTransaction } from '../../src/services/store/recordChanges';
import { saveTransactions } from '../../src/services/store/saveTransactions';
import type { Store } from '../../src/services/store/store';
import type { Party, Transaction } from '../../src/types/records';

export const RECORD_TIME = Date.UTC(2027, 0, 8, 6);

/** Saves records that default to a ₹250 PhonePe notification from Ravi K at `RECORD_TIME`. */
export async function saveRecords(
  store: Store,
  fieldSets: Partial<Transaction>[]
): Promise<void> {
  const records = fieldSets.map((fields) =>
    createTransaction(
      {
        amountPaise: 25_000,
        direction: 'received',
        partyName: 'Ravi K',
        upiApp: 'phonepe',
        occurredAt: RECORD_TIME,
        source: 'notification',
        deviceId: 'counter',
        ...fields,
      },
      RECORD_TIME
    )
  );
  await store.write((database) => saveTransactions(database, records));
}

export function savePartyRecord(
  store: Store,
  fields: Pick<Party, 'id' | 'name'> & Partial<Party>
): Promise<void> {
  return store.write((database) =>
    saveParties(database, [
      {
        phone: null,
        rememberedNames: [],
        openingBalancePaise: 0,
        createdAt: RECORD_TIME,
        updatedAt: RECORD_TIME,
        deletedAt: null,
        syncState: 'local',
        ...fields,
      },
    ])
  );
}

export async function listAllPages(
  store: Store,
  filter: RowFilter = {},
  { limit = 7, order = 'newestFirst' }: Partial<PageRequest> = {}
): Promise<ListedRow[]> {
  const rows: ListedRow[] = [];
  let cursor: RowCursor | null = null;
  do {
    const page: RowPage = await listRowPage(store, filter, {
      cursor,
      limit,
      order,
    });
    rows.push(...page.rows);
    cursor = page.nextCursor;
  } while (cursor);
  return rows;
}
