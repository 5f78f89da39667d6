import type { PullQuery } from '../../../protocol/messages';
import { readMetadata, writeMetadata } from '../store/metadataTable';
import type { Database } from '../store/store';

/** The account that this store's records belong to, and how far its changes have been pulled. */
export interface SyncCursor extends PullQuery {
  userId: string;
  /** Present while a restore is incomplete, so that its progress resumes too. */
  restore?: RestoreProgress;
}

export interface RestoreProgress {
  restoredCount: number;
  totalCount: number;
}

const METADATA_KEY = 'syncCursor';

export async function readSyncCursor(
  database: Database
): Promise<SyncCursor | null> {
  return JSON.parse((await readMetadata(database, METADATA_KEY)) ?? 'null');
}

export function writeSyncCursor(
  database: Database,
  cursor: SyncCursor
): Promise<void> {
  return writeMetadata(database, METADATA_KEY, JSON.stringify(cursor));
}
