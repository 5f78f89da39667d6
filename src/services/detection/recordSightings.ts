import type { Transaction } from '../../types/records';
import { groupByKey } from '../../utils/collections';
import { hasConflictingIdentifier } from '../grouping/clusters';
import {
  hasSameKeyAndWhen,
  hasSamePayer,
  IDENTITY_WINDOW_MS,
} from '../grouping/matchRules';
import { isSms } from '../grouping/sighting';
import { saveTransactions, type SaveResult } from '../store/saveTransactions';
import type { Database } from '../store/store';
import { selectTransactions } from '../store/transactionTable';
import { linkToParties, unlinkEarlierPayments } from './automaticLinks';
import { REDELIVERY_WINDOW_MS } from './incomingEvent';

export interface RecordResult {
  /** Rows added to the books. */
  addedCount: number;
  /** New sightings of payments that already had a row. */
  mergedCount: number;
}

// Superset of the stored sightings that `isRedelivery` can accept, other than reposts.
const REDELIVERY_CONDITION = `localId IN (
  SELECT localId FROM json_each(?) CROSS JOIN transactions ON upiRef = value COLLATE NOCASE
  UNION ALL
  SELECT localId FROM json_each(?) CROSS JOIN transactions INDEXED BY transactions_by_amount
    ON amountPaise = value ->> 0 AND source = value ->> 2
    AND occurredAt BETWEEN (value ->> 1) - ${REDELIVERY_WINDOW_MS} AND (value ->> 1) + ${REDELIVERY_WINDOW_MS})`;

/** Compares only what Android reports, because a release can change how a payer or a reference is read. */
function isSameMessage(stored: Transaction, incoming: Transaction): boolean {
  return isSms(incoming)
    ? incoming.sentAt !== null && stored.sentAt === incoming.sentAt
    : incoming.notificationKey !== null &&
        stored.notificationKey === incoming.notificationKey &&
        stored.occurredAt === incoming.occurredAt;
}

/** True when `incoming` is the event behind `stored` again: a queue retry, a repost or a second import. */
function isRedelivery(stored: Transaction, incoming: Transaction): boolean {
  if (
    stored.deviceId !== incoming.deviceId ||
    stored.source !== incoming.source ||
    stored.amountPaise !== incoming.amountPaise ||
    hasConflictingIdentifier(stored, incoming)
  ) {
    return false;
  }
  if (isSameMessage(stored, incoming)) {
    return true;
  }
  if (
    stored.upiRef !== incoming.upiRef ||
    stored.appTransactionId !== incoming.appTransactionId ||
    !hasSamePayer(stored, incoming)
  ) {
    return false;
  }
  if (isSms(incoming) && incoming.upiRef !== null) {
    // The inbox and the live broadcast report different times for one SMS.
    return (
      Math.abs(stored.occurredAt - incoming.occurredAt) <= IDENTITY_WINDOW_MS
    );
  }
  if (stored.occurredAt === incoming.occurredAt) {
    return stored.notificationKey === incoming.notificationKey;
  }
  return (
    stored.occurredAt < incoming.occurredAt &&
    hasSameKeyAndWhen(stored, incoming)
  );
}

function findSightingsWithSameKey(
  database: Database,
  sighting: Transaction
): Promise<Transaction[]> {
  // The newest two suffice: once a key is reused, every later sighting carries the flag.
  return selectTransactions(
    database,
    'notificationWhen = ? AND notificationKey = ? AND deviceId = ? ORDER BY localId DESC LIMIT 2',
    [sighting.notificationWhen, sighting.notificationKey, sighting.deviceId]
  );
}

function carriesOtherPayment(
  stored: Transaction,
  incoming: Transaction
): boolean {
  return (
    stored.isKeyReused ||
    stored.amountPaise !== incoming.amountPaise ||
    !hasSamePayer(stored, incoming) ||
    hasConflictingIdentifier(stored, incoming)
  );
}

function findRedeliveryCandidates(
  database: Database,
  sightings: readonly Transaction[]
): Promise<Transaction[]> {
  const references = sightings.flatMap((sighting) => sighting.upiRef ?? []);
  const deliveries = sightings.map(({ amountPaise, occurredAt, source }) => [
    amountPaise,
    occurredAt,
    source,
  ]);
  return selectTransactions(database, REDELIVERY_CONDITION, [
    JSON.stringify(references),
    JSON.stringify(deliveries),
  ]);
}

async function selectNewSightings(
  database: Database,
  sightings: readonly Transaction[]
): Promise<Transaction[]> {
  const knownByAmount: Map<number, Transaction[]> = groupByKey(
    await findRedeliveryCandidates(database, sightings),
    (stored) => stored.amountPaise
  );
  const newSightings: Transaction[] = [];
  for (const incoming of sightings) {
    const sameKey =
      incoming.notificationKey === null
        ? []
        : await findSightingsWithSameKey(database, incoming);
    const isKeyReused = sameKey.some((stored) =>
      carriesOtherPayment(stored, incoming)
    );
    const sighting = isKeyReused ? { ...incoming, isKeyReused } : incoming;
    const sameAmount = knownByAmount.get(sighting.amountPaise) ?? [];
    if (
      ![...sameAmount, ...sameKey].some((stored) =>
        isRedelivery(stored, sighting)
      )
    ) {
      newSightings.push(sighting);
      knownByAmount.set(sighting.amountPaise, [...sameAmount, sighting]);
    }
  }
  return newSightings;
}

/**
 * Stores each sighting once. Call it inside `Store.write`, with one notification
 * or with a page of SMS.
 */
export async function recordSightings(
  database: Database,
  sightings: readonly Transaction[]
): Promise<RecordResult & Pick<SaveResult, 'groups'>> {
  const newSightings = await selectNewSightings(database, sightings);
  if (newSightings.length === 0) {
    return { addedCount: 0, mergedCount: 0, groups: [] };
  }
  const records = await linkToParties(database, newSightings);
  const { rowCountChange, groups } = await saveTransactions(database, records);
  await unlinkEarlierPayments(database, records);
  const addedCount = Math.max(rowCountChange, 0);
  return { addedCount, mergedCount: newSightings.length - addedCount, groups };
}
