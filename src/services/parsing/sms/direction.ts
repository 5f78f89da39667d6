import { compilePattern } from '../patterns';
import { PAYER_MARK } from './splitMessage';
import { ACCOUNT, CURRENCY, YOUR } from '../vocabulary';

// "Cr" alone also marks a balance.
const CREDIT_VERB = `credited|credit|received|deposited|cr(?=\\.? ?(?:${CURRENCY}|(?:to|in|with|by|for)\\b|/))|(?:sent|paid|transferred)(?= (?:you\\b|(?:\\S{1,24} ){0,2}(?:in)?to your\\b))`;
// "Dr" alone is also a title.
const DEBIT_VERB = `debited|debit|sent|paid|spent|withdrawn|deducted|transferred|dr(?=\\.? ?(?:${CURRENCY}|from|for|with|by|/))`;
const ACCOUNT_PHRASE = `(?:[a-z&.]+ ){0,5}?(?:${ACCOUNT}|[x*]+\\d)`;

const ANY_CREDIT_VERB = compilePattern(`(?:${CREDIT_VERB})\\b`);
const FIRST_VERB = compilePattern(
  `(?:\\b|\\d)(?:(${CREDIT_VERB})|${DEBIT_VERB})\\b`
);
const OWNER = compilePattern(YOUR);
const OWN_ACCOUNT_CREDITED = compilePattern(
  `credited (?:in|to|into) ${YOUR}`,
  `${YOUR} ${ACCOUNT_PHRASE}[\\w .*]{0,24}? (?:is |has been )?credited`
);
const PAYEE_CREDITED = compilePattern(
  `\\bfrom ${YOUR}`,
  `\\b(?:and|&) ${YOUR} ${ACCOUNT_PHRASE}[\\w .*]{0,32} debited`,
  '\\b(?:beneficiary|benef|payee|recipient|we have received|received your|received by)\\b',
  `credited to (?!${YOUR}|you\\b|(?:(?!from |on )[a-z&.]+ ){0,5}?(?:${ACCOUNT}|[x*.]*\\d))`
);
const RECEIVER_OR_PAYER = compilePattern(
  ACCOUNT,
  '\\byour?\\b',
  '[x*]\\d',
  `[@${PAYER_MARK}]`
);

/** A quick test that rejects most of an inbox before any other work. */
export function hasCreditWord(text: string): boolean {
  return ANY_CREDIT_VERB.test(text);
}

/** True when the first "your" in `text` belongs to the credited account and follows the debit. */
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
    (verb[1] !== undefined || isPayerDebitedFirst(bankText, verb.index)) &&
    RECEIVER_OR_PAYER.test(bankText) &&
    !PAYEE_CREDITED.test(bankText);
  return isCredit ? verb.index : -1;
}
