import type {
  DoubtfulPayment,
  EventParser,
  SmsEvent,
} from '../../types/detection';
import type { Transaction } from '../../types/records';
import type { CoreServices } from '../coreServices';
import { createSighting } from '../detection/createSighting';
import { validateEvent } from '../detection/incomingEvent';
import {
  recordSightings,
  type RecordResult,
} from '../detection/recordSightings';
import { saveReviewItem } from '../review/saveReviewItem';
import {
  createSteps,
  RECORDS_PER_SAVE,
  sortByAmount,
} from '../store/bulkSteps';
import type { Database } from '../store/store';
import { createTimeSlicer } from '../store/timeSlicer';

async function parseMessages(
  { device, store, deviceId }: CoreServices,
  parseEvent: EventParser,
  messages: readonly SmsEvent[]
) {
  const slicer = createTimeSlicer(store);
  const sightings: Transaction[] = [];
  const doubtfulPayments: DoubtfulPayment[] = [];
  for (const event of messages.flatMap(
    (message) => validateEvent(message) ?? []
  )) {
    if (slicer.isSliceOver()) {
      await slicer.startNextSlice();
    }
    const result = parseEvent(event);
    if (result.kind === 'payment') {
      sightings.push(
        createSighting(event, result.payment, deviceId, device.clock.getTime())
      );
    } else if (result.kind === 'review') {
      doubtfulPayments.push(result.doubtfulPayment);
    }
  }
  return { sightings, doubtfulPayments };
}

/** Stores the payments of one inbox page, and its doubtful messages for Review. */
export async function importMessages(
  core: CoreServices,
  parseEvent: EventParser,
  messages: readonly SmsEvent[]
): Promise<RecordResult> {
  const { sightings, doubtfulPayments } = await parseMessages(
    core,
    parseEvent,
    messages
  );
  const result = { addedCount: 0, mergedCount: 0 };
  await core.store.writeSteps([
    ...doubtfulPayments.map(
      (doubtfulPayment) => (database: Database) =>
        saveReviewItem(database, doubtfulPayment)
    ),
    ...createSteps(
      sortByAmount(sightings),
      RECORDS_PER_SAVE,
      async (database, chunk) => {
        const { addedCount, mergedCount } = await recordSightings(
          database,
          chunk
        );
        result.addedCount += addedCount;
        result.mergedCount += mergedCount;
      }
    ),
  ]);
  return result;
}
