import { MAX_NAME_LENGTH } from '../../../../protocol/records';
import { compilePattern } from '../patterns';
import { cleanPayerName } from '../paymentFacts';
import {
  ACCOUNT,
  BALANCE_LABEL,
  CURRENCY,
  REFERENCE_FILLER,
  REFERENCE_LABEL,
  YOUR,
} from './vocabulary';

export interface PayerSpan {
  name: string;
  startIndex: number;
  endIndex: number;
}

const LEAD_IN =
  /\b(?:from|frm|(by)|linked (?:to|with)|(?:sender|payer|remitter)(?: name)?)[\s:-]{1,3}(?:(?:vpa|upi[ -]?id|upi user|upi handle)[\s:-]{1,3})?/gi;
const NOT_A_PAYER = compilePattern(
  `^(?:the )?(?:${YOUR}|${ACCOUNT}(?![a-z]{2})|mob(?:ile)?\\b)`,
  `^(?:[a-z]+ ){0,3}bank ${ACCOUNT}`
);
// "By" also introduces the amount and the channel.
const AMOUNT_START = compilePattern(
  `^${CURRENCY}[\\s.:]{0,3}(?:\\d|rs\\b)`,
  '^\\d[\\d,.]*\\s'
);
const CHANNEL = compilePattern(
  '^(?:upi|bhim|imps|neft|rtgs|n?ach|ecs|transfer|trf|clearing|clg|che?q(?:ue)?|cash|atm|bank|you|u|sms|reversal|refund|interest|cashback|way)(?:$|[^a-z ]| (?:\\d|(?:of|from|for|by|no|ref|rrn|txn|upi|cr|credit|transfer|transaction|payment|deposit|mode)\\b))'
);
const OWN_ACCOUNT_BEFORE = compilePattern(
  `(?:${YOUR}|\\bto) (?:[a-z]+ ){0,3}${ACCOUNT}[ .]*(?:no[ .]*)?[x*\\d]* $`
);
const OWN_ACCOUNT_LENGTH = 48;

const LEADING_ADDRESS = /^[\w.*-]+@[a-z0-9]+(?:\.ifsc\.npci)?/i;
// Each ending needs its object, so that "HOLD ON TAILORS" and "UPI TRADERS" stay whole.
const NAME_END = compilePattern(
  '[;,()|\\n]|\\s-|--|(?<!\\b[msdwc])/',
  '(?<!\\b(?:[a-z]|mr|mrs|ms|dr|md|sk|smt|shri|sri|mohd|pvt|m/s))\\.(?: |$)',
  ' (?:on|at|dt|dated)[ .:]{1,2}(?:date[ :]{1,2})?(?:[a-z]{3,9} )?\\d',
  ' \\d{1,4}[-/:][a-z\\d]{2}',
  ' (?:via|thru|through|using|vide|by|with) ',
  ` (?:in|to|into) (?:${YOUR}|(?:[a-z]+ ){0,3}${ACCOUNT})`,
  `[ .-](?:(?:${REFERENCE_LABEL}|imps|neft|rtgs)[ .]{0,2}){1,3}${REFERENCE_FILLER}[a-z]{0,6}\\d{6}`,
  `[ .]${BALANCE_LABEL}[ .:-]{0,3}(?:is|in|rs|₹|\\d)`,
  '[ .](?:not (?:you|u)\\b|if not\\b|never share|do not\\b|call \\d|info:)',
  '-(?:[a-z& ]{0,24}bank[a-z ]{0,16}|[a-z]{3,4})\\.?$'
);
// Case-sensitive: in lower case these words are the bank's, in a name they are capitalised.
const SENTENCE_CONTINUES =
  / (?:for|towards|against|as|is|has|was|will|could|and (?:credited|debited))\b|(?<=[A-Z][a-z]{0,20}) (?:failed|declined|reversed|refunded|credited|received)\b/;
const NAME_BEFORE_ADDRESS =
  /^(?:([^@]* [^@ -]+|[A-Z]{2,})-(?!\d{1,2}@)|([^@]*) )[^@ ]+@/;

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

/** Prefers the name where the bank prints `NAME-address@bank`. */
export function extractPayerName(payerText: string): string {
  const match = payerText.includes('@') && NAME_BEFORE_ADDRESS.exec(payerText);
  return cleanPayerName(match ? (match[1] ?? match[2] ?? '') : payerText);
}

function readPayerAfter(leadIn: RegExpExecArray): PayerSpan | null {
  const { input: text, index } = leadIn;
  const startIndex = index + leadIn[0].length;
  const candidate = text.slice(startIndex, startIndex + MAX_NAME_LENGTH);
  const isAfterBy = leadIn[1] !== undefined;
  const isAddress = LEADING_ADDRESS.test(candidate);
  const isOtherPhrase = isAddress
    ? leadIn[0].startsWith('linked') &&
      OWN_ACCOUNT_BEFORE.test(
        text.slice(Math.max(index - OWN_ACCOUNT_LENGTH, 0), index)
      )
    : (isAfterBy && AMOUNT_START.test(candidate)) ||
      NOT_A_PAYER.test(candidate);
  if (isOtherPhrase) {
    return null;
  }
  const payerText = candidate.slice(0, measurePayer(candidate));
  const name = extractPayerName(payerText);
  return name === '' || (isAfterBy && !isAddress && CHANNEL.test(payerText))
    ? null
    : { name, startIndex, endIndex: startIndex + payerText.length };
}

/** Finds the payer that "from", "by" or a similar lead-in introduces. */
export function findPayer(text: string): PayerSpan | null {
  LEAD_IN.lastIndex = 0;
  for (let leadIn = LEAD_IN.exec(text); leadIn; leadIn = LEAD_IN.exec(text)) {
    const payer = readPayerAfter(leadIn);
    if (payer) {
      return payer;
    }
  }
  return null;
}
