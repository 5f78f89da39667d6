import { LATE_WINDOW_MS } from '../grouping/matchRules';
import type { Database, Store } from '../store/store';
import type { ListedRow } from './rowList';

// Late messages arrive in order, so the oldest notification is the likeliest original.
// Rows that each have a reference are never one payment, and neither is a pair that the owner split.
const ORIGINAL_QUERY = `
  SELECT sms.groupId, (
    SELECT original.groupId
    FROM transactions AS sighting INDEXED BY transactions_by_amount
    CROSS JOIN transaction_rows AS original ON original.groupId = sighting.localId
    WHERE sighting.amountPaise = sms.amountPaise
      AND sighting.occurredAt BETWEEN sms.occurredAt - ${LATE_WINDOW_MS} AND sms.occurredAt
      AND original.pairing = 'notificationOnly'
      AND (original.upiRef IS NULL OR sms.upiRef IS NULL)
      AND NOT EXISTS (
        SELECT 1 FROM transactions AS member
        CROSS JOIN json_each(member.separatedIds) AS separatedId
        CROSS JOIN transactions AS separated ON separated.id = separatedId.value
        WHERE member.groupId IN (sms.groupId, original.groupId)
          AND separated.groupId IN (sms.groupId, original.groupId)
          AND separated.groupId <> member.groupId)
    ORDER BY sighting.occurredAt LIMIT 1)
  FROM transaction_rows AS sms WHERE sms.groupId IN (SELECT value FROM json_each(?))`;

/**
 * Finds the unpaired nameless SMS among `rows` that came within 12 hours after an unpaired
 * notification of their amount. Maps the `groupId` of each to the notification's.
 */
export async function findPossibleRepeats(
  { connection }: Database,
  rows: readonly ListedRow[]
): Promise<Map<number, number>> {
  const groupIds = rows
    .filter((row) => row.pairing === 'namelessSmsOnly')
    .map((row) => row.groupId);
  if (groupIds.length === 0) {
    return new Map();
  }
  const pairs = await connection.queryRows(ORIGINAL_QUERY, [
    JSON.stringify(groupIds),
  ]);
  return new Map(
    pairs
      .filter(([, originalId]) => originalId !== null)
      .map(([groupId, originalId]) => [Number(groupId), Number(originalId)])
  );
}

export interface MarkedRow extends ListedRow {
  isPossibleRepeat: boolean;
}

export async function markPossibleRepeats(
  store: Store,
  rows: readonly ListedRow[]
): Promise<MarkedRow[]> {
  const repeats = await store.read((database) =>
    findPossibleRepeats(database, rows)
  );
  return rows.map((row) => ({
    ...row,
    isPossibleRepeat: repeats.has(row.groupId),
  }));
}
