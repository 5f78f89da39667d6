import type { SmsEvent } from '../../src/types/detection';
import { HOUR_MS } from '../../src/utils/durations';
import { createBankSms } from './events';

/** Returns `count` distinct credit SMS, oldest first, the last an hour before `now`. */
export function createHourlyCredits(count: number, now: number): SmsEvent[] {
  return Array.from({ length: count }, (_value, index) =>
    createBankSms({
      rupees: index + 1,
      upiRef: String(700_800_000_000 + index),
      receivedAt: now - (count - index) * HOUR_MS,
    })
  );
}
