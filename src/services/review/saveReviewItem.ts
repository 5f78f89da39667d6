import type { DoubtfulPayment } from '../../types/detection';
import { getEventTime } from '../detection/incomingEvent';
import { RULES_VERSION } from '../parsing/parserRules';
import { reviewItems } from '../store/schema';
import type { Database } from '../store/store';

export async function saveReviewItem(
  { orm }: Database,
  doubtfulPayment: DoubtfulPayment
): Promise<void> {
  const occurredAt = getEventTime(doubtfulPayment.retainedEvent);
  const id = `${doubtfulPayment.upiApp}:${occurredAt}`;
  await orm
    .insert(reviewItems)
    .values({ id, occurredAt, rulesVersion: RULES_VERSION, doubtfulPayment })
    .onConflictDoNothing();
}
