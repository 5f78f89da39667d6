import type { Transaction } from '../../types/records';
import type { CoreServices } from '../coreServices';
import { createTransaction, markEdited } from '../store/recordChanges';
import { saveTransactions } from '../store/saveTransactions';
import { findTransactionsByIds } from '../store/transactionTable';
import { loadOrCreateParty, type PartyChoice } from './partyChoice';

export interface EntryFields extends Pick<
  Transaction,
  'amountPaise' | 'direction' | 'note'
> {
  party: PartyChoice;
  /** Null for the time of saving. */
  occurredAt: number | null;
}

/**
 * Adds the manual entry `entryId`, or corrects it when it exists. A form keeps
 * one id while it is open, so submitting it twice stores one entry.
 */
export function saveEntry(
  { store, device, deviceId }: CoreServices,
  entryId: string,
  { party: choice, occurredAt, ...fields }: EntryFields
): Promise<Transaction> {
  return store.write(async (database) => {
    const now = device.clock.getTime();
    const [previous] = await findTransactionsByIds(database, [entryId]);
    if (previous && previous.source !== 'manual') {
      throw new Error(
        `entryId=${entryId} has source=${previous.source}; expected manual`
      );
    }
    const party =
      choice.kind === 'text'
        ? null
        : await loadOrCreateParty(database, choice, now);
    const values = {
      ...fields,
      occurredAt: occurredAt ?? now,
      partyName: party?.name ?? choice.name,
      partyId: party?.id ?? null,
    };
    const entry: Transaction = previous
      ? markEdited({ ...previous, ...values }, now)
      : createTransaction(
          {
            ...values,
            id: entryId,
            source: 'manual',
            upiApp: 'none',
            deviceId,
          },
          now
        );
    await saveTransactions(database, [entry]);
    return entry;
  });
}
