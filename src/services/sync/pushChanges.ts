import type {
  PushOutcome,
  PushReply,
  WireRecord,
} from '../../../protocol/messages';
import { yieldToEventLoop } from '../../utils/async';
import type { CoreServices } from '../coreServices';
import {
  createSteps,
  RECORDS_PER_SAVE,
  RECORDS_PER_STATEMENT,
} from '../store/bulkSteps';
import type { Database, Operation } from '../store/store';
import type { SessionApi } from './apiClient';
import { createBatchSizer } from './batchSizer';
import { clearDirtyQueue, openDirtyQueue, type PushBatch } from './dirtyQueue';
import { writeSyncCursor, type SyncCursor } from './syncCursor';
import {
  PARTIES_TABLE,
  TRANSACTIONS_TABLE,
  type SyncedTable,
} from './syncedTables';
import { markSynced } from './syncStates';

async function adoptServerVersions<Wire extends WireRecord>(
  database: Database,
  table: SyncedTable<Wire>,
  sentById: Map<string, Wire>,
  superseded: readonly Wire[]
): Promise<void> {
  const stored = await table.findRecords(
    database,
    superseded.map((record) => record.id)
  );
  // A record edited while its push was in flight stays dirty.
  const uneditedIds = new Set(
    stored
      .filter(
        (record) => record.updatedAt === sentById.get(record.id)?.updatedAt
      )
      .map((record) => record.id)
  );
  await table.saveServerVersions(
    database,
    superseded.filter((record) => uneditedIds.has(record.id)),
    stored
  );
}

function createOutcomeSteps<Wire extends WireRecord>(
  table: SyncedTable<Wire>,
  sent: readonly Wire[],
  { accepted, superseded, purged }: PushOutcome<Wire>,
  now: number
): Operation<unknown>[] {
  const sentById = new Map(sent.map((record) => [record.id, record]));
  return [
    // First and in one step, because it depends on which records the server lacked before this push.
    ...createSteps(purged, Infinity, (database, ids) =>
      table.removePurged(database, ids, now)
    ),
    ...createSteps(
      accepted.flatMap((id) => sentById.get(id) ?? []),
      RECORDS_PER_STATEMENT,
      (database, versions) => markSynced(database, table.name, versions)
    ),
    ...createSteps(superseded, RECORDS_PER_SAVE, (database, versions) =>
      adoptServerVersions(database, table, sentById, versions)
    ),
  ];
}

/** Offers every unsynced record to the server once. */
export async function pushChanges(
  core: CoreServices,
  api: SessionApi,
  initialCursor: SyncCursor
): Promise<void> {
  const { store, device } = core;
  const queue = openDirtyQueue(core);
  const sizer = createBatchSizer(device.clock);

  async function sendBatch(batch: PushBatch, { epoch, since }: SyncCursor) {
    const pendingReply = sizer.measureRequest(
      batch.transactions.length + batch.parties.length,
      api.pushChanges({ ...batch, epoch, since })
    );
    // A failure surfaces where the reply is awaited.
    pendingReply.catch(() => undefined);
    await yieldToEventLoop();
    return { batch, pendingReply };
  }

  async function storeReply(
    { parties, transactions }: PushBatch,
    reply: PushReply,
    cursor: SyncCursor
  ): Promise<void> {
    const now = device.clock.getTime();
    await store.writeSteps(
      [
        ...createOutcomeSteps(PARTIES_TABLE, parties, reply.parties, now),
        ...createOutcomeSteps(
          TRANSACTIONS_TABLE,
          transactions,
          reply.transactions,
          now
        ),
        (database) => writeSyncCursor(database, cursor),
      ],
      { origin: 'sync' }
    );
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

  // While one batch is in flight, the previous reply is stored and the next batch is read.
  let cursor = initialCursor;
  const firstBatch = await queue.takeBatch(sizer.getSize());
  let inFlight = firstBatch && (await sendBatch(firstBatch, cursor));
  while (inFlight) {
    const { batch, pendingReply } = inFlight;
    const nextBatch = await queue.takeBatch(sizer.getSize());
    const reply = await pendingReply;
    cursor = { ...cursor, since: reply.nextSince ?? cursor.since };
    inFlight = nextBatch && (await sendBatch(nextBatch, cursor));
    await storeReply(batch, reply, cursor);
  }
  await clearDirtyQueue(device.keyValueStorage);
}
