import type { PushOutcome, WireRecord } from '../../../protocol/messages';
import type { CoreServices } from '../coreServices';
import type { Database } from '../store/store';
import type { SessionApi } from './apiClient';
import { openDirtyQueue } from './dirtyQueue';
import { writeSyncCursor, type SyncCursor } from './syncCursor';
import {
  PARTIES_TABLE,
  TRANSACTIONS_TABLE,
  type SyncedTable,
} from './syncedTables';
import { markSynced } from './syncStates';

async function applyOutcome<Wire extends WireRecord>(
  database: Database,
  table: SyncedTable<Wire>,
  sent: readonly Wire[],
  { accepted, superseded, purged }: PushOutcome<Wire>,
  now: number
): Promise<void> {
  const sentById = new Map(sent.map((record) => [record.id, record]));
  await markSynced(
    database,
    table.name,
    accepted.flatMap((id) => sentById.get(id) ?? [])
  );

  if (superseded.length > 0) {
    // A record edited while its push was in flight stays dirty.
    const stored = await table.findRecords(
      database,
      superseded.map((record) => record.id)
    );
    const uneditedIds = new Set(
      stored
        .filter(
          (record) => record.updatedAt === sentById.get(record.id)?.updatedAt
        )
        .map((record) => record.id)
    );
    await table.saveServerVersions(
      database,
      superseded.filter((record) => uneditedIds.has(record.id))
    );
  }
  if (purged.length > 0) {
    await table.removePurged(database, purged, now);
  }
}

/** Offers every unsynced record to the server once. */
export async function pushChanges(
  core: CoreServices,
  api: SessionApi,
  initialCursor: SyncCursor
): Promise<void> {
  const { store, device } = core;
  const queue = openDirtyQueue(core);
  let cursor = initialCursor;
  for (
    let batch = await queue.takeBatch();
    batch;
    batch = await queue.takeBatch()
  ) {
    const { transactions, parties } = batch;
    const reply = await api.pushChanges({
      transactions,
      parties,
      epoch: cursor.epoch,
      since: cursor.since,
    });
    const nextCursor = { ...cursor, since: reply.nextSince ?? cursor.since };
    await store.write(
      async (database) => {
        const now = device.clock.getTime();
        await applyOutcome(
          database,
          PARTIES_TABLE,
          parties,
          reply.parties,
          now
        );
        await applyOutcome(
          database,
          TRANSACTIONS_TABLE,
          transactions,
          reply.transactions,
          now
        );
        await writeSyncCursor(database, nextCursor);
      },
      { origin: 'sync' }
    );
    cursor = nextCursor;
    for (const { id, reason } of [
      ...reply.parties.refused,
      ...reply.transactions.refused,
    ]) {
      device.logError(
        'sync.pushChanges',
        `The server refused id=${id}: ${reason}`
      );
    }
  }
}
