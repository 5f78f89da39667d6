import { compilePattern } from '../patterns';
import { PAYER_MARK } from './splitMessage';
import { ACCOUNT, CURRENCY, YOUR } from '../vocabulary';

// "Cr" alone also marks a balance.
const CREDIT_VERB = `credited|credit|received|deposited|cr(?=\\.? ?(?:${CURRENCY}|(?:to|in|with|by|for)\\b|/))|(?:sent|paid|transferred)(?= (?:you\\b|(?:\\S{1,24} ){0,2}(?:in)?to your\\b))`;
// "Dr" alone is also a title.
const DEBIT_VERB = `debited|debit|sent|paid|spent|withdrawn|deducted|transferred|dr(?=\\.? ?(?:${CURRENCY}|from|for|with|by|/))`;
const HINDI_CREDIT_VERB =
  '(?:जमा|क्रेडिट) (?:किए गए|किये गये|किया गया|हुए|हुआ|हो गए)';
const HINDI_DEBIT_VERB = 'नामे|डेबिट|खाते \\S{1,20} से';
const ACCOUNT_PHRASE = `(?:[a-z&.]+ ){0,5}?(?:${ACCOUNT}|[x*]+\\d)`;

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
  `\\bfrom ${YOUR}`,
  ' has received(?<!(?:\\d|a/c|account) has received)',
  `(?:and|&) ${YOUR} ${ACCOUNT_PHRASE}[\\w .*]{0,32} debited`,
  '\\b(?:beneficiary|benef|payee|recipient|we have received|received your|received by)\\b',
  `credited to (?!${YOUR}|you\\b|(?:(?!from |on )[a-z&.]+ ){0,5}?(?:${ACCOUNT}|[x*.]*\\d))`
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
 * Returns the index of the verb that credits the owner's account, or -1. A message that
 * names both accounts starts with the owner's, unless it calls the other one "your".
 */
export function findCreditVerb(bankText: string): number {
  const verb = FIRST_VERB.exec(bankText);
  const isCredit =
    verb !== null &&
    ((verb[1] ?? verb[2]) !== undefined ||
      isPayerDebitedFirst(bankText, verb.index)) &&
    RECEIVER_OR_PAYER.test(bankText) &&
    !PAYEE_CREDITED.test(bankText);
  return isCredit ? verb.index : -1;
}
