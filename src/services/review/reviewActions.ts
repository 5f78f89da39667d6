import { MAX_RECORD_PAISE } from '../../../protocol/records';
import type { ParsedPayment } from '../../types/detection';
import type { CoreServices } from '../coreServices';
import { createSighting } from '../detection/createSighting';
import { recordSightings } from '../detection/recordSightings';
import type { Database } from '../store/store';
import { saveClaims } from './claims';
import { selectWaitingItems } from './listReviewItems';
import { closeItems, updateItem, type ReviewItem } from './reviewTable';

/** Replaces `item` with a sighting of `payment`, without an announcement. Returns true if that added a row. */
export async function recordItem(
  database: Database,
  { device, deviceId }: CoreServices,
  item: ReviewItem,
  payment: ParsedPayment
): Promise<boolean> {
  const sighting = createSighting(
    item.retainedEvent,
    payment,
    deviceId,
    device.clock.getTime()
  );
  const { addedCount } = await recordSightings(database, [sighting]);
  await saveClaims(database, [{ item, sighting }]);
  return addedCount > 0;
}

/** Records the item as a payment. Returns false if the payment already had a row. */
export async function addReviewItem(
  core: CoreServices,
  itemId: string,
  details: Pick<ParsedPayment, 'amountPaise' | 'partyName'>
): Promise<boolean> {
  const { amountPaise } = details;
  if (
    !Number.isInteger(amountPaise) ||
    amountPaise < 1 ||
    amountPaise > MAX_RECORD_PAISE
  ) {
    throw new RangeError(
      `amountPaise must be an integer from 1 to ${MAX_RECORD_PAISE}, got ${amountPaise}`
    );
  }
  return core.store.write(async (database) => {
    const items = await selectWaitingItems(database, core);
    const item = items.find(({ id }) => id === itemId);
    return (
      item !== undefined &&
      recordItem(database, core, item, { ...item, ...details })
    );
  });
}

export function dismissReviewItems(
  { store }: CoreServices,
  itemIds: readonly string[]
): Promise<void> {
  return store.write((database) => closeItems(database, itemIds));
}

/** Undoes a dismissal. */
export function restoreReviewItem(
  { store }: CoreServices,
  item: ReviewItem
): Promise<void> {
  return store.write((database) => updateItem(database, item));
}
