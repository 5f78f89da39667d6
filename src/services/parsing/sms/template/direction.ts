import { compilePattern, joinAlternatives } from '../../patterns';
import { ACCOUNT, CURRENCY, YOUR } from '../../vocabulary';
import { INDIAN_CREDIT_VERB } from '../../words/indianWords';
import { PAYER_MARK } from '../marks';
import { ACCOUNT_PHRASE, TO_OWNER } from './receiver';

const RECEIVING_VERB = joinAlternatives(
  'credited|credit(?! soc| co-?op)|crd?td?|crd|cred|dep|upi cr',
  'receipt of|rec(?:ei|ie)ved|receive(?= h[ou])|re?cv?d|deposit(?:ed)?|added|collected',
  'c[ao]me in(?:to)?|landed|arrived|reached|incoming|inward|money in',
  `got(?= ${CURRENCY}| money| paid)`,
  // "Cr" alone also marks a balance.
  `cr(?=[.:]?[ |]{0,3}(?:${CURRENCY}|(?:to|in|with|by|for|of|amt)\\b|/))`,
  `cr(?<=${CURRENCY}[\\d.,:/ -]{1,20}\\(?cr|(?:type|/cr) ?[:=] ?cr)(?<!bal.{1,40})`
);
const SENDING_VERB = '(?:sent|paid|transferred|remitted|made)';
/** What makes "sent" or "paid" a credit: the payer as its subject, or the owner as its object. */
const SENT_TO_OWNER = joinAlternatives(
  `(?<=(?:${PAYER_MARK}(?: has| have| just| successfully)*|you(?:'ve been| have been| were)) [a-z]+)`,
  `(?= you\\b| (?:\\S{1,24} ){0,3}${TO_OWNER})`,
  `(?=(?: \\S{1,24}){0,2} by:? ${PAYER_MARK}| from:? ${PAYER_MARK}(?!.* to ))`,
  `(?= (?:in)?to ${ACCOUNT_PHRASE}.{1,40} from:?;? ?(?:${PAYER_MARK}|upi/))`
);
const CREDIT_VERB = `${RECEIVING_VERB}|${SENDING_VERB}${SENT_TO_OWNER}`;
// "Dr" alone is also a title.
const DEBIT_VERB = `debited|debit|sent|paid|spent|withdrawn|deducted|transferred|trf(?= fr)|dr(?=\\.? ?(?:${CURRENCY}|from|for|with|by|in\\b|/(?!cr)))`;
const INDIAN_DEBIT_VERB =
  'नामे|डेबिट|आपने|आपके (?:द्वारा|भेजे)|खाते (?:\\S{0,16}\\d )?से|\\bkhate (?:\\S{1,20} )?se\\b';

const WORD_END = '(?:\\b|(?=rs|inr))';

const POSSIBLE_CREDIT_VERB = compilePattern(
  `(?:${RECEIVING_VERB}| ${SENDING_VERB})${WORD_END}`,
  INDIAN_CREDIT_VERB
);
const FIRST_VERB = compilePattern(
  `(?:\\b|\\d)(?:(${CREDIT_VERB})|${DEBIT_VERB})${WORD_END}`,
  `(${INDIAN_CREDIT_VERB})|${INDIAN_DEBIT_VERB}`
);
const OWNER = compilePattern(YOUR);
const OWN_ACCOUNT_CREDITED = compilePattern(
  `(?:and|&|${PAYER_MARK} (?:is|has been)) credited ${TO_OWNER}`,
  `(?:and|&|[;,.]) ${YOUR} ${ACCOUNT_PHRASE}[\\w .*]{0,32}(?:\\d|is|been) credited`
);
const OWNER_PAID = compilePattern(
  `\\b(?:from|frm|by|payer|sender|remitter) ?:? (?:you\\b|${YOUR}(?! customer))`,
  "\\byou(?: have|'ve)? (?:credited|deposited|added|sent|paid)",
  `debit(?:ed|ing)? (?:to |of )?${YOUR}`,
  `${YOUR} ${ACCOUNT_PHRASE}(?:(?!credited)[\\w .*]){0,32} debited`
);

// "A/c XX4410 is debited" or "Rs.40 debited", with no later "your" that could be the other account.
const OPENING_DEBIT = compilePattern(
  `^[a-z ,:-]{0,40}(?:${ACCOUNT}|${CURRENCY})[ .no]{0,5}[x*.,\\d]{1,20} (?:is |has been )?(?:debited|dr\\. from)(?![^]*${YOUR})`
);

/** A quick test that rejects most of an inbox before any other work. */
export function hasCreditWord(message: string): boolean {
  return POSSIBLE_CREDIT_VERB.test(message);
}

/** Another quick test: many debits go on to say "credited". */
export function startsWithOwnDebit(message: string): boolean {
  return OPENING_DEBIT.test(message);
}

/**
 * True when `text` says that money came in. A message that names both accounts
 * starts with the owner's, unless it calls only the second one "your".
 */
export function isCredit(text: string): boolean {
  const verb = FIRST_VERB.exec(text);
  if (!verb || OWNER_PAID.test(text)) {
    return false;
  }
  return (
    (verb[1] ?? verb[2]) !== undefined ||
    (text.search(OWNER) > verb.index && OWN_ACCOUNT_CREDITED.test(text))
  );
}
