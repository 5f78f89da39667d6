import { Mutex } from 'async-mutex';
import type {
  EventParser,
  IncomingEvent,
  ParsedPayment,
} from '../../types/detection';
import type { QueuedEvent } from '../../types/device';
import type { Observable } from '../../types/observable';
import type { Transaction } from '../../types/records';
import { MINUTE_MS } from '../../utils/durations';
import { createObservable } from '../../utils/observable';
import type { AlertJournal } from '../alerts/alertJournal';
import type { Announcer } from '../alerts/announcer';
import type { CoreServices } from '../coreServices';
import { saveReviewItem } from '../review/saveReviewItem';
import { isDiskFullError } from '../store/storeErrors';
import { createSighting } from './createSighting';
import { decodeEvent, getEventTime } from './incomingEvent';
import { recordSightings } from './recordSightings';
import { findUnheardPayment } from './unheardPayment';
import { visitQueuedEvents } from './visitQueuedEvents';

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

interface DetectorServices extends CoreServices {
  parseEvent: EventParser;
  announcer: Announcer;
  journal: AlertJournal;
}

/** What one pass over the queue reports at its end. */
interface QueueRun {
  backlog: Transaction[];
  lastUnsaved: { eventId: string; error: unknown } | null;
  fault: DetectorFault;
}

/** A payment older than this is summarised, not announced. */
export const BACKLOG_AGE_MS = 2 * MINUTE_MS;

export function createDetector({
  device,
  store,
  settings,
  deviceId,
  parseEvent,
  announcer,
  journal,
}: DetectorServices): Detector {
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

  function announcePayment(payment: Transaction, run: QueueRun): void {
    if (device.clock.getTime() - payment.occurredAt > BACKLOG_AGE_MS) {
      run.backlog.push(payment);
    } else {
      announcer.announcePayment(payment, () => journal.markSpoken([payment]));
    }
  }

  /** Returns the payment to announce, if the event added a row. */
  function storePayment(
    event: IncomingEvent,
    payment: ParsedPayment
  ): Promise<Transaction | null> {
    const now = device.clock.getTime();
    const sighting = createSighting(event, payment, deviceId, now);
    return journal.commitPayment(async (database) => {
      const { addedCount, groups } = await recordSightings(database, [
        sighting,
      ]);
      return addedCount > 0 ? findUnheardPayment(sighting, groups) : null;
    });
  }

  async function processEvent(
    { id, payload }: QueuedEvent,
    run: QueueRun
  ): Promise<void> {
    const event = decodeEvent(payload);
    if (!event || precedesDeletion(event)) {
      return;
    }
    const result = parseEvent(event);
    if (result.kind === 'review') {
      await store.write(
        (database) => saveReviewItem(database, result.doubtfulPayment),
        { isUrgent: true }
      );
    } else if (result.kind === 'payment') {
      const payment = await storePayment(event, result.payment).catch(
        (error) => {
          run.lastUnsaved = { eventId: id, error };
          throw error;
        }
      );
      if (payment) {
        announcePayment(payment, run);
      }
    }
  }

  async function drainQueue(): Promise<void> {
    const run: QueueRun = { backlog: [], lastUnsaved: null, fault: null };
    function recordFault(error: unknown): void {
      device.logError('detector.processQueue', error);
      run.fault = isDiskFullError(error) ? 'diskFull' : 'storeFailed';
    }

    for (const payment of journal.takeRecoveredPayments()) {
      announcePayment(payment, run);
    }
    await visitQueuedEvents(device.eventQueue, (queuedEvent) =>
      // A failed event stays queued for the next run and does not block the ones behind it.
      processEvent(queuedEvent, run)
        .then(() => device.eventQueue.removeEvent(queuedEvent.id))
        .catch(recordFault)
    ).catch(recordFault);

    const { backlog, lastUnsaved } = run;
    announcer.announceBacklog(backlog, () => journal.markSpoken(backlog));
    if (lastUnsaved) {
      announcer.announceFailure(lastUnsaved.eventId, lastUnsaved.error);
    }
    fault.setState(run.fault);
  }

  return { fault, processQueue: () => mutex.runExclusive(drainQueue) };
}
