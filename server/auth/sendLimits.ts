import ipaddr from 'ipaddr.js';
import { ApiError } from '../apiError';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../durations';
import type { AuthStore } from '../store';
import { hashSecret } from './hashSecret';

export const DEFAULT_CODES_PER_ADDRESS_PER_HOUR = 30;

const CONTACT_LIMITS = [
  { maxCount: 5, windowMs: 15 * MINUTE_MS },
  { maxCount: 15, windowMs: DAY_MS },
];

interface SendAttempt {
  contact: string;
  clientAddress: string;
  codesPerAddressPerHour: number;
  now: number;
}

/** One IPv6 subscriber holds a whole /64, so its addresses share a limit. */
function getNetworkKey(clientAddress: string): string {
  if (!ipaddr.isValid(clientAddress)) {
    return 'unknown';
  }
  return ipaddr.process(clientAddress).toByteArray().slice(0, 8).join('.');
}

/** Counts one send, and throws `rate_limited` past a limit. */
export async function enforceSendLimits(
  store: AuthStore,
  { contact, clientAddress, codesPerAddressPerHour, now }: SendAttempt
): Promise<void> {
  // The address comes first, so that a blocked client cannot spend a contact's quota.
  const limits = [
    {
      subject: getNetworkKey(clientAddress),
      maxCount: codesPerAddressPerHour,
      windowMs: HOUR_MS,
    },
    ...CONTACT_LIMITS.map((limit) => ({ ...limit, subject: contact })),
  ];
  for (const { subject, maxCount, windowMs } of limits) {
    const key = hashSecret(`${windowMs}:${subject}`);
    const { count, expiresAt } = await store.incrementCounter(
      key,
      now,
      windowMs
    );
    if (count > maxCount) {
      const retrySeconds = Math.ceil((expiresAt - now) / SECOND_MS);
      throw new ApiError(
        'rate_limited',
        `Too many codes requested. Retry in ${retrySeconds} s.`,
        {
          headers: { 'retry-after': String(retrySeconds) },
        }
      );
    }
  }
}
