import { joinAlternatives } from '../patterns';

/** Stands where a payer would in a summary of the day or a reward. */
export const SUMMARY_OR_REWARD = joinAlternatives(
  '\\b\\d{1,5} (?:new )?(?:customer|payment|transaction|order)s?\\b(?! received)',
  '(?:your |all )?customers\\b',
  '(?:phonepe|google pay|paytm|amazon pay|bharatpe) (?:cashback|rewards?|refunds?)\\b'
);

/** Words with which an app says that a notification is about something other than a customer's payment. */
export const OTHER_SUBJECT = joinAlternatives(
  '\\b(?:refund|revers|settle|cash ?back|reward|scratch|request|mandate|autopay|remind|summary|report|fail|declin|unsuccessful|pending)',
  '\\b(?:loan|offer|bonus|voucher|coupon|gift|win|won|earn|bill|recharge|interest|total|today|yesterday|week|month|test|demo)s?\\b',
  '\\b(?:not received|first payment|received (?:your|by)|up ?to)\\b|^pay ',
  SUMMARY_OR_REWARD,
  'अनुरोध|विफल|नहीं|रिफंड|कैशबैक|सेटलमेंट'
);

const TITLE_AMOUNT = '(?:₹|rs\\.?) ?[0-9,.]{1,16}';

/** The titles that an app with chats writes itself. Any other title may be a person's name. */
const APP_TITLE = `^${joinAlternatives(
  '(?:upi )?(?:money|payment|amount) (?:received|credited)(?: successfully)?',
  `received ${TITLE_AMOUNT}|${TITLE_AMOUNT} received`,
  'payment|phonepe|google pay|gpay|paytm|amazon|amazon pay(?: upi)?'
)}[^a-z0-9:]{0,6}$`;

/** Any title that names no other subject before the payer's name. */
const NEUTRAL_TITLE = `^(?!(?:(?! from )[^]){0,200}?${OTHER_SUBJECT})`;

/** Their notifications also carry chats and the owner's own purchases. */
export const CONSUMER_APPS = new Set([
  'com.phonepe.app',
  'com.google.android.apps.nbu.paisa.user',
  'net.one97.paytm',
  'in.amazon.mShop.android.shopping',
]);

/** Returns the pattern of the titles under which the text is the app's own. */
export function getTitlePattern(packageName: string): string {
  return CONSUMER_APPS.has(packageName) ? APP_TITLE : NEUTRAL_TITLE;
}
