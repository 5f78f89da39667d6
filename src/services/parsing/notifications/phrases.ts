import type { ParserRule } from '../../../types/parserRule';
import { joinAlternatives } from '../patterns';
import { UPI_ADDRESS } from '../upiAddress';
import { CURRENCY, MONTH, NAME_ABBREVIATION } from '../vocabulary';
import { SUMMARY_OR_REWARD } from './titles';

/** A pattern with the numbers of its groups. Hermes compiles it as written: no named groups or `\p`. */
export type Sentence = Pick<
  ParserRule,
  | 'keywordPattern'
  | 'pattern'
  | 'amountGroup'
  | 'partyGroup'
  | 'refGroup'
  | 'appIdGroup'
>;

// Any token, so that a partly readable amount reaches Review and is not cut short.
// An ellipsis after it may stand for more digits.
const NUMBER = '([^\\sa-z.]\\S{0,23}?)(?!\\.\\.)(?:/-)?';
const RUPEES = ' (?:rupees?|rupaye|रुप(?:ये|ए)|টাকা|રૂપિયા|ரூபாய்|రూపాయలు|ರೂಪಾಯಿ)';
/** One group: the digits. */
export const AMOUNT = `(?:${CURRENCY}(?:\\.(?<!₹\\.))? ?|(?=[\\d,.]{1,24}${RUPEES}))${NUMBER}(?:${RUPEES})?`;

export const APP_NAME =
  '(?:(?:phonepe|google pay|gpay|paytm|bhim|amazon pay|bharatpe|cred|navi|mobikwik|super\\.?money|whatsapp(?: pay)?)(?: for business| business)?(?: upi| qr(?: code)?| app| soundbox)?|upi(?: qr| app)?|qr(?: code| scan)?)';
const ACCOUNT_NUMBER =
  '(?: (?:no\\.?|ending(?: in| with)?))? ?[(-]? ?(?:\\d{0,2}[x*•.]+ ?)?\\d{2,6}\\)?';
export const TO_OWNER = ` (?:in|to|into|on|at|via|using|through|by scanning) your (?:(?! your ).){0,48}?(?:account|a/c|balance|wallet|qr(?: code)?|bank(?: of [a-z]{1,12})?|store|shop|business|counter|upi id(?: ${UPI_ADDRESS})?)(?:${ACCOUNT_NUMBER})?`;
const TO_NAMED_ACCOUNT = `[ \\n](?:credited )?(?:in|to|into|on):? (?:${UPI_ADDRESS}|(?:(?!your )[a-z&]{1,16} ){0,3}(?:bank(?: of [a-z]{1,12})?|account|a/c)${ACCOUNT_NUMBER}|account(?= from))`;
const CHANNEL = ` (?:via|on|using|through) ${APP_NAME}| \\(${APP_NAME}\\)| (?:via|using) rupay credit card|\\nmode: ${APP_NAME}| at counter \\d{1,3}`;
const TIME = `,? (?:today )?(?:at |on |(?=\\d\\d[/-]\\d\\d[/-]))(?:${MONTH} )?\\d{1,4}(?:(?:[:/ -]|, )(?:\\d{1,4}|${MONTH})(?!\\d)){1,6}(?: ?[ap]m)?`;
const ADDRESS_IN_BRACKETS = ' ?\\([^\\s()]{0,80}[@\\d][a-z\\d.]{1,24}\\)';
export const AUXILIARY =
  '(?: and)?(?: has been| has| is| was)?(?: just| successfully)?';
export const DETAILS = `${joinAlternatives(
  TO_OWNER,
  TO_NAMED_ACCOUNT,
  CHANNEL,
  TIME,
  ADDRESS_IN_BRACKETS,
  `${AUXILIARY} (?<!not |not been |be )(?:received|credited|deposited|now(?= in your)|(?:paid|sent)(?: to you\\b|(?= to your)))`,
  ' (?:successfully|just now)'
)}{0,5}`;

/** One group: the payer, named after the amount. */
export const PAYER = `(?!${SUMMARY_OR_REWARD}|you\\b(?! and| &))(.{1,120}?)`;
/** A heading or greeting before the sentence. */
export const OPENING =
  '(?:(?:(?:upi )?(?:money|payment) received|congratulations|congrats|yay|woohoo|ka-?ching|(?:great|good) news|new payment|success)[.!:,] |(?:hi|hello|hey|dear) [^\\n,!]{1,40}[,!] )?';
/** One group: the payer, named first. Greedy, so that a name that imitates the sentence cannot supply the amount. */
export const LEADING_PAYER = `(?!(?:you|i|we) (?:have |just |paid |sent )|pay .{1,150} for ')${OPENING}([^\\n:]{1,120})(?<!@[a-z\\d.]{1,24}\\)| (?:has|just|successfully|not|never|he|she|they|who)|n't)(?:${ADDRESS_IN_BRACKETS})?`;

/** One group: the UPI reference. It can have its own line only in a sentence of several lines. */
export const REFERENCE =
  '(?:[.,]?(?: [·•|-])?(?: |(?<=\\n.{1,200})\\n)\\(?(?:with )?(?:upi |bank )?(?:ref(?:erence)?|rrn|utr|txn|transaction|upi)\\.?(?: no| number| id)?[ .:#-]{1,3}(\\d{12})\\)?)?';
const APP_ID =
  '(?:[.,]? (?:for |with )?(?:txn|transaction|order)(?: id)?[ :]{1,2}([a-z0-9]{8,64})(?!\\.\\.))?';
// Whatever follows the sentence is skipped unread: it can be the payer's note.
export const SENTENCE_END = joinAlternatives(
  '[.!]{0,3}(?:$|\\n)',
  '\\.? [·•|] ',
  '[.!,] (?:tap|click|check|view|deposited|credited|for further|total|today|upi|open|keep|available|updated|the|it|your|note|message|remarks?)\\b',
  ' received on \\d',
  // Android cut the text inside a detail.
  ' (?:via|using|in y|for t|at \\d|\\()[^\\n.·]{0,48}\\.{3}$',
  `[.!] (?!is |has |was )(?<!\\b${NAME_ABBREVIATION}\\. )`
);
/** Two groups: the UPI reference and the app's own id. */
export const ENDING = `${DETAILS}${REFERENCE}${APP_ID}${SENTENCE_END}`;

export function createAmountFirstSentence(
  pattern: string,
  keywordPattern = '\\d'
): Sentence {
  return {
    keywordPattern,
    pattern: pattern + ENDING,
    amountGroup: 1,
    partyGroup: 2,
    refGroup: 3,
    appIdGroup: 4,
  };
}

export function createPayerFirstSentence(
  pattern: string,
  keywordPattern?: string
): Sentence {
  return {
    ...createAmountFirstSentence(pattern, keywordPattern),
    partyGroup: 1,
    amountGroup: 2,
  };
}
