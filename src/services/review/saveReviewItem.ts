import { and, between } from 'drizzle-orm';
import type { DoubtfulPayment } from '../../types/detection';
import {
  getEventTime,
  isNotificationEvent,
  REDELIVERY_WINDOW_MS,
} from '../detection/incomingEvent';
import { IDENTITY_WINDOW_MS } from '../grouping/matchRules';
import { RULES_VERSION } from '../parsing/parserRules';
import { reviewItems } from '../store/schema';
import type { Database } from '../store/store';
import { hasIdPrefix } from './reviewTable';

const HASH_BASE = 65_599;
// A prime small enough for every intermediate product to stay an exact integer.
const HASH_MODULUS = 68_719_476_731;

/** Hashes the message, because the id outlives the item's contents. */
function createFingerprint({
  retainedEvent: event,
  ...facts
}: DoubtfulPayment): string {
  const content = JSON.stringify(
    isNotificationEvent(event)
      ? [
          event.packageName,
          event.key,
          event.title,
          event.text,
          facts.partyName,
          facts.amountPaise,
        ]
      : event.body
  );
  let hash = 0;
  for (let index = 0; index < content.length; index += 1) {
    hash = (hash * HASH_BASE + content.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash.toString(36);
}

/** Stores an item unless its event was seen before. Call it inside `Store.write`. */
export async function saveReviewItem(
  { orm }: Database,
  doubtfulPayment: DoubtfulPayment
): Promise<void> {
  const { retainedEvent: event, upiRef, appTransactionId } = doubtfulPayment;
  const occurredAt = getEventTime(event);
  const fingerprint = createFingerprint(doubtfulPayment);
  const windowMs =
    (upiRef ?? appTransactionId) ? IDENTITY_WINDOW_MS : REDELIVERY_WINDOW_MS;
  const [earlierDelivery] = await orm
    .select({ id: reviewItems.id })
    .from(reviewItems)
    .where(
      and(
        hasIdPrefix(fingerprint),
        between(
          reviewItems.occurredAt,
          occurredAt - windowMs,
          occurredAt + windowMs
        )
      )
    )
    .limit(1);
  if (earlierDelivery) {
    return;
  }
  // The sender's own time is the same in every delivery, however late.
  const senderTime = isNotificationEvent(event) ? event.when : event.sentAt;
  const id = `${fingerprint}:${senderTime ?? occurredAt}`;
  await orm
    .insert(reviewItems)
    .values({ id, occurredAt, rulesVersion: RULES_VERSION, doubtfulPayment })
    .onConflictDoNothing();
}
