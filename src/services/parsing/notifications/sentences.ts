import type { ParserRule } from '../../../types/parserRule';
import { joinAlternatives } from '../patterns';
import { CURRENCY, NAME_ABBREVIATION } from '../vocabulary';
import { SUMMARY_OR_REWARD } from './titles';

/** A pattern with the numbers of its groups. Hermes compiles it as written: no named groups or `\p`. */
export type Sentence = Pick<
  ParserRule,
  'pattern' | 'amountGroup' | 'partyGroup' | 'refGroup' | 'appIdGroup'
>;

// Any token, so that a partly readable amount reaches Review and is not cut short.
// An ellipsis after it may stand for more digits.
const NUMBER = '([^\\sa-z.]\\S{0,23}?)(?!\\.\\.)(?:/-)?';
const AMOUNT = `${CURRENCY}\\.? ?${NUMBER}`;
const APP_NAME =
  '(?:(?:phonepe|google pay|gpay|paytm|bhim|amazon pay|bharatpe)(?: for business| business)?(?: upi| qr)?|upi|qr(?: code)?)';
const OWN_ACCOUNT =
  ' (?:in|to|into|on) your [^\\n]{0,48}?(?:account|a/c|balance|wallet|qr|bank)(?: ?[(-]? ?(?:\\d{0,2}[x*]+)?\\d{2,6}\\)?)?';
const CHANNEL = ` (?:via|on|using|through) ${APP_NAME}`;
const TIME =
  ' (?:at |on |(?=\\d\\d[/-]\\d\\d[/-]))\\d{1,4}(?:(?:[:/ -]|, )(?:\\d{1,4}|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6})(?!\\d)){1,6}(?: ?[ap]m)?';
const ADDRESS_IN_BRACKETS = ' ?\\([^\\s()]{0,80}[@\\d][a-z\\d.]{1,24}\\)';
const DETAILS = `${joinAlternatives(OWN_ACCOUNT, CHANNEL, TIME, ADDRESS_IN_BRACKETS, ' successfully')}{0,3}`;
const PAYER = `(?!${SUMMARY_OR_REWARD})([^\\n]{1,120}?)`;
// Greedy, so that a name that imitates the sentence cannot supply the amount.
const LEADING_PAYER = `(?!(?:you|i|we) (?:have |paid |sent )|pay .{1,150} for ')(?:(?:money|payment) received[.!] )?([^\\n:]{1,120})(?<!@[a-z\\d.]{1,24}\\)| (?:has|not|never|he|she|they|who)|n't)(?:${ADDRESS_IN_BRACKETS})?`;
const REFERENCE =
  '(?:[.,]? \\(?(?:upi |bank )?(?:ref(?:erence)?|rrn|utr|txn|transaction|upi)\\.?(?: no| number| id)?[ .:#-]{1,3}(\\d{12})\\)?)?';
const APP_ID =
  '(?:[.,]? (?:for |with )?(?:txn|transaction|order)(?: id)?[ :]{1,2}([a-z0-9]{8,64})(?!\\.\\.))?';

// Whatever follows the sentence is skipped unread: it can be the payer's note.
const SENTENCE_END = joinAlternatives(
  '[.!]{0,3}(?:$|\\n)',
  '\\.? [·•|] ',
  '[.!,] (?:tap|click|check|view|deposited|credited|for further|total|upi|open|the|your|note|message)\\b',
  ' received on \\d',
  // Android cut the text inside a detail.
  ' (?:via|using|in y|for t|at \\d|\\()[^\\n.·]{0,48}\\.{3}$',
  `[.!] (?<!\\b${NAME_ABBREVIATION}\\. )`
);
const ENDING = `${DETAILS}${REFERENCE}${APP_ID}${SENTENCE_END}`;
const FROM_PAYER = `${DETAILS}(?: from ${PAYER})?${ENDING}`;
const RECEIVED =
  "(?:you(?:'ve| have)? |money |payment )?(?:just |successfully )?received:?";
const PAYMENT_OF = '(?:(?:a )?(?:upi )?payment of )?';

