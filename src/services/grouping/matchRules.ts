import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/durations';
import { memoizeByString } from '../../utils/memoize';
import { createNameKey } from '../../utils/names';
import {
  compareNames,
  getComparableWords,
  hashInitials,
  type NameAgreement,
} from './nameAgreement';
import { getDetectedName, type Sighting } from './sighting';

/** No rule relates two sightings that are further apart than this. */
export const IDENTITY_WINDOW_MS = 7 * DAY_MS;
export const LATE_WINDOW_MS = 12 * HOUR_MS;
export const PAIRING_WINDOW_MS = 10 * MINUTE_MS;
const REPEAT_WINDOW_MS = 10 * SECOND_MS;

/** How well two sightings of one amount match. The highest score wins. */
export const MatchScore = {
  none: 0,
  offlineGapSms: 1,
  lateNamedSms: 2,
  timelySms: 3,
  closeSms: 4,
  timelyNamedSms: 5,
  closeNamedSms: 6,
  lateOtherPhone: 7,
  timelyOtherPhone: 8,
  repeat: 9,
  repost: 10,
} as const;

const getCachedNameKey = memoizeByString(createNameKey);
const getCachedWords = memoizeByString(getComparableWords);

export function getTimeDistance(left: Sighting, right: Sighting): number {
  return Math.abs(left.occurredAt - right.occurredAt);
}

export function getPayerKey(sighting: Sighting): string {
  return getCachedNameKey(getDetectedName(sighting));
}

export function hasSamePayer(left: Sighting, right: Sighting): boolean {
  return getPayerKey(left) === getPayerKey(right);
}

export function getPayerInitials(sighting: Sighting): number {
  return hashInitials(getCachedWords(getDetectedName(sighting)));
}

export function comparePayers(left: Sighting, right: Sighting): NameAgreement {
  return compareNames(
    getCachedWords(getDetectedName(left)),
    getCachedWords(getDetectedName(right))
  );
}

/** True when the payer is missing or is only a UPI address. */
export function isNameless(sighting: Sighting): boolean {
  return getCachedWords(getDetectedName(sighting)).length === 0;
}

/** True when both values are known and unequal. */
export function areConflicting<Value>(
  left: Value | null,
  right: Value | null
): boolean {
  return left !== null && right !== null && left !== right;
}

/** True when both carry one trusted `key` and `when`: Android posted one notification again. */
export function hasSameKeyAndWhen(left: Sighting, right: Sighting): boolean {
  return (
    !left.isKeyReused &&
    !right.isKeyReused &&
    left.notificationKey !== null &&
    left.notificationWhen !== null &&
    left.notificationKey === right.notificationKey &&
    left.notificationWhen === right.notificationWhen
  );
}

function scoreRepeatTiming(left: Sighting, right: Sighting): number {
  const distance = getTimeDistance(left, right);
  if (distance > LATE_WINDOW_MS) {
    return MatchScore.none;
  }
  if (hasSameKeyAndWhen(left, right)) {
    return MatchScore.repost;
  }
  const hasOtherKey = areConflicting(
    left.notificationKey,
    right.notificationKey
  );
  if (hasOtherKey && getDetectedName(left) === '') {
    return MatchScore.none;
  }
  if (distance <= REPEAT_WINDOW_MS) {
    return MatchScore.repeat;
  }
  if (
    hasOtherKey ||
    areConflicting(left.notificationWhen, right.notificationWhen)
  ) {
    return MatchScore.none;
  }
  const isSameMinute =
    Math.floor(left.occurredAt / MINUTE_MS) ===
    Math.floor(right.occurredAt / MINUTE_MS);
  return isSameMinute ? MatchScore.repeat : MatchScore.none;
}

/** Scores two notifications as repeats on one phone. */
export function scoreRepeat(left: Sighting, right: Sighting): number {
  const score = scoreRepeatTiming(left, right);
  // Names are compared last, because that costs the most.
  const isRepeat =
    score !== MatchScore.none &&
    left.deviceId === right.deviceId &&
    hasSamePayer(left, right);
  return isRepeat ? score : MatchScore.none;
}

/** Returns the network's time of a sighting minus the phone's. */
export function getClockOffset({ sentAt, occurredAt }: Sighting): number {
  return sentAt === null ? 0 : sentAt - occurredAt;
}

/** Scores two notifications from different phones. */
export function scoreOtherPhone(left: Sighting, right: Sighting): number {
  const delay = right.occurredAt - left.occurredAt;
  const distance = Math.min(
    Math.abs(delay),
    Math.abs(delay + getClockOffset(right) - getClockOffset(left))
  );
  if (
    distance > LATE_WINDOW_MS ||
    Math.abs(delay) > IDENTITY_WINDOW_MS ||
    left.upiApp !== right.upiApp ||
    !hasSamePayer(left, right)
  ) {
    return MatchScore.none;
  }
  return distance <= PAIRING_WINDOW_MS
    ? MatchScore.timelyOtherPhone
    : MatchScore.lateOtherPhone;
}

function getWindowStart(sighting: Sighting, windowMs: number): number {
  const { occurredAt, offlineSince } = sighting;
  const earliest =
    Math.min(occurredAt - windowMs, offlineSince ?? Infinity) +
    Math.min(getClockOffset(sighting), 0);
  return Math.max(earliest, occurredAt - IDENTITY_WINDOW_MS);
}

/** No earlier sighting scores against `sighting` unless its `getLatestTime` reaches this time. */
export function getEarliestMatchTime(sighting: Sighting): number {
  return getWindowStart(sighting, LATE_WINDOW_MS);
}

/** As `getEarliestMatchTime`, for a notification and an SMS whose names do not agree. */
export function getEarliestTimelyTime(sighting: Sighting): number {
  return getWindowStart(sighting, PAIRING_WINDOW_MS);
}

/** Returns the later of the two times at which `sighting` is matched. */
export function getLatestTime({ occurredAt, sentAt }: Sighting): number {
  return Math.min(
    Math.max(occurredAt, sentAt ?? occurredAt),
    occurredAt + IDENTITY_WINDOW_MS
  );
}
