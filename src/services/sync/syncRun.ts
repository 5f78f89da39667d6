import type { CoreServices } from '../coreServices';
import type { Store } from '../store/store';
import { ApiError, type SessionApi } from './apiClient';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { stampUnsentSightings } from './serverTime';
import {
  readSyncCursor,
  writeSyncCursor,
  type RestoreProgress,
  type SyncCursor,
} from './syncCursor';
import { hasRecords, markAllDirty } from './syncStates';
import { alignTombstones, requeueExpiredTombstones } from './tombstones';

/** Why this phone's records may not go up without the owner's consent. */
export type UploadQuestion = 'cloudWiped' | 'otherAccount';

export interface SyncRunOptions {
  api: SessionApi;
  userId: string;
  signInEpoch: number;
  reportProgress(progress: RestoreProgress | null): void;
}

/**
 * Forgets what the server was known to hold. The next pull marks the records that it
 * has as synced again; the push offers the rest, and drops those that it has purged.
 */
export async function restartSync(
  store: Store,
  cursor: Pick<SyncCursor, 'userId' | 'epoch'>
): Promise<SyncCursor> {
  const restartedCursor = {
    userId: cursor.userId,
    epoch: cursor.epoch,
    since: 0,
  };
  await markAllDirty(store);
  await store.write((database) => writeSyncCursor(database, restartedCursor), {
    origin: 'sync',
  });
  return restartedCursor;
}

/** Pulls, then pushes. Returns the question that stopped it, or null when the phone is in sync. */
export async function runSync(
  core: CoreServices,
  { api, userId, signInEpoch, reportProgress }: SyncRunOptions
): Promise<UploadQuestion | null> {
  const { store, device } = core;

  async function exchangeChanges(cursor: SyncCursor): Promise<null> {
    const pulledCursor = await pullChanges(core, api, cursor, reportProgress);
    await stampUnsentSightings(core, api.getClockOffset());
    await store.write(
      async (database) => {
        await alignTombstones(database);
        await requeueExpiredTombstones(database, device.clock.getTime());
      },
      { origin: 'sync' }
    );
    await pushChanges(core, api, pulledCursor);
    return null;
  }

  const askUnlessEmpty = async (question: UploadQuestion) =>
    (await store.read(hasRecords))
      ? question
      : exchangeChanges({ userId, since: 0 });

  const cursor = (await store.read(readSyncCursor)) ?? {
    userId,
    epoch: signInEpoch,
    since: 0,
  };
  if (cursor.userId !== userId) {
    return askUnlessEmpty('otherAccount');
  }
  try {
    return await exchangeChanges(cursor);
  } catch (error) {
    if (
      !(error instanceof ApiError) ||
      !['stale_epoch', 'resync_required'].includes(error.failure)
    ) {
      throw error;
    }
    if (error.reply?.cause === 'wipe') {
      return askUnlessEmpty('cloudWiped');
    }
    return exchangeChanges(
      await restartSync(store, {
        userId,
        epoch: error.reply?.epoch ?? cursor.epoch,
      })
    );
  }
}
