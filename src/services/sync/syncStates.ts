import type { WireRecord } from '../../../protocol/messages';
import { yieldToEventLoop } from '../../utils/async';
import type { Database, Store } from '../store/store';
import { findHighestLocalId } from '../store/transactionTable';
import type { SyncedTable } from './syncedTables';

const RECORDS_PER_UPDATE = 2000;

/** Marks records as synced, except those edited since `versions`, which stay dirty. */
export async function markSynced(
  { connection }: Database,
  tableName: SyncedTable<WireRecord>['name'],
  versions: readonly WireRecord[]
): Promise<void> {
  if (versions.length > 0) {
    await connection.runStatement(
      `UPDATE ${tableName} SET syncState = iif(updatedAt = version.value ->> 1, 'synced', 'dirty')
       FROM jsonb_each(?) AS version WHERE ${tableName}.id = version.value ->> 0`,
      [JSON.stringify(versions.map(({ id, updatedAt }) => [id, updatedAt]))]
    );
  }
}

/** Commits in steps, so that a live payment never waits for the whole table. */
export async function markAllDirty(store: Store): Promise<void> {
  const update = "SET syncState = 'dirty' WHERE syncState = 'synced'";
  const highestLocalId = await store.read(findHighestLocalId);
  for (
    let firstId = 0;
    firstId <= highestLocalId;
    firstId += RECORDS_PER_UPDATE
  ) {
    await store.write(
      ({ connection }) =>
        connection.runStatement(
          `UPDATE transactions ${update} AND localId >= ? AND localId < ?`,
          [firstId, firstId + RECORDS_PER_UPDATE]
        ),
      { origin: 'sync' }
    );
    await yieldToEventLoop();
  }
  await store.write(
    ({ connection }) => connection.runStatement(`UPDATE parties ${update}`),
    { origin: 'sync' }
  );
}

export async function countUnsyncedRecords(store: Store): Promise<number> {
  const [row] = await store.read(({ connection }) =>
    connection.queryRows(`SELECT (SELECT count(*) FROM transactions WHERE syncState <> 'synced')
      + (SELECT count(*) FROM parties WHERE syncState <> 'synced')`)
  );
  return Number(row?.[0]);
}

export async function hasRecords({ connection }: Database): Promise<boolean> {
  const rows = await connection.queryRows(
    'SELECT 1 FROM transactions UNION ALL SELECT 1 FROM parties LIMIT 1'
  );
  return rows.length > 0;
}
