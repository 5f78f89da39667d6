import { compilePattern } from '../../patterns';
import { ACCOUNT, CURRENCY, YOUR } from '../../vocabulary';
import { ADDRESS_MARK, PAYER_MARK } from '../marks';

// "Kotak811 Bank a/c" and "SB-xx4410", but not "YOUR CHOICE STORES from a/c".
export const ACCOUNT_PHRASE = `(?:(?!(?:from|on|via|thru|is|has|for|by) )[a-z&.][a-z&.\\d]*[ -]){0,6}?(?:${ACCOUNT}|[x*.]+\\d|qr\\b)`;
export const TO_OWNER = `(?:in|into|to|on):? (?:you(?! (?!via |on |using |through |by |from |and (?:your|is|credited) )[a-z])\\b|${YOUR} (?:upi (?:id|number)|vpa|${ACCOUNT_PHRASE}))`;
const ADDRESS = `(?:(?:vpa|upi id):? )?${ADDRESS_MARK}`;

const OTHER_RECEIVER = compilePattern(
  '\\b(?:beneficiary|benef|payee|recipient|receiver|biller|their|for credit (?:of|to)(?! your))\\b',
  'लाभार्थी| के खाते|\\bke khate',
  // "ASHA has received", "ASHA received Rs.40" and "received by ASHA".
  ` has received(?<!(?:\\d|${ACCOUNT}|qr|${ADDRESS_MARK}) has received)`,
  `[a-z\\u0600-\\u0dff](?= received ${CURRENCY})(?<!\\b(?:you|u|we|ha(?:s|ve)|ve|just|successfully|payment|money|amount|amt|funds?|upi|credit|qr|a/c|account|bank))`,
  'received by:? (?!upi|qr|bhim|transfer|your?\\b)',
  // "Your payment of Rs.40".
  `\\b(?:received|for) ${YOUR} (?:payment|${CURRENCY})`,
  `${YOUR} (?:upi |funds? |money )?(?:payment|transfer|txn|transaction) (?:of|for|to)\\b`,
  // "Credited to ASHA", "to a/c XX9021 of ASHA" and "ASHA's account".
  `(?:credited|\\d|transfer|payment|\\n) ?to:? (?!you\\b|${YOUR}|\\d+(?![a-z\\d ]{2})|(?!(?:the )?merchant)${ACCOUNT_PHRASE}|${ADDRESS})`,
  `\\b(?:in|to) (?:the )?(?:[a-z]+ )?${ACCOUNT} (?:[x*\\d]+ )?of (?!${PAYER_MARK}|${CURRENCY}|yours|;?upi)`,
  `'s (?<!${PAYER_MARK}'s )${ACCOUNT}`
);
/** Signs that the receiver whom a message names is the owner. */
const OWNER_AS_RECEIVER = compilePattern(
  'dear merchant|merchant qr|qr alert|\\byours\\b|beneficiary:? your',
  'your (?:store|shop|qr|payment link)',
  `(?:credited|received) ${TO_OWNER}`
);
/** With no payer named, the address is a payee's and "we" are a biller. */
const ADDRESS_OR_SENDER_AS_RECEIVER = compilePattern(
  `\\bto:? ${ADDRESS}`,
  "\\bwe(?: have|'ve)? received"
);

/** True when the credit may have gone to someone whom the owner paid. */
export function mayCreditPayee(text: string, hasPayer: boolean): boolean {
  return hasPayer
    ? OTHER_RECEIVER.test(text) && !OWNER_AS_RECEIVER.test(text)
    : OTHER_RECEIVER.test(text) || ADDRESS_OR_SENDER_AS_RECEIVER.test(text);
}
