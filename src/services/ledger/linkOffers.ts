import type { TransactionRow } from '../../types/records';
import { findMaximum } from '../../utils/collections';
import { createNameKey } from '../../utils/names';
import { writeRowEdit } from '../books/rowActions';
import type { CoreServices } from '../coreServices';
import { writeMetadata } from '../store/metadataTable';
import type { Database } from '../store/store';
import { rowCodec } from '../store/transactionTable';
import { requireParty } from './partyQueries';

const MAX_OFFERED_ROWS = 30;
const ANSWERED_UNTIL_PREFIX = 'linkOfferAnsweredUntil:';

// An unlink is stored like any other action of the owner's, so every row with an action is left out.
const OFFER_CONDITION = `groupId IN (
    SELECT offered.groupId FROM party_names AS party CROSS JOIN transaction_rows AS offered
    WHERE party.partyId = ? AND offered.groupId IN (
      SELECT groupId FROM transaction_rows AS payment INDEXED BY rows_by_name
      WHERE nameKey = party.nameKey AND partyId IS NULL AND direction = 'received'
        AND occurredAt > coalesce((
          SELECT CAST(value AS integer) FROM metadata
          WHERE key = '${ANSWERED_UNTIL_PREFIX}' || party.partyId || ':' || party.nameKey), 0)
        AND NOT EXISTS (
          SELECT 1 FROM transactions WHERE groupId = payment.groupId AND memberIds IS NOT NULL)
      ORDER BY occurredAt DESC LIMIT ${MAX_OFFERED_ROWS}))
  ORDER BY occurredAt DESC LIMIT ${MAX_OFFERED_ROWS}`;

/** The metadata key that holds the time of the newest payment that the owner was asked about. */
function getAnsweredUntilKey(partyId: string, nameKey: string): string {
  return `${ANSWERED_UNTIL_PREFIX}${partyId}:${nameKey}`;
}

async function listNameKeys(
  database: Database,
  partyId: string
): Promise<Set<string>> {
  const { name, rememberedNames } = await requireParty(database, partyId);
  return new Set([name, ...rememberedNames].map(createNameKey));
}

/** Returns the newest unlinked payments under the party's names that the owner has not been asked about. */
export function selectOfferedRows(
  { connection }: Database,
  partyId: string
): Promise<TransactionRow[]> {
  return rowCodec.selectRecords(connection, OFFER_CONDITION, [partyId]);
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
