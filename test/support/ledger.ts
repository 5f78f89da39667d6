import type { NodePhone } from '../../dev/node/nodePhone';
import { listRowPage, type ListedRow } from '../../src/services/books/rowList';
import type { CoreServices } from '../../src/services/coreServices';
import {
  saveEntry,
  type EntryFields,
} from '../../src/services/ledger/entryActions';
import { selectParty } from '../../src/services/ledger/partyChoice';
import type { Party, Transaction } from '../../src/types/records';
import { MINUTE_MS } from '../../src/utils/durations';
import { createId } from '../../src/utils/ids';
import { createPhonePeNotification } from './events';

/** Adds a manual entry for `party`, by default ₹500 of credit. */
export function addPartyEntry(
  services: CoreServices,
  party: Party,
  fields: Partial<EntryFields> = {}
): Promise<Transaction> {
  return saveEntry(services, createId(), {
    amountPaise: 50_000,
    direction: 'given',
    party: selectParty(party),
    note: null,
    occurredAt: null,
    ...fields,
  });
}

/** Posts a payment notification a minute from now and returns its row. */
export async function detectPayment(
  phone: NodePhone,
  payer: string,
  rupees = 250
): Promise<ListedRow> {
  phone.advanceTime(MINUTE_MS);
  const postedAt = phone.getTime();
  await phone.postNotification(
    createPhonePeNotification({ payer, rupees, postedAt })
  );
  phone.advanceTime(MINUTE_MS);
  const { rows } = await listRowPage(
    phone.services.store,
    { range: { from: postedAt, to: postedAt + 1 } },
    { limit: 1, order: 'newestFirst' }
  );
  const [row] = rows;
  if (!row) {
    throw new Error(`No row was recorded for payer=${payer}, rupees=${rupees}`);
  }
  return row;
}
