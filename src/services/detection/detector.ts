import { Mutex } from 'async-mutex';
import type { EventParser, IncomingEvent } from '../../types/detection';
import type { QueuedEvent } from '../../types/device';
import type { Observable } from '../../types/observable';
import type { Transaction } from '../../types/records';
import { MINUTE_MS } from '../../utils/durations';
import { createObservable } from '../../utils/observable';
import type { Announcer } from '../alerts/announcer';
import type { CoreServices } from '../coreServices';
import { saveReviewItem } from '../review/saveReviewItem';
import { isDiskFullError } from '../store/storeErrors';
import { createSighting } from './createSighting';
import { decodeEvent, getEventTime } from './incomingEvent';
import { recordSightings } from './recordSightings';

/** Why events are still waiting in the queue after the last run, or null. */
export type DetectorFault = 'diskFull' | 'storeFailed' | null;

export interface Detector {
  fault: Observable<DetectorFault>;
  /**
   * Stores and announces every queued event, in order. An event leaves the queue only
   * after its commit. Resolves when the queue is processed; alerts may still be playing.
   */
  processQueue(): Promise<void>;
}

const QUEUE_PAGE_SIZE = 50;
/** A payment older than this is summarised, not announced. */
export const BACKLOG_AGE_MS = 2 * MINUTE_MS;

export function createDetector(
  { device, store, settings, deviceId }: CoreServices,
  parseEvent: EventParser,
  announcer: Announcer
): Detector {
  const fault = createObservable<DetectorFault>(null);
  const mutex = new Mutex();

  /** The tray still holds notifications from before "Delete all data". */
  function precedesDeletion(event: IncomingEvent): boolean {
    const dataDeletedAt = settings.getState().dataDeletedAt ?? 0;
    // A future value comes from a clock that has since been set back, and must not hide new payments.
    return (
      getEventTime(event) < dataDeletedAt &&
      dataDeletedAt <= device.clock.getTime()
    );
  }

  /** Returns the sighting when the event added a row. */
  async function storeEvent({
    payload,
  }: QueuedEvent): Promise<Transaction | null> {
    const event = decodeEvent(payload);
    if (!event || precedesDeletion(event)) {
      return null;
    }
    const result = parseEvent(event);
    if (result.kind === 'review') {
      await store.write(
        (database) => saveReviewItem(database, result.doubtfulPayment),
        { isUrgent: true }
      );
    }
    if (result.kind !== 'payment') {
      return null;
    }
    const sighting = createSighting(
      event,
      result.payment,
      deviceId,
      device.clock.getTime()
    );
    const { addedCount } = await store.write(
      (database) => recordSightings(database, [sighting]),
      { isUrgent: true }
    );
    return addedCount > 0 ? sighting : null;
  }

  async function drainQueue(): Promise<void> {
    const backlog: Transaction[] = [];
    let latestFault: DetectorFault = null;
    function recordFault(error: unknown): void {
      device.logError('detector.processQueue', error);
      latestFault = isDiskFullError(error) ? 'diskFull' : 'storeFailed';
    }

    async function processEvent(queuedEvent: QueuedEvent): Promise<void> {
      const payment = await storeEvent(queuedEvent);
      if (
        payment &&
        device.clock.getTime() - payment.occurredAt > BACKLOG_AGE_MS
      ) {
        backlog.push(payment);
      } else if (payment) {
        announcer.announcePayment(payment);
      }
      await device.eventQueue.removeEvent(queuedEvent.id);
    }

    async function processPages(): Promise<void> {
      let page: QueuedEvent[] = [];
      do {
        const afterId = page.at(-1)?.id ?? null;
        page = await device.eventQueue.readEvents(afterId, QUEUE_PAGE_SIZE);
        for (const queuedEvent of page) {
          // A failed event stays queued for the next run and does not block the ones behind it.
          await processEvent(queuedEvent).catch(recordFault);
        }
      } while (page.length === QUEUE_PAGE_SIZE);
    }

    await processPages().catch(recordFault);
    announcer.announceBacklog(backlog);
    fault.setState(latestFault);
  }

  return { fault, processQueue: () => mutex.runExclusive(drainQueue) };
}
