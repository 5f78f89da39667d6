import {
  compileGlobalPattern,
  cutAtPattern,
  getCachedPattern,
  joinAlternatives,
} from '../patterns';

/** Stands where a payer would in a summary of the day or a reward. */
export const SUMMARY_OR_REWARD = joinAlternatives(
  '\\b\\d{1,5} (?:(?:new|upi|qr|successful) ){0,2}(?:customer|payment|transaction|txn|order)s?\\b(?! received)',
  '(?:your |all )?customers\\b',
  "(?:(?:to|yester)day's |daily )?(?:collections|sales|earnings)\\b(?! [a-z])",
  '(?:phonepe|google pay|paytm|amazon pay|bharatpe) (?:cashback|rewards?|refunds?)\\b'
);

/** Words with which an app says that a notification is about something other than a customer's payment. */
const OTHER_TOPIC = joinAlternatives(
  '\\b(?:refund|revers|settle|cash ?back|reward|scratch|request|mandate|autopay|remind|summary|report|fail|declin|unsuccessful|pending)',
  '\\b(?:loan|offer|bonus|voucher|coupon|gift|win|won|earn|bill|recharge|interest|total|today|yesterday|week|month|test|demo|sample|review|feedback|comment|message|chat|rental|subscription|fee|dispute)s?\\b',
  '\\b(?:not received|first payment|received (?:your|by)|up ?to)\\b|^pay ',
  SUMMARY_OR_REWARD,
  'अनुरोध|विफल|नहीं|रिफंड|कैशबैक|सेटलमेंट'
);

const PAYER_CLAUSE = compileGlobalPattern(
  ` from (?!${SUMMARY_OR_REWARD}).{0,120}?(?= (?:has|is|was|as|for) |\\n|$)`
);

const NOTE_START = /["“]| ['‘]|\b(?:note|message|remarks?)\b/i;

const TITLE_AMOUNT = '(?:₹|rs\\.?) ?[0-9,.]{1,16}';

/** A title that says money came in and leaves the amount to the text. */
export const MONEY_IN_TITLE = joinAlternatives(
  '(?:new )?(?:upi |qr )?(?:money|payment|amount|account) (?:received|credited)(?: successfully| on your qr| (?:in|to) (?:your )?(?:bank )?(?:account|a/c)| (?:via|on) (?:upi|phonepe|paytm|amazon pay|bharatpe)(?: for business| upi)?)?',
  "you(?:'ve| have)? (?:received|got) (?:money|paid|a (?:new )?payment)"
);

/** The titles that an app with chats writes itself. Any other title may be a person's name. */
const APP_TITLE = `^${joinAlternatives(
  MONEY_IN_TITLE,
  '(?:पैसे|भुगतान|पेमेंट) (?:प्राप्त(?: हु[आए])?|मिल[ेा]|मिळाले)',
  `(?:you(?:'ve| have)? )?received ${TITLE_AMOUNT}|${TITLE_AMOUNT} (?:received|credited)`,
  'payment|(?:phonepe|google pay|gpay|paytm|amazon|amazon pay)(?: upi)?'
)}[^a-z0-9:]{0,6}$`;

/** Any title that names no other subject before the payer's name. */
const NEUTRAL_TITLE = `^(?!(?:(?! from )[^]){0,200}?${OTHER_TOPIC})`;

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

export function hasOtherTopic(text: string): boolean {
  return getCachedPattern(OTHER_TOPIC).test(text);
}

/** Returns `text` without its "from NAME", which the payer controls. */
export function removePayer(text: string): string {
  return text.replace(PAYER_CLAUSE, '');
}

/** Returns `text` up to any label that introduces the payer's note. */
export function removeNote(text: string): string {
  return cutAtPattern(text, NOTE_START);
}
