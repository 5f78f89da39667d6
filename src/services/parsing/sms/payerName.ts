import { compilePattern } from '../patterns';
import { cleanPayerName } from '../paymentFacts';
import {
  ACCOUNT,
  BALANCE_LABEL,
  NAME_ABBREVIATION,
  REFERENCE_FILLER,
  REFERENCE_LABEL,
  YOUR,
} from '../vocabulary';

const LEADING_ADDRESS =
  /^[\w.*-]+@[a-z0-9]*(?:\.ifsc\.npci)?(?: ?\((?!upi\)|[a-z ]*bank)([a-z][a-z .'&]+)\))?/i;
// Each ending needs its object, so that "HOLD ON TAILORS" and "SRI UPI TRADERS" stay whole.
const NAME_END = compilePattern(
  '\\((?![a-z .&]{1,30}\\))|\\)(?<!\\([a-z .&]{1,30}\\))',
  '\\([a-z .&]{0,30}(?:bank|upi|imps|neft|refund|revers)',
  '[;,|"\\n]|\\s-|--|/(?<!\\b[msdwc]/(?=[so]\\b))',
  `\\.(?<!\\b${NAME_ABBREVIATION}\\.)(?: |$)`,
  ' (?:on|at|dt|dated|value)[ .:]{1,2}(?:date[ :]{1,2})?(?:[a-z]{3,9} )?\\d',
  ' \\d{1,4}[-/:][a-z\\d]{2}',
  ' (?:via|thru|through|using|vide|having) ',
  ` (?:by|with) (?:${REFERENCE_LABEL}|imps|neft|rtgs)\\b`,
  ` (?:in|to|into) (?:${YOUR}|(?:[a-z\\d]+ ){0,3}${ACCOUNT})`,
  ' a/c\\b',
  `[ .-](?:(?:imps|neft|rtgs)[ -])?(?:${REFERENCE_LABEL}[ .]{0,2}){1,3}${REFERENCE_FILLER}[a-z]{0,6}[\\d*]{6}`,
  `[ .]${BALANCE_LABEL}[ .:-]{0,3}(?:is|inr|in (?:your )?a/c|rs|₹|\\d)`,
  '[ .](?:not (?:you|u)\\b|if not\\b|never share|do not\\b|call \\d|info ?[:-]|thank you)',
  '\\. (?:your|for|if|please|team|the|this|to|upi|amount) ',
  '-(?:[a-z& ]{0,24}bank[a-z ]{0,16}|sbi|pnb|bob|c?boi|iob|kvb|tmb|cub|ippb|jpbl)\\.?$'
);
// Case-sensitive: in lower case these words are the bank's, in a name they are capitalised.
const SENTENCE_CONTINUES =
  / (?:for (?:UPI|order|refund|reversal|failed)|(?:of|for) (?:Rs|INR)|towards|against|debited|(?:as|is|has|was|will|could)(?= )|and (?:credited|debited)|(?<=[A-Z][a-z]{0,20} )(?:for|failed|declined|reversed|refunded|credited|received))\b/;
const NAME_BEFORE_ADDRESS =
  /^(?:([^@]* [^@ \d.-]+(?:-[A-Z][A-Za-z]+)?\.?|[A-Z][A-Za-z.]+)-(?!\d{1,2}@)|([^@]*) )[^@ ]+@/;
// Some SMS gateways print the `@` of an address as `_`, `!` or `¡`.
const DAMAGED_ADDRESS = /([a-z\d])[_!¡]([a-z]{2,12})$/;

export function startsWithAddress(text: string): boolean {
  return LEADING_ADDRESS.test(text);
}

/** Returns the length of the name or UPI address that `text` starts with. */
export function measurePayer(text: string): number {
  const address = LEADING_ADDRESS.exec(text);
  if (address) {
    return address[0].length;
  }
  const nameEnd = text.search(NAME_END);
  const name = nameEnd < 0 ? text : text.slice(0, nameEnd);
  const sentenceIndex = name.search(SENTENCE_CONTINUES);
  return sentenceIndex < 0 ? name.length : sentenceIndex;
}

/** Prefers the name where the bank prints `NAME-address@bank` or `address@bank (NAME)`. */
export function extractPayerName(payerText: string): string {
  const payer = cleanPayerName(payerText).replace(DAMAGED_ADDRESS, '$1@$2');
  if (!payer.includes('@')) {
    return payer;
  }
  const match = NAME_BEFORE_ADDRESS.exec(payer) ?? LEADING_ADDRESS.exec(payer);
  return cleanPayerName(match?.[1] ?? match?.[2] ?? payer);
}
