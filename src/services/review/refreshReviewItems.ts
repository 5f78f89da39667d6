import { lt } from 'drizzle-orm';
import type { EventParser } from '../../types/detection';
import type { CoreServices } from '../coreServices';
import { isNotificationEvent } from '../detection/incomingEvent';
import { RULES_VERSION } from '../parsing/parserRules';
import { reviewItems } from '../store/schema';
import type { Database } from '../store/store';
import { saveClaims } from './claims';
import { findClaims } from './findClaims';
import { recordItem } from './reviewActions';
import {
  closeItems,
  getExpiryTime,
  selectOpenItems,
  updateItem,
  type ReviewItem,
} from './reviewTable';

/** False when the item's text was dropped: it may have contradicted the title. Google Pay's is never read. */
function canParseAgain({
  retainedEvent: event,
  upiApp,
  reason,
}: ReviewItem): boolean {
  const lacksText =
    isNotificationEvent(event) && event.text === '' && upiApp !== 'gpay';
  return reason !== 'chatStyle' && !lacksText;
}

async function parseItemAgain(
  database: Database,
  core: CoreServices,
  item: ReviewItem,
  parseEvent: EventParser
): Promise<void> {
  const result = parseEvent(item.retainedEvent);
  if (result.kind === 'payment') {
    await recordItem(database, core, item, result.payment);
  } else if (result.kind === 'review') {
    await updateItem(database, {
      ...item,
      ...result.doubtfulPayment,
      rulesVersion: RULES_VERSION,
    });
  } else {
    await closeItems(database, [item.id]);
  }
}

/**
 * Deletes expired items, erases the cleared ones, and parses again those that older
 * rules could not read. Runs whenever the app comes to the foreground.
 */
export function refreshReviewItems(
  core: CoreServices,
  parseEvent: EventParser
): Promise<void> {
  const now = core.device.clock.getTime();
  return core.store.write(async (database) => {
    await database.orm
      .delete(reviewItems)
      .where(lt(reviewItems.occurredAt, getExpiryTime(now)));
    const openItems = await selectOpenItems(database, now);
    await saveClaims(
      database,
      await findClaims(database, openItems, core.deviceId)
    );
    for (const item of await selectOpenItems(database, now)) {
      if (item.rulesVersion < RULES_VERSION && canParseAgain(item)) {
        await parseItemAgain(database, core, item, parseEvent);
      }
    }
  });
}
