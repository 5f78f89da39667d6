import { Mutex } from 'async-mutex';
import type { EventParser } from '../../types/detection';
import type { SmsCursor } from '../../types/device';
import type { Observable } from '../../types/observable';
import type { TimeRange } from '../../types/records';
import { yieldToEventLoop } from '../../utils/async';
import { createObservable } from '../../utils/observable';
import type { CoreServices } from '../coreServices';
import type { Detector } from '../detection/detector';
import type { RecordResult } from '../detection/recordSightings';
import { importMessages } from './importMessages';
import { getAutomaticRange, getRequestedRange } from './importRanges';

export interface ImportProgress extends RecordResult {
  status: 'idle' | 'running' | 'finished' | 'interrupted';
  scannedCount: number;
  totalCount: number;
}

export interface SmsImporter {
  progress: Observable<ImportProgress>;
  /** The owner's request. A failure is reported through `progress`, and the next run resumes. */
  importInbox(): Promise<void>;
  /** Imports, when SMS is allowed, after a gap in listening or a day without an import. */
  importAfterGap(): Promise<void>;
  resetProgress(): void;
  /** Runs `operation` while no import is running. */
  runBetweenImports<Result>(operation: () => Promise<Result>): Promise<Result>;
}

const PAGE_SIZE = 1000;
const INITIAL_PROGRESS: ImportProgress = {
  status: 'idle',
  scannedCount: 0,
  totalCount: 0,
  addedCount: 0,
  mergedCount: 0,
};

export function createSmsImporter(
  core: CoreServices,
  parseEvent: EventParser,
  detector: Detector
): SmsImporter {
  const { device, settings } = core;
  const progress = createObservable(INITIAL_PROGRESS);
  const mutex = new Mutex();
  const updateProgress = (changes: Partial<ImportProgress>) =>
    progress.setState({ ...progress.getState(), ...changes });

  const resetProgress = () => progress.setState(INITIAL_PROGRESS);

  async function importRange(range: TimeRange): Promise<void> {
    // The added and merged counts carry over a resume, and over an automatic run beside the owner's.
    updateProgress({ status: 'running', scannedCount: 0, totalCount: 0 });
    try {
      // Queued live events go first, so that they are announced.
      await detector.processQueue();
      updateProgress({
        totalCount: await device.smsInbox.countMessages(range),
      });
      let cursor: SmsCursor | null = null;
      do {
        const page = await device.smsInbox.readPage(range, cursor, PAGE_SIZE);
        const result = await importMessages(core, parseEvent, page.messages);
        cursor = page.nextCursor;
        await settings.updateSettings({
          smsImportedUntil: cursor?.receivedAt ?? range.to,
        });
        const { scannedCount, addedCount, mergedCount } = progress.getState();
        updateProgress({
          scannedCount: scannedCount + page.scannedCount,
          addedCount: addedCount + result.addedCount,
          mergedCount: mergedCount + result.mergedCount,
        });
        await yieldToEventLoop();
      } while (cursor !== null);
      updateProgress({ status: 'finished' });
    } catch (error) {
      device.logError('smsImporter.importRange', error);
      updateProgress({ status: 'interrupted' });
    }
  }

  async function importInbox(): Promise<void> {
    if (settings.getState().dataDeletedAt !== null) {
      // Only the owner's own request reads the history again after "Delete all data".
      await settings.updateSettings({
        dataDeletedAt: null,
        smsImportedUntil: null,
      });
    }
    await importRange(
      getRequestedRange(settings.getState(), device.clock.getTime())
    );
  }

  async function importAfterGap(): Promise<void> {
    const listenerStatus = await device.listener.getStatus();
    const range = getAutomaticRange(
      settings.getState(),
      listenerStatus,
      device.clock.getTime()
    );
    if (
      range &&
      (await device.permissions.checkPermission('sms')) === 'granted'
    ) {
      await importRange(range);
    }
  }

  return {
    progress,
    importInbox() {
      if (progress.getState().status === 'finished') {
        resetProgress();
      }
      return mutex.runExclusive(importInbox);
    },
    resetProgress,
    importAfterGap: () => mutex.runExclusive(importAfterGap),
    runBetweenImports: (operation) => mutex.runExclusive(operation),
  };
}