function createAmountFirstSentence(pattern: string): Sentence {
  return { pattern, amountGroup: 1, partyGroup: 2, refGroup: 3, appIdGroup: 4 };
}

function createPayerFirstSentence(
  pattern: string,
  refGroup: number | null
): Sentence {
  return { pattern, partyGroup: 1, amountGroup: 2, refGroup, appIdGroup: null };
}

/** `You've received Rs 20 from Asha Rao via PhonePe for txn T2701…` */
export const RECEIVED_AMOUNT = createAmountFirstSentence(
  `^${RECEIVED} ${PAYMENT_OF}${AMOUNT}${FROM_PAYER}`
);

/** `₹20 received from Asha Rao at 3:05 PM` */
export const AMOUNT_RECEIVED = createAmountFirstSentence(
  `^${PAYMENT_OF}${AMOUNT} (?:payment |has been |is |was )?received${FROM_PAYER}`
);

/** `Payment of ₹20 from Asha Rao received` */
export const AMOUNT_FROM_PAYER = createAmountFirstSentence(
  `^${PAYMENT_OF}${AMOUNT} from ${PAYER} (?:has been |is |was )?(?<!not |not been |be )received${ENDING}`
);

/** The title `₹20 received` over the text `from Asha Rao` */
export const RECEIVED_ACROSS_FIELDS = createAmountFirstSentence(
  `^(?:received |(?=[^\\n]{1,32} received\\n))${AMOUNT}(?: received)?\\n(?:${RECEIVED} )?from ${PAYER}${ENDING}`
);

/** `₹20 credited to your bank account from Asha Rao`. Without a payer it is a settlement. */
export const AMOUNT_CREDITED = createAmountFirstSentence(
  `^${AMOUNT} (?:has been |is |was )?credited${DETAILS} (?:from|by) ${PAYER}${ENDING}`
);

/** `Received 20.00 Rupees From ASHA RAO.` */
export const RECEIVED_RUPEES = createAmountFirstSentence(
  `^${RECEIVED} ${NUMBER} rupees?${FROM_PAYER}`
);

/** `₹20 Asha Rao से प्राप्त हुआ` */
export const AMOUNT_RECEIVED_HINDI: Sentence = {
  pattern: `^${AMOUNT} ${PAYER} से (?:प्राप्त (?:हुआ|हुए)|मिले)[।.]?(?:$|\\n)`,
  amountGroup: 1,
  partyGroup: 2,
  refGroup: null,
  appIdGroup: null,
};

/** `ASHA RAO has sent ₹20 to your bank account UCO Bank-4410` */
export const SENT_TO_ACCOUNT = createPayerFirstSentence(
  `^${LEADING_PAYER}(?: has)? sent ${AMOUNT} to your (?:bank|account|a/c)(?:(?! but | (?:is|was|has|will) )[^\\n]){0,80}?${REFERENCE}${SENTENCE_END}`,
  3
);

/** `ASHA RAO paid you ₹20.00` */
export const PAID_YOU = createPayerFirstSentence(
  `^${LEADING_PAYER}(?: has)? (?:paid|sent) you ${AMOUNT}(?:${CHANNEL})?${REFERENCE}[.!]?$`,
  3
);

/** `ASHA RAO ने आपको ₹20.00 भेजे हैं` */
export const PAID_YOU_HINDI = createPayerFirstSentence(
  `^${LEADING_PAYER} ने आपको ${AMOUNT} (?:भेजे|दिए|का (?:पेमेंट|भुगतान) किया)(?: हैं| है)?[।.]?$`,
  null
);

/** `Asha sent ₹20 to you.` */
export const SENT_TO_YOU = createPayerFirstSentence(
  `^${LEADING_PAYER}:?(?: has)? sent ${AMOUNT} to you\\.?$`,
  null
);

/** The title `Asha Rao: Asha Rao` over the text `sent ₹20 to you.` */
export const SENT_TO_YOU_IN_CHAT = createPayerFirstSentence(
  `^([^\\n:]{0,120})(?::[^\\n]{0,120})?\\n(?:\\1:? )?(?:has )?sent ${AMOUNT} to you\\.?$`,
  null
);
