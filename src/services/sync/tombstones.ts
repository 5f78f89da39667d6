import type { Transaction } from '../../types/records';
import { groupByKey } from '../../utils/collections';
import { DAY_MS } from '../../utils/durations';
import { isGroupDeleted } from '../grouping/deriveRow';
import { IDENTITY_WINDOW_MS } from '../grouping/matchRules';
import { readMetadata, writeMetadata } from '../store/metadataTable';
import { markEdited } from '../store/recordChanges';
import { saveTransactions } from '../store/saveTransactions';
import type { Database } from '../store/store';
import {
  findTransactionsByIds,
  rowCodec,
  selectTransactions,
  transactionCodec,
} from '../store/transactionTable';

const RETENTION_MS = 30 * DAY_MS;
const REQUEUE_DAY_KEY = 'tombstonesRequeuedOn';
// For each [amountPaise, time], the earlier sightings whose groups were rearranged then or since.
const REARRANGED_CONDITION = `localId IN (
  SELECT localId FROM json_each(?) CROSS JOIN transactions INDEXED BY transactions_by_amount
    ON amountPaise = value ->> 0
    AND occurredAt BETWEEN (value ->> 1) - ${IDENTITY_WINDOW_MS} AND value ->> 1
  WHERE rearrangedAt >= value ->> 1)`;

/**
 * The server purges a deleted sighting with its `memberIds`. This keeps that list equal
 * to the row's members: one left out would reappear, and one since split off would be lost.
 */
export async function alignTombstones(database: Database): Promise<void> {
  const members = await selectTransactions(
    database,
    'groupId IN (SELECT groupId FROM transactions WHERE deletedAt IS NOT NULL)',
    []
  );
  const groups = groupByKey(members, (member) => member.groupId);
  const tombstones = members.filter((member) => member.deletedAt !== null);
  const listed = await findTransactionsByIds(
    database,
    tombstones.flatMap((tombstone) => tombstone.memberIds ?? [])
  );
  const storedIds = new Set(listed.map((sighting) => sighting.id));

  const aligned = tombstones.flatMap((tombstone) => {
    const listedIds = tombstone.memberIds ?? [];
    const others =
      groups.get(tombstone.groupId)?.filter((member) => member !== tombstone) ??
      [];
    const memberIds = [
      ...others.map((member) => member.id),
      ...listedIds.filter((id) => !storedIds.has(id)),
    ];
    const isAligned =
      memberIds.length === listedIds.length &&
      memberIds.every((id) => listedIds.includes(id));
    // Advancing `updatedAt` by one only lets the owner's undo on another phone win.
    return isAligned ? [] : markEdited({ ...tombstone, memberIds }, 0);
  });
  await saveTransactions(database, aligned);
}

/** Once a day, queues old deletions again. The server answers `purged` for those it has purged. */
export async function requeueExpiredTombstones(
  database: Database,
  now: number
): Promise<void> {
  const today = String(Math.floor(now / DAY_MS));
  if ((await readMetadata(database, REQUEUE_DAY_KEY)) === today) {
    return;
  }
  for (const tableName of ['transactions', 'parties']) {
    await database.connection.runStatement(
      `UPDATE ${tableName} SET syncState = 'dirty' WHERE deletedAt < ? AND syncState = 'synced'`,
      [now - RETENTION_MS]
    );
  }
  await writeMetadata(database, REQUEUE_DAY_KEY, today);
}

/** Removes purged records, and deletes the other sightings of their payments so that those do not reappear. */
export async function removePurgedTransactions(
  database: Database,
  ids: readonly string[],
  now: number
): Promise<void> {
  const purgedIds = new Set(ids);
  const members = await selectTransactions(
    database,
    'groupId IN (SELECT groupId FROM transactions WHERE id IN (SELECT value FROM json_each(?)))',
    [JSON.stringify(ids)]
  );
  const groups = groupByKey(members, (member) => member.groupId);
  const survivors = [...groups.values()].flatMap((group): Transaction[] => {
    const remaining = group.filter((member) => !purgedIds.has(member.id));
    // If this phone missed the deletion, a sighting that the server has may have been split off first.
    const isDeletedPayment =
      isGroupDeleted(group) ||
      remaining.every((member) => member.syncState === 'local');
    return isDeletedPayment
      ? remaining.map((member) =>
          markEdited({ ...member, deletedAt: now }, now)
        )
      : remaining;
  });
  await rowCodec.deleteRecords(database.connection, 'groupId', [
    ...groups.keys(),
  ]);
  await transactionCodec.deleteRecords(database.connection, 'id', ids);
  // A purged sighting may have decided who paired with whom around it.
  const neighbors = await selectTransactions(database, REARRANGED_CONDITION, [
    JSON.stringify(
      members.map(({ amountPaise, rearrangedAt }) => [
        amountPaise,
        rearrangedAt,
      ])
    ),
  ]);
  await saveTransactions(database, [
    ...survivors,
    ...neighbors.filter((neighbor) => !groups.has(neighbor.groupId)),
  ]);
  // The server's tombstone may have listed sightings that this phone's version does not.
  // They have the same amount and a nearby time, and offering them finds out.
  await database.connection.runStatement(
    `UPDATE transactions SET syncState = 'dirty' FROM json_each(?) AS member
     WHERE syncState = 'synced' AND amountPaise = member.value ->> 0
       AND occurredAt BETWEEN member.value ->> 1 AND member.value ->> 2`,
    [
      JSON.stringify(
        members.map(({ amountPaise, occurredAt }) => [
          amountPaise,
          occurredAt - IDENTITY_WINDOW_MS,
          occurredAt + IDENTITY_WINDOW_MS,
        ])
      ),
    ]
  );
}
