import { MINUTE_MS } from '../../utils/durations';
import {
  comparePayers,
  getClockOffset,
  getTimeDistance,
  IDENTITY_WINDOW_MS,
  LATE_WINDOW_MS,
  MatchScore,
  PAIRING_WINDOW_MS,
} from './matchRules';
import type { Sighting } from './sighting';

const CLOSE_WINDOW_MS = 2 * MINUTE_MS;

/** The score of a notification and an SMS, by their timing and then by their names. */
const SMS_SCORES = {
  close: { agree: MatchScore.closeNamedSms, unknown: MatchScore.closeSms },
  timely: { agree: MatchScore.timelyNamedSms, unknown: MatchScore.timelySms },
  offlineGap: {
    agree: MatchScore.lateNamedSms,
    unknown: MatchScore.offlineGapSms,
  },
  late: { agree: MatchScore.lateNamedSms, unknown: MatchScore.none },
} as const;

function isInRange(value: number, minimum: number, maximum: number): boolean {
  return value >= minimum && value <= maximum;
}

/** `clockOffset` is added to the times of `notification`. */
function getSmsTiming(
  notification: Sighting,
  sms: Sighting,
  clockOffset: number
): keyof typeof SMS_SCORES | null {
  const { occurredAt, offlineSince, deviceId } = notification;
  const receivedDelay = sms.occurredAt - occurredAt - clockOffset;
  let sentDelay = (sms.sentAt ?? sms.occurredAt) - occurredAt - clockOffset;
  if (deviceId === sms.deviceId) {
    // Both times are from one clock, and the operator's can run ahead of it.
    sentDelay = Math.min(sentDelay, receivedDelay);
  }
  const distance = Math.min(Math.abs(receivedDelay), Math.abs(sentDelay));
  if (distance <= PAIRING_WINDOW_MS) {
    return distance <= CLOSE_WINDOW_MS ? 'close' : 'timely';
  }
  if (
    offlineSince !== null &&
    (isInRange(receivedDelay, offlineSince - occurredAt, 0) ||
      isInRange(sentDelay, offlineSince - occurredAt, 0))
  ) {
    return 'offlineGap';
  }
  return isInRange(receivedDelay, 0, LATE_WINDOW_MS) ||
    isInRange(sentDelay, 0, LATE_WINDOW_MS)
    ? 'late'
    : null;
}

function scoreSmsAtOffset(
  notification: Sighting,
  sms: Sighting,
  clockOffset: number
): number {
  const timing = getSmsTiming(notification, sms, clockOffset);
  if (timing === null) {
    return MatchScore.none;
  }
  const agreement = comparePayers(notification, sms);
  return agreement === 'disagree'
    ? MatchScore.none
    : SMS_SCORES[timing][agreement];
}

export function scoreSmsPairing(notification: Sighting, sms: Sighting): number {
  if (getTimeDistance(notification, sms) > IDENTITY_WINDOW_MS) {
    return MatchScore.none;
  }
  const score = scoreSmsAtOffset(notification, sms, 0);
  // The phone's own time still counts, because the server's clock can be the wrong one.
  return notification.sentAt === null || notification.deviceId === sms.deviceId
    ? score
    : Math.max(
        score,
        scoreSmsAtOffset(notification, sms, getClockOffset(notification))
      );
}
