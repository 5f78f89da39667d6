import type { TransactionRow } from '../../types/records';
import { findMaximum } from '../../utils/collections';
import { createNameKey } from '../../utils/names';
import { writeRowEdit } from '../books/rowActions';
import type { CoreServices } from '../coreServices';
import { readMetadata, writeMetadata } from '../store/metadataTable';
import type { Database, Store } from '../store/store';
import { rowCodec } from '../store/transactionTable';
import { requireParty } from './partyQueries';

const MAX_OFFERED_ROWS = 30;

// An unlink is stored like any other action of the owner's, so every row with an action is left out.
const OFFER_CONDITION = `partyId IS NULL AND nameKey = ? AND occurredAt > ? AND direction = 'received'
  AND NOT EXISTS (
    SELECT 1 FROM transactions WHERE groupId = transaction_rows.groupId AND memberIds IS NOT NULL)
  ORDER BY occurredAt DESC LIMIT ${MAX_OFFERED_ROWS}`;

/** The metadata key that holds the time of the newest payment that the owner was asked about. */
function getAnsweredUntilKey(partyId: string, nameKey: string): string {
  return `linkOfferAnsweredUntil:${partyId}:${nameKey}`;
}

async function listNameKeys(
  database: Database,
  partyId: string
): Promise<Set<string>> {
  const { name, rememberedNames } = await requireParty(database, partyId);
  return new Set([name, ...rememberedNames].map(createNameKey));
}

/** Returns the newest unlinked payments under the party's names that the owner has not been asked about. */
export function listOfferedRows(
  store: Store,
  partyId: string
): Promise<TransactionRow[]> {
  return store.read(async (database) => {
    const rows: TransactionRow[] = [];
    for (const nameKey of await listNameKeys(database, partyId)) {
      const answeredUntil = await readMetadata(
        database,
        getAnsweredUntilKey(partyId, nameKey)
      );
      rows.push(
        ...(await rowCodec.selectRecords(database.connection, OFFER_CONDITION, [
          nameKey,
          Number(answeredUntil ?? 0),
        ]))
      );
    }
    return rows
      .sort((left, right) => right.occurredAt - left.occurredAt)
      .slice(0, MAX_OFFERED_ROWS);
  });
}

/** Links `acceptedRowIds`. The rest of `offeredRows`, and older payments, are not offered again. */
export function answerLinkOffer(
  { store, device }: CoreServices,
  partyId: string,
  offeredRows: readonly TransactionRow[],
  acceptedRowIds: readonly string[]
): Promise<void> {
  const answeredUntil = String(
    findMaximum(offeredRows, (row) => row.occurredAt)
  );
  return store.write(async (database) => {
    for (const rowId of acceptedRowIds) {
      await writeRowEdit(database, rowId, { partyId }, device.clock.getTime());
    }
    for (const nameKey of await listNameKeys(database, partyId)) {
      await writeMetadata(
        database,
        getAnsweredUntilKey(partyId, nameKey),
        answeredUntil
      );
    }
  });
}
