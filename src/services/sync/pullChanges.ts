import { compareVersions } from '../../../protocol/conflicts';
import type { PullReply, WireRecord } from '../../../protocol/messages';
import type { CoreServices } from '../coreServices';
import {
  createSteps,
  RECORDS_PER_SAVE,
  sortByAmount,
} from '../store/bulkSteps';
import type { Database, Operation } from '../store/store';
import type { SessionApi } from './apiClient';
import { createBatchSizer } from './batchSizer';
import {
  writeSyncCursor,
  type RestoreProgress,
  type SyncCursor,
} from './syncCursor';
import {
  PARTIES_TABLE,
  TRANSACTIONS_TABLE,
  type SyncedTable,
} from './syncedTables';
import { markSynced } from './syncStates';

async function mergeRecords<Wire extends WireRecord>(
  database: Database,
  table: SyncedTable<Wire>,
  pulled: readonly Wire[]
): Promise<void> {
  const stored = await table.findRecords(
    database,
    pulled.map((record) => record.id)
  );
  const storedById = new Map(stored.map((record) => [record.id, record]));
  const identical: Wire[] = [];
  const winning: Wire[] = [];
  for (const record of pulled) {
    const local = storedById.get(record.id);
    const order = local ? compareVersions<Wire>(record, local) : 1;
    if (order === 0) {
      identical.push(record);
    } else if (order > 0 || local?.syncState === 'synced') {
      winning.push(record);
    }
  }
  await markSynced(database, table.name, identical);
  await table.saveServerVersions(database, winning, stored);
}

function createMergeSteps<Wire extends WireRecord>(
  table: SyncedTable<Wire>,
  pulled: readonly Wire[]
): Operation<unknown>[] {
  return createSteps(pulled, RECORDS_PER_SAVE, (database, chunk) =>
    mergeRecords(database, table, chunk)
  );
}

function advanceCursor(
  { userId, restore }: SyncCursor,
  page: PullReply
): SyncCursor {
  const restoredCount =
    (restore?.restoredCount ?? 0) +
    page.transactions.length +
    page.parties.length;
  const totalCount =
    page.remainingCount === undefined
      ? restore?.totalCount
      : restoredCount + page.remainingCount;
  return {
    userId,
    since: page.nextSince,
    epoch: page.epoch,
    purgedThrough: page.purgedThrough,
    restore:
      page.hasMore && totalCount !== undefined
        ? { restoredCount, totalCount }
        : undefined,
  };
}

/** Pulls to the end and returns the new cursor. It is saved after each page, and merging a page twice is harmless. */
export async function pullChanges(
  { store, device }: CoreServices,
  api: SessionApi,
  initialCursor: SyncCursor,
  reportProgress: (progress: RestoreProgress | null) => void
): Promise<SyncCursor> {
  const sizer = createBatchSizer(device.clock);
  function requestPage({ since, epoch, purgedThrough }: SyncCursor) {
    const limit = sizer.getSize();
    return sizer.measureRequest(
      limit,
      api.pullChanges({ since, epoch, purgedThrough, limit })
    );
  }

  let cursor = initialCursor;
  let pendingPage: Promise<PullReply> | null = requestPage(cursor);
  while (pendingPage) {
    const page: PullReply = await pendingPage;
    const nextCursor = advanceCursor(cursor, page);
    // The next page downloads while this one is stored. Its failure surfaces at the next await.
    pendingPage = page.hasMore ? requestPage(nextCursor) : null;
    pendingPage?.catch(() => undefined);
    reportProgress(nextCursor.restore ?? null);
    await store.writeSteps(
      [
        ...createMergeSteps(PARTIES_TABLE, page.parties),
        ...createMergeSteps(
          TRANSACTIONS_TABLE,
          sortByAmount(page.transactions)
        ),
        (database) => writeSyncCursor(database, nextCursor),
      ],
      { origin: 'sync' }
    );
    cursor = nextCursor;
  }
  return cursor;
}
