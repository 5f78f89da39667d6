import { compilePattern } from '../patterns';
import { PAYER_MARK } from './splitMessage';
import { ACCOUNT, CURRENCY, YOUR } from '../vocabulary';

// "your Kotak811 Bank a/c" and "SB-xx4410", but not "YOUR CHOICE STORES from a/c".
const ACCOUNT_PHRASE = `(?:(?!(?:from|on|via|thru|is|has) )[a-z&.][a-z&.\\d]*[ -]){0,6}?(?:${ACCOUNT}|[x*.]+\\d)`;
// "Cr" alone also marks a balance.
const CREDIT_VERB = `credited|credit|received|deposited|cr(?=\\.? ?(?:${CURRENCY}|(?:to|in|with|by|for)\\b|/))|(?:sent|paid|transferred)(?= (?:you\\b|(?:\\S{1,24} ){0,2}(?:in)?to (?=your )${ACCOUNT_PHRASE}))`;
// "Dr" alone is also a title.
const DEBIT_VERB = `debited|debit|sent|paid|spent|withdrawn|deducted|transferred|trf(?= fr)|dr(?=\\.? ?(?:${CURRENCY}|from|for|with|by|/))`;
const HINDI_CREDIT_VERB =
  '(?:जमा|क्रेडिट) (?:किए गए|किये गये|किया गया|हुए|हुआ|हो गए)';
const HINDI_DEBIT_VERB = 'नामे|डेबिट|खाते \\S{1,20} से';

const ANY_CREDIT_VERB = compilePattern(
  `(?:${CREDIT_VERB})\\b`,
  HINDI_CREDIT_VERB
);
const FIRST_VERB = compilePattern(
  `(?:\\b|\\d)(?:(${CREDIT_VERB})|${DEBIT_VERB})\\b`,
  `(${HINDI_CREDIT_VERB})|${HINDI_DEBIT_VERB}`
);
const OWNER = compilePattern(YOUR);
const OWN_ACCOUNT_CREDITED = compilePattern(
  `(?:and|&) credited (?:in|to|into) ${YOUR} (?:[a-z&]+ ){0,3}${ACCOUNT}`,
  `(?:and|&) ${YOUR} ${ACCOUNT_PHRASE}[\\w .*]{0,32} credited`
);
const PAYEE_CREDITED = compilePattern(
  '\\bfrom (?:your?|ur)\\b',
  ' has received(?<!(?:\\d|a/c|account) has received)',
  `(?:and|&) ${YOUR} ${ACCOUNT_PHRASE}[\\w .*]{0,32} debited`,
  '\\b(?:beneficiary|benef|payee|recipient|receiver|to (?:the )?merchant|we have received|received your|received by)\\b',
  ` to (?<=(?:credited|\\d) to )(?!you\\b|${YOUR}|\\d+(?![a-z\\d ]{2})|${ACCOUNT_PHRASE}|vpa @ (?:from|by) [@${PAYER_MARK}])`,
  `credited to ${ACCOUNT} [x*\\d]+ of `
);
const RECEIVER_OR_PAYER = compilePattern(
  ACCOUNT,
  '\\byour?\\b',
  '[x*]\\d',
  `received ${CURRENCY}`,
  `[@${PAYER_MARK}]`
);

/** A quick test that rejects most of an inbox before any other work. */
export function hasCreditWord(text: string): boolean {
  return ANY_CREDIT_VERB.test(text);
}

/** True for "A/c X is debited and credited to your a/c Y". */
function isPayerDebitedFirst(text: string, debitIndex: number): boolean {
  return text.search(OWNER) > debitIndex && OWN_ACCOUNT_CREDITED.test(text);
}

/**
 * Returns the index of the first verb when it starts a credit, or -1. A message that names
 * both accounts starts with the owner's, unless it calls the other one "your".
 */
export function findCreditVerb(bankText: string): number {
  const verb = FIRST_VERB.exec(bankText);
  const isCredit =
    verb !== null &&
    ((verb[1] ?? verb[2]) !== undefined ||
      isPayerDebitedFirst(bankText, verb.index));
  return isCredit ? verb.index : -1;
}

/** False when the credit in `statement` went to someone whom the owner paid. */
export function isOwnerCredited(statement: string): boolean {
  return RECEIVER_OR_PAYER.test(statement) && !PAYEE_CREDITED.test(statement);
}
