import type { NodePhone } from '../../dev/node/nodePhone';
import { listReviewItems } from '../../src/services/review/listReviewItems';
import type { ReviewItem } from '../../src/services/review/reviewTable';
import { reviewItems } from '../../src/services/store/schema';

export async function getOnlyItem(phone: NodePhone): Promise<ReviewItem> {
  const [item, ...otherItems] = await listReviewItems(phone.services);
  if (!item || otherItems.length > 0) {
    throw new Error('expected exactly one review item');
  }
  return item;
}

/** Returns everything in the review table, closed items included, as text. */
export async function dumpReviewTable({
  services,
}: NodePhone): Promise<string> {
  return JSON.stringify(
    await services.store.read(({ orm }) => orm.select().from(reviewItems))
  );
}
