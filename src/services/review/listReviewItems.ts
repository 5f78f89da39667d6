import type { CoreServices } from '../coreServices';
import type { Database } from '../store/store';
import { findClaims } from './findClaims';
import {
  countOpenItems,
  selectOpenItems,
  type ReviewItem,
} from './reviewTable';

// Home reads after every commit, so the work is bounded. `refreshReviewItems` clears older items.
const MAX_ITEMS_MATCHED_PER_READ = 100;

/** Matches on every read, so an item clears however its payment arrives: live, imported or synced. */
async function findClearedIds(
  database: Database,
  { device, deviceId }: CoreServices
): Promise<Set<string>> {
  const newestItems = await selectOpenItems(
    database,
    device.clock.getTime(),
    MAX_ITEMS_MATCHED_PER_READ
  );
  const claims = await findClaims(database, newestItems, deviceId);
  return new Set(claims.map((claim) => claim.item.id));
}

export async function selectWaitingItems(
  database: Database,
  core: CoreServices
): Promise<ReviewItem[]> {
  const clearedIds = await findClearedIds(database, core);
  const items = await selectOpenItems(database, core.device.clock.getTime());
  return items.filter((item) => !clearedIds.has(item.id));
}

/** Returns the items that wait for the owner, newest first. */
export function listReviewItems(core: CoreServices): Promise<ReviewItem[]> {
  return core.store.read((database) => selectWaitingItems(database, core));
}

export function countReviewItems(core: CoreServices): Promise<number> {
  return core.store.read(async (database) => {
    const openCount = await countOpenItems(
      database,
      core.device.clock.getTime()
    );
    return openCount === 0
      ? 0
      : openCount - (await findClearedIds(database, core)).size;
  });
}
