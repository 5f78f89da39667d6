import { lt } from 'drizzle-orm';
import type { EventParser } from '../../types/detection';
import { DAY_MS } from '../../utils/durations';
import type { CoreServices } from '../coreServices';
import { reviewItems } from '../store/schema';

const RETENTION_MS = 30 * DAY_MS;

/** Runs whenever the app comes to the foreground. */
export async function refreshReviewItems(
  { store, device }: CoreServices,
  _parseEvent: EventParser
): Promise<void> {
  const expiryTime = device.clock.getTime() - RETENTION_MS;
  await store.write(({ orm }) =>
    orm.delete(reviewItems).where(lt(reviewItems.occurredAt, expiryTime))
  );
}
