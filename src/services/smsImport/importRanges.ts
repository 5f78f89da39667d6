import type { ListenerStatus } from '../../types/device';
import type { TimeRange } from '../../types/records';
import type { Settings } from '../../types/settings';
import { DAY_MS, SECOND_MS } from '../../utils/durations';

const HISTORY_MS = 90 * DAY_MS;
// Android can hold an SMS back for hours and then file it under its original time.
const OVERLAP_MS = DAY_MS;
// An SMS reaches the inbox just before its broadcast. Importing it first would silence its alert.
const BROADCAST_DELAY_MS = 5 * SECOND_MS;
// Keeps `smsImportedUntil` recent: reading an SMS again after its deletion is purged would restore it.
const MAX_IMPORT_INTERVAL_MS = DAY_MS;

/** Returns the range of an import that the owner requests. */
export function getRequestedRange(
  { smsImportedUntil }: Settings,
  now: number
): TimeRange {
  const from =
    smsImportedUntil === null
      ? now - HISTORY_MS
      : Math.min(smsImportedUntil, now) - OVERLAP_MS;
  return { from, to: now + 1 };
}

/** Returns the time before which "Delete all data" forbids an automatic import. */
function getDeletionCutoff(
  { dataDeletedAt, smsImportedUntil }: Settings,
  now: number
): number {
  if (dataDeletedAt === null || dataDeletedAt <= now) {
    return dataDeletedAt ?? 0;
  }
  // The clock has been set back, so only messages after the last import are known to be new.
  return Math.min(smsImportedUntil ?? now, now);
}

/** Returns the range of an automatic import, or null when none is due. */
export function getAutomaticRange(
  settings: Settings,
  { isConnected, connectedAt }: ListenerStatus,
  now: number
): TimeRange | null {
  const { isOnboarded, smsImportedUntil } = settings;
  const { from, to } = getRequestedRange(settings, now);
  const isDue =
    !isConnected ||
    smsImportedUntil === null ||
    smsImportedUntil < (connectedAt ?? Infinity) ||
    smsImportedUntil < now - MAX_IMPORT_INTERVAL_MS ||
    // Written by a clock that has since been set back.
    smsImportedUntil > to;
  if (!isOnboarded || !isDue) {
    return null;
  }
  return {
    // A clock reset at boot can leave `smsImportedUntil` years in the past.
    from: Math.max(from, now - HISTORY_MS, getDeletionCutoff(settings, now)),
    to: now - BROADCAST_DELAY_MS,
  };
}
