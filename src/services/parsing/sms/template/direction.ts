import { compilePattern, joinAlternatives } from '../../patterns';
import { ACCOUNT, CURRENCY, YOUR } from '../../vocabulary';
import { ADDRESS_MARK, PAYER } from '../marks';

// "Kotak811 Bank a/c" and "SB-xx4410", but not "YOUR CHOICE STORES from a/c".
const ACCOUNT_PHRASE = `(?:(?!(?:from|on|via|thru|is|has|for|by) )[a-z&.][a-z&.\\d]*[ -]){0,6}?(?:${ACCOUNT}|[x*.]+\\d|qr\\b)`;
const TO_OWNER = `(?:in|into|to|on):? (?:you\\b|${YOUR} (?:upi (?:id|number)|vpa|${ACCOUNT_PHRASE}))`;
const RECEIVING_VERB = joinAlternatives(
  'credited|credit(?! soc| co-?op)|crd?td?|crd|cred|dep|upi cr|receipt of|rec(?:ei|ie)ved|receive(?= h[ou])|re?cv?d|deposit(?:ed)?|added|collected|c[ao]me in(?:to)?|landed|arrived|reached|incoming|inward|money in',
  `got(?= ${CURRENCY}| money| paid)`,
  // "Cr" alone also marks a balance.
  `cr(?=[.:]?[ |]{0,3}(?:${CURRENCY}|(?:to|in|with|by|for|of|amt)\\b|/))`,
  `cr(?<=${CURRENCY}[\\d.,:/ -]{1,20}\\(?cr|(?:type|/cr) ?[:=] ?cr)(?<!bal.{1,40})`
);
const SENDING_VERB = '(?:sent|paid|transferred|remitted|made)';
const CREDIT_VERB = joinAlternatives(
  RECEIVING_VERB,
  `(?<=${PAYER}(?: has| have| just| successfully)* )${SENDING_VERB}`,
  `(?<=you(?:'ve| have| were)?(?: been)? )(?<=were |been )${SENDING_VERB}`,
  `${SENDING_VERB}(?= you\\b| (?:by|from):? ${PAYER}(?!.* to )| by:? ${PAYER}| (?:\\S{1,24} ){0,3}${TO_OWNER}| (?:in)?to ${ACCOUNT_PHRASE}.{1,40} from:?;? ?(?:${PAYER}|upi/))`
);
// "Dr" alone is also a title.
const DEBIT_VERB = `debited|debit|sent|paid|spent|withdrawn|deducted|transferred|trf(?= fr)|dr(?=\\.? ?(?:${CURRENCY}|from|for|with|by|in\\b|/(?!cr)))`;
const INDIAN_CREDIT_VERB =
  'जमा|क्रेडिट|प्राप्त|मिल[ेा]|मिळाले|\\b(?:jama|prapt|mile|aaye)\\b';
const INDIAN_DEBIT_VERB =
  'नामे|डेबिट|आपने|आपके (?:द्वारा|भेजे)|खाते (?:\\S{1,20} )?से|\\bkhate (?:\\S{1,20} )?se\\b';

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
  `(?:and|&) credited ${TO_OWNER}`,
  `(?:and|&|[;,.]) ${YOUR} ${ACCOUNT_PHRASE}[\\w .*]{0,32} credited`
);
const OWNER_PAID = compilePattern(
  `\\b(?:from|frm|by|payer|sender|remitter) ?:? (?:you\\b|${YOUR}(?! customer))`,
  "\\byou(?: have|'ve)? (?:credited|deposited|added)",
  `debit(?:ed|ing)? (?:to |of )?${YOUR}`,
  `${YOUR} ${ACCOUNT_PHRASE}(?:(?!credited)[\\w .*]){0,32} debited`
);
const OTHER_RECEIVER = compilePattern(
  `(?<!(?:\\d|${ACCOUNT}|qr|${ADDRESS_MARK})) has received`,
  '\\b(?:beneficiary|benef|payee|recipient|receiver|biller|their|for credit (?:of|to))\\b|लाभार्थी| के खाते|\\bke khate',
  `received by:? (?!upi|qr|bhim|transfer|your?\\b)`,
  `(?<=[a-z\\u0600-\\u0dff])(?<!\\b(?:you|u|we|ha(?:s|ve)|ve|just|successfully|payment|money|amount|amt|funds?|upi|credit|qr|a/c|account|bank)) received ${CURRENCY}`,
  `\\b(?:received|for) ${YOUR} (?:payment|${CURRENCY})`,
  `${YOUR} (?:upi |funds? |money )?(?:payment|transfer|txn|transaction) (?:of|for|to)\\b`,
  `(?:credited|\\d|transfer|payment|\\n) ?to:? (?!you\\b|${YOUR}|\\d+(?![a-z\\d ]{2})|(?!(?:the )?merchant)${ACCOUNT_PHRASE}|(?:(?:vpa|upi id):? )?${ADDRESS_MARK})`,
  `\\b(?:in|to) (?:the )?(?:[a-z]+ )?${ACCOUNT} (?:[x*\\d]+ )?of (?!${PAYER}|${CURRENCY}|yours|;?upi)|(?<!${PAYER})'s ${ACCOUNT}`
);
const ADDRESSES_RECEIVER = compilePattern(
  `dear merchant|merchant qr|qr alert|\\byours\\b|(?:credited|received) ${TO_OWNER}|your (?:store|shop)`
);
const TO_ADDRESS_OR_US = compilePattern(
  `\\bto:? (?:(?:vpa|upi id):? )?${ADDRESS_MARK}`,
  "\\bwe(?: have|'ve)? received"
);

/** A quick test that rejects most of an inbox before any other work. */
export function hasCreditWord(message: string): boolean {
  return POSSIBLE_CREDIT_VERB.test(message);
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

/** True when the credit may have gone to someone whom the owner paid. */
export function mayCreditPayee(text: string, hasPayer: boolean): boolean {
  return hasPayer
    ? OTHER_RECEIVER.test(text) && !ADDRESSES_RECEIVER.test(text)
    : OTHER_RECEIVER.test(text) || TO_ADDRESS_OR_US.test(text);
}
