import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/durations';
import { memoizeByString } from '../../utils/memoize';
import { createNameKey } from '../../utils/names';
import {
  compareNames,
  getComparableWords,
  type NameAgreement,
} from './nameAgreement';
import { getDetectedName, type Sighting } from './sighting';

/** No rule relates two sightings that are further apart than this. */
export const IDENTITY_WINDOW_MS = 7 * DAY_MS;
export const LATE_WINDOW_MS = 12 * HOUR_MS;
const PAIRING_WINDOW_MS = 10 * MINUTE_MS;
const CLOSE_WINDOW_MS = 2 * MINUTE_MS;
const REPEAT_WINDOW_MS = 10 * SECOND_MS;

/** How well two sightings of one amount match. The highest score wins. */
export const MatchScore = {
  none: 0,
  lateOtherPhone: 1,
  offlineGapSms: 2,
  lateNamedSms: 3,
  timelySms: 4,
  closeSms: 5,
  timelyNamedSms: 6,
  closeNamedSms: 7,
  timelyOtherPhone: 8,
  repeat: 9,
  repost: 10,
} as const;

const getCachedNameKey = memoizeByString(createNameKey);
const getCachedWords = memoizeByString(getComparableWords);

function getTimeDistance(left: Sighting, right: Sighting): number {
  return Math.abs(left.occurredAt - right.occurredAt);
}

export function hasSamePayer(left: Sighting, right: Sighting): boolean {
  return (
    getCachedNameKey(getDetectedName(left)) ===
    getCachedNameKey(getDetectedName(right))
  );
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

/** Scores two notifications from different phones. */
export function scoreOtherPhone(left: Sighting, right: Sighting): number {
  const distance = getTimeDistance(left, right);
  if (
    distance > LATE_WINDOW_MS ||
    left.upiApp !== right.upiApp ||
    !hasSamePayer(left, right)
  ) {
    return MatchScore.none;
  }
  return distance <= PAIRING_WINDOW_MS
    ? MatchScore.timelyOtherPhone
    : MatchScore.lateOtherPhone;
}

/** The operator's clock can run ahead, so a later `sentAt` is ignored. */
function getSentTime(sighting: Sighting): number {
  return Math.min(sighting.sentAt ?? Infinity, sighting.occurredAt);
}

export function scoreSmsPairing(notification: Sighting, sms: Sighting): number {
  if (getTimeDistance(notification, sms) > IDENTITY_WINDOW_MS) {
    return MatchScore.none;
  }
  const agreement = comparePayers(notification, sms);
  if (agreement === 'disagree') {
    return MatchScore.none;
  }
  const isNamed = agreement === 'agree';
  const { occurredAt: postedAt, offlineSince } = notification;
  const sentAt = getSentTime(sms);
  const distance = Math.min(
    Math.abs(sms.occurredAt - postedAt),
    Math.abs(sentAt - postedAt)
  );
  if (distance <= CLOSE_WINDOW_MS) {
    return isNamed ? MatchScore.closeNamedSms : MatchScore.closeSms;
  }
  if (distance <= PAIRING_WINDOW_MS) {
    return isNamed ? MatchScore.timelyNamedSms : MatchScore.timelySms;
  }
  const isInOfflineGap =
    offlineSince !== null &&
    [sms.occurredAt, sentAt].some(
      (time) => time >= offlineSince && time <= postedAt
    );
  if (isInOfflineGap) {
    return isNamed ? MatchScore.lateNamedSms : MatchScore.offlineGapSms;
  }
  const delay = sms.occurredAt - postedAt;
  return isNamed && delay > 0 && delay <= LATE_WINDOW_MS
    ? MatchScore.lateNamedSms
    : MatchScore.none;
}

/** Returns the earliest `occurredAt` of a sighting that can score against `sighting`. */
export function getEarliestMatchTime(sighting: Sighting): number {
  const earliest = Math.min(
    sighting.occurredAt - LATE_WINDOW_MS,
    sighting.offlineSince ?? Infinity,
    getSentTime(sighting) - PAIRING_WINDOW_MS
  );
  return Math.max(earliest, sighting.occurredAt - IDENTITY_WINDOW_MS);
}
