import type { CoreServices } from '../coreServices';
import type { Database } from '../store/store';
import { findClaims } from './findClaims';
import { selectOpenItems, type ReviewItem } from './reviewTable';

/** Matches on every read, so an item clears however its payment arrives: live, imported or synced. */
export async function selectWaitingItems(
  database: Database,
  { device, deviceId }: CoreServices
): Promise<ReviewItem[]> {
  const items = await selectOpenItems(database, device.clock.getTime());
  const claims = await findClaims(database, items, deviceId);
  const clearedItems = new Set(claims.map((claim) => claim.item));
  return items.filter((item) => !clearedItems.has(item));
}

/** Returns the items that wait for the owner, newest first. */
export async function listReviewItems(
  core: CoreServices
): Promise<ReviewItem[]> {
  const items = await core.store.read((database) =>
    selectWaitingItems(database, core)
  );
  return items.reverse();
}
