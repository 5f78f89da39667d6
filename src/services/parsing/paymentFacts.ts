import type {
  DoubtfulPayment,
  IncomingEvent,
  ParseResult,
  ReviewReason,
} from '../../types/detection';
import { MAX_PAYMENT_PAISE } from '../../utils/money';
import { isPaymentAppName, isPayoutName } from './paymentCompanies';

/** What a message says. `amountPaise` is null when the amount is missing or partly readable. */
export type PaymentFacts = Omit<DoubtfulPayment, 'reason' | 'retainedEvent'>;

export const IGNORED: ParseResult = { kind: 'ignored' };

// Stricter than `parseAmountInput`: a machine wrote this, so any oddity is a misreading.
const PRINTED_AMOUNT =
  /^(?=.)(?:\d{0,12}|\d{1,3}(?:,\d{2,3}){0,3},\d{3})(?:\.\d{1,2})?$/;
const NOT_A_NAME = /^(?:[\dx*•+ .-]*|an? (?:customer|user))$/i;
const IN_BRACKETS = /^\(([^()]*)\)$/;
const NAME_ENDINGS = ' .,:-';

/** Returns null unless all of `text` is a well-formed amount. */
export function parsePrintedAmount(text: string): number | null {
  return PRINTED_AMOUNT.test(text)
    ? Math.round(Number(text.replace(/,/g, '')) * 100)
    : null;
}

/** Drops trailing punctuation. A phone or account number, masked or not, and "a customer" are no names. */
export function cleanPayerName(text: string): string {
  let end = text.length;
  while (end > 0 && NAME_ENDINGS.includes(text.charAt(end - 1))) {
    end -= 1;
  }
  const name = text.slice(0, end).trim().replace(IN_BRACKETS, '$1');
  return NOT_A_NAME.test(name) ? '' : name;
}

/** Returns a payment when a customer paid an amount in range and `doubt` is null, otherwise an item for Review. */
export function createParseResult(
  facts: PaymentFacts,
  doubt: ReviewReason | null,
  retainedEvent: IncomingEvent
): ParseResult {
  const { amountPaise, partyName } = facts;
  const requestReview = (reason: ReviewReason): ParseResult => ({
    kind: 'review',
    doubtfulPayment: { ...facts, reason, retainedEvent },
  });
  if (amountPaise === 0 || isPayoutName(partyName)) {
    return IGNORED;
  }
  if (doubt !== null || amountPaise === null || isPaymentAppName(partyName)) {
    return requestReview(doubt ?? 'unreadable');
  }
  return amountPaise > MAX_PAYMENT_PAISE
    ? requestReview('overLimit')
    : { kind: 'payment', payment: { ...facts, amountPaise } };
}
