import { compilePattern, cutAtPattern, joinAlternatives } from '../../patterns';
import {
  ACCOUNT,
  BALANCE_LABEL,
  CURRENCY,
  MONTH,
  NAME_ABBREVIATION,
  REFERENCE_LABEL,
  REFERENCE_PREFIX,
  YOUR,
} from '../../vocabulary';
import { ADVICE_START } from '../../words/adviceWords';
import { BRAND_WORDS } from '../../words/alertWords';
import {
  isBankName,
  isBankPhrase,
  isProseWord,
  listUnknownWords,
} from '../../words/classifyWords';
import { DENIAL } from '../../words/otherWords';

const PUNCTUATION = [
  '[:;,|"\\n[\\]<>~*·•।?]|!(?![a-z])|\\s[-–—:]|--',
  // `(HUF)` is part of a name, and `(HDFC Bank)` is not.
  '\\((?![a-z .&]{1,30}\\))|\\)(?<!\\([a-z .&]{1,30}\\))',
  '\\([a-z .&]{0,30}(?:bank|upi|imps|neft|refund|revers|pay|phonepe|bhim)',
  // `M/S`, `S/O` and `R. K.` are too.
  '/(?<!\\b[msdwc]/(?=[so]\\b))',
  `\\.(?<!\\b${NAME_ABBREVIATION}\\.)(?: |$)`,
];
const DATE = [
  ` (?:on|at|dt|dtd|dated?|time|val|value)[ .:]{1,2}(?:(?:date|dt)[ .:]{1,2})?(?:(?:${MONTH}|[a-z]{3,6}day),? )?\\d`,
  ` \\d{1,4}(?:[-/:.]\\d\\d|[- ]?${MONTH}(?![a-z]))`,
];
const CHANNEL = [
  ' (?:from|frm|via|thru|thro.?|through|using|vide|having|bearing) ',
  ` (?:by|with|on|over|under) (?:bhim )?(?:${REFERENCE_LABEL}|vpa|imps|neft|rtgs)\\b`,
];
const ACCOUNT_MENTION = [
  ` (?:(?:is|has been|was) )?(?:credited |received )?(?:in|to|into) (?:${YOUR}|(?:[a-z\\d&]+ ){0,4}${ACCOUNT})`,
  ` (?:on|at) ${YOUR}| a/c\\b| (?:vpa|upi id)\\b`,
  `'s (?:(?:[a-z]+ ){0,2}bank |[a-z]+ )?${ACCOUNT}`,
];
const LABELLED_VALUE = [
  `[ .-](?:(?:imps|neft|rtgs|bank|cust|npci|retrieval)[ -])?${REFERENCE_PREFIX}[a-z]{0,6}[\\d*]{6}`,
  `[ .](?:${BALANCE_LABEL}|amt|amount)[ .:-]{0,3}(?:is|\\(|in (?:your )?a/c|${CURRENCY}|\\d)`,
  '[ .](?:info|desc|narration|details|mode|type|status|date|dt|time|to|on|acc?t?|ref|rrn|upi|utr) ?[:-]',
  ' (?:payee|payer|remitter|sender)(?: [a-z]{2,7})? ?:',
];
const FOOTER = [
  '[ .](?:not (?:you|u)\\b|if not\\b|never share|do not\\b|call \\d|thank you)',
  ` (?=[a-z]+ (?:bank|sfb)\\.?$)${joinAlternatives(...BRAND_WORDS)} `,
  '(?:-|\\. ?(?<=[a-z]{2}\\. ?))(?:(?![a-z] )[a-z& ]{0,24}(?:bank|sfb)[a-z ]{0,16}|team [a-z ]{2,24}|sbi|pnb|bob|c?boi|iob|kvb|tmb|cub|ippb|jpbl|ppbl|nsdlpb)\\.?$',
];
// A preposition ends a name only with its object, so that "HOLD ON TAILORS" stays whole.
const NAME_END = compilePattern(
  ...PUNCTUATION,
  ...DATE,
  ...CHANNEL,
  ...ACCOUNT_MENTION,
  ...LABELLED_VALUE,
  ...FOOTER
);
// Case-sensitive: in lower case these words are the bank's, in a name they are capitalised.
const SENTENCE_CONTINUES = new RegExp(
  ` ${joinAlternatives(
    'for (?:UPI|order|refund|reversal|failed)|(?:(?:of|for|with) )?(?:(?:Rs|INR)[. :]{0,2}|₹ ?)(?:\\d+|$)',
    'towards|against|debited|credited|received|deposited|today|successfully|just',
    '(?:as|is|has|was|will|could)(?= )|(?:and|&) (?:is )?(?:credited|debited)|(?:and|of|&)$',
    '(?<=[A-Z]{4} )(?!and\\b)[a-z]{2,} [a-z]+'
  )}(?:\\b|$)`
);
const PROSE_AFTER_LOWER_CASE_NAME = compilePattern(
  ` (?:(?:in|into|by|with|at|on qr) |${DENIAL.source})`
);
const CONTINUATION = /^([.,] ?)([A-Z]{2,})\b/;
// A dot before this index ends a title or the first initials.
const MIN_NAME_LENGTH = 6;

/** A name can end in an initial, so the words after its dot decide whether a new sentence starts. */
function removeNextSentence(name: string): string {
  const dotIndex = name.lastIndexOf('. ');
  if (dotIndex < MIN_NAME_LENGTH) {
    return name;
  }
  const rest = name.slice(dotIndex + 2);
  const [firstWord = ''] = /^(?:[A-Z]?[a-z]+|UPI)/.exec(rest) ?? [];
  const isSentence =
    isBankPhrase(firstWord) || isBankName(rest) || ADVICE_START.test(rest);
  return isSentence ? name.slice(0, dotIndex) : name;
}

/** After a capitalised name, lower-case words are the bank's if any is a banking word. */
function removeProse(name: string): string {
  if (/^[a-z]/.test(name)) {
    return cutAtPattern(name, PROSE_AFTER_LOWER_CASE_NAME);
  }
  const capitalisedName = cutAtPattern(name, / [a-z]{2,}(?: |$)/);
  const hasProse =
    capitalisedName !== name &&
    name.slice(capitalisedName.length).split(' ').some(isProseWord);
  return hasProse ? capitalisedName : name;
}

/** Returns the length of the ", PUNE" or ". CO" that continues a name in capitals, or 0. */
function measureContinuation(text: string): number {
  const [, separator = '', word = ''] = CONTINUATION.exec(text) ?? [];
  const rest = text.slice(separator.length);
  if (
    listUnknownWords(word).length === 0 ||
    isBankPhrase(word) ||
    ADVICE_START.test(word)
  ) {
    return 0;
  }
  const part = readNamePart(rest);
  const isSignature = part.length >= rest.length - 1;
  return isSignature ? 0 : separator.length + part.length;
}

function readNamePart(text: string): string {
  const name = cutAtPattern(cutAtPattern(text, NAME_END), SENTENCE_CONTINUES);
  return removeProse(removeNextSentence(name));
}

/** Returns the length of the name that `text` starts with. */
export function measureName(text: string): number {
  const name = readNamePart(text);
  const rest = text.slice(name.length);
  const continuationLength = /[A-Z] ?$/.test(name)
    ? measureContinuation(rest)
    : 0;
  // Banks print a missing surname as a dot, which ends no sentence.
  const dotLength = name.endsWith(' ') && rest.startsWith('.') ? 1 : 0;
  return name.length + (continuationLength || dotLength);
}
