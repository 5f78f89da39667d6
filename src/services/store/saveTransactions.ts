import type { WireTransaction } from '../../../protocol/messages';
import { fromWireTransaction } from '../../../protocol/wire';
import type { Transaction } from '../../types/records';
import { groupByKey } from '../../utils/collections';
import { createNameKey } from '../../utils/names';
import { deriveRow, isGroupDeleted } from '../grouping/deriveRow';
import { findChangedGroups, type StoredGroup } from './regroup';
import type { Database } from './store';
import {
  findHighestLocalId,
  findTransactionsByIds,
  rowCodec,
  transactionCodec,
  type StoredRow,
  type StoredTransaction,
} from './transactionTable';

export interface SaveResult {
  /** Visible rows after the save minus visible rows before it. */
  rowCountChange: number;
  /** The groups that were written, deleted ones included. */
  groups: StoredGroup[];
}

const getGroupId = (members: StoredGroup) => members[0].localId;

function createStoredRow(members: StoredGroup): StoredRow {
  const row = deriveRow(members);
  return Object.assign(row, {
    groupId: getGroupId(members),
    nameKey: createNameKey(row.partyName),
    referenceSuffix: row.upiRef?.slice(-4).toLowerCase() ?? null,
  });
}

/** A record without a `syncState` is the server's version. */
type IncomingRecord = WireTransaction & Partial<Pick<Transaction, 'syncState'>>;

/**
 * The only write path for transactions: inserts or replaces `records` by id, regroups
 * around them and rewrites the affected rows. Call it inside `Store.write`, with distinct ids.
 * A detected sighting's amount, time and source must not change.
 */
export async function saveTransactions(
  database: Database,
  records: readonly Transaction[]
): Promise<SaveResult> {
  if (records.length === 0) {
    return { rowCountChange: 0, groups: [] };
  }
  const ids = records.map((record) => record.id);
  return replaceTransactions(
    database,
    records,
    await findTransactionsByIds(database, ids)
  );
}

/** As `saveTransactions`, for a caller that has just read the stored versions of `records`. */
export async function replaceTransactions(
  database: Database,
  records: readonly IncomingRecord[],
  previousVersions: readonly StoredTransaction[]
): Promise<SaveResult> {
  const previousById = new Map(
    previousVersions.map((previous) => [previous.id, previous])
  );
  const highestLocalId = await findHighestLocalId(database);
  const changed = records.map((record, index): StoredTransaction => {
    const previous = previousById.get(record.id);
    const localId = previous?.localId ?? highestLocalId + index + 1;
    const groupId = previous?.groupId ?? localId;
    return Object.assign(fromWireTransaction(record), {
      syncState: record.syncState ?? 'synced',
      localId,
      groupId,
      rearrangedAt: previous?.rearrangedAt ?? null,
    });
  });

  const groups = [
    ...changed
      .filter((record) => record.source === 'manual')
      .map((entry): StoredGroup => [entry]),
    ...(await findChangedGroups(
      database,
      changed.filter((record) => record.source !== 'manual')
    )),
  ];

  const written = groups.flat();
  const replaced = written
    .filter((member) => member.localId <= highestLocalId)
    .map((member) => previousById.get(member.id) ?? member);
  const replacedGroups = groupByKey(replaced, (member) => member.groupId);
  const replacedRowCount = [...replacedGroups.values()].filter(
    (members) => !isGroupDeleted(members)
  ).length;
  const rows = groups
    .filter((members) => !isGroupDeleted(members))
    .map(createStoredRow);
  for (const members of groups) {
    for (const member of members) {
      member.groupId = getGroupId(members);
    }
  }

  const { connection } = database;
  await rowCodec.deleteRecords(connection, 'groupId', [
    ...replacedGroups.keys(),
  ]);
  await transactionCodec.deleteRecords(
    connection,
    'localId',
    replaced.map((member) => member.localId)
  );
  // Inserting in key order keeps the tables' pages full.
  await transactionCodec.insertRecords(
    connection,
    written.sort((left, right) => left.localId - right.localId)
  );
  await rowCodec.insertRecords(
    connection,
    rows.sort((left, right) => left.groupId - right.groupId)
  );
  return { rowCountChange: rows.length - replacedRowCount, groups };
}
