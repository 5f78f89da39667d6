import type { Transaction } from '../../types/records';
import { createNameKey } from '../../utils/names';
import { findPartiesByNameKeys } from '../store/partyTable';
import { saveTransactions } from '../store/saveTransactions';
import type { Database } from '../store/store';
import { selectTransactions } from '../store/transactionTable';

const EARLIER_PAYMENT_CONDITION = `id IN (SELECT value FROM json_each(?))
  AND (SELECT createdAt FROM parties WHERE parties.id = transactions.partyId) > (
    SELECT min(iif(source = 'sms' AND sentAt < occurredAt, sentAt, occurredAt))
    FROM transactions AS member WHERE member.groupId = transactions.groupId)`;

/** Links each sighting to the one party that has its payer's name, if that party is not newer. */
export async function linkToParties(
  database: Database,
  sightings: readonly Transaction[]
): Promise<Transaction[]> {
  const matchesByKey = await findPartiesByNameKeys(
    database,
    sightings.map((sighting) => createNameKey(sighting.partyName))
  );
  return sightings.map((sighting) => {
    const [match, ...otherMatches] =
      matchesByKey.get(createNameKey(sighting.partyName)) ?? [];
    const isLinkable =
      match &&
      otherMatches.length === 0 &&
      match.createdAt <= sighting.occurredAt;
    return isLinkable
      ? { ...sighting, partyId: match.partyId, isAutoLinked: true }
      : sighting;
  });
}

/**
 * Unlinks the late sightings of payments made before their party was created. Only a
 * sighting's group shows that, so call it after saving `sightings`, in the same transaction.
 */
export async function unlinkEarlierPayments(
  database: Database,
  sightings: readonly Transaction[]
): Promise<void> {
  const linkedIds = sightings
    .filter((sighting) => sighting.isAutoLinked)
    .map((sighting) => sighting.id);
  if (linkedIds.length === 0) {
    return;
  }
  const lateSightings = await selectTransactions(
    database,
    EARLIER_PAYMENT_CONDITION,
    [JSON.stringify(linkedIds)]
  );
  await saveTransactions(
    database,
    lateSightings.map((sighting) => ({
      ...sighting,
      partyId: null,
      isAutoLinked: false,
    }))
  );
}
