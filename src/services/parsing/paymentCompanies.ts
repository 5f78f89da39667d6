import { compilePattern } from './patterns';

// Not BHIM, which is also a person's name.
const BRAND =
  '(?:phonepe|google ?pay|gpay|paytm|amazon(?: pay)?|bharatpe|npci)';
// Prefixes, because banks cut names mid-word.
const PAYOUT_NAME = compilePattern(
  `^${BRAND}[ .-]?(?:pvt|priv|ltd|limit|india|payments? ser|cashback|reward|refund|loan|postpaid|later|settle|payout)`,
  '^(?:one ?97 ?comm|google ?india ?d|resilient ?innov|npci bhim|bhim ?cashback|goog-payments?@)'
);
const STARTS_WITH_BRAND = compilePattern(`^${BRAND}(?: |$)`);

/** Payment companies pay out the day's takings, loans and rewards under their own names. */
export function isPayoutName(payerName: string): boolean {
  return PAYOUT_NAME.test(payerName);
}

/** Any other name of an app may stand for a payout or for a customer who used the app. */
export function isPaymentAppName(payerName: string): boolean {
  return STARTS_WITH_BRAND.test(payerName);
}
