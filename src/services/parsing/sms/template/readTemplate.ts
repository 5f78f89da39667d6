import { listAmounts, type AmountSpan } from '../../findAmount';
import { findReferenceIndex } from '../../findReference';
import { compilePattern } from '../../patterns';
import {
  DENIAL,
  HARMLESS_PHRASES,
  OTHER_RAIL,
  OTHER_SUBJECT,
  STRONG_DENIAL,
} from '../../words/otherWords';
import { ADDRESS_MARK, PAYER_MARK, PAYER_ADDRESS_MARK } from '../marks';
import { isCredit } from './direction';
import { isPlainAlert } from './plainAlert';
import { mayCreditPayee } from './receiver';
import { splitTemplate, type TemplateParts } from './splitTemplate';

/** `doubtful` reads as money in, but has words that a payment's alert would not have. */
type TemplateKind = 'payment' | 'doubtful' | 'other';

/** What holds for every message that a bank fills in from one template. */
export interface TemplateReading {
  kind: TemplateKind;
  amountSpan: AmountSpan | null;
  referenceIndex: number | null;
  hasUpiSign: boolean;
  hasBankAccount: boolean;
}

const PAYER_PATTERN = compilePattern(PAYER_MARK);
const UPI_SIGN = compilePattern(
  '(?:upi|qr)\\b|\\b(?:upi(?:ref|[^a-z])|vpa|unified|soundbox)|यूपीआई',
  ADDRESS_MARK,
  PAYER_ADDRESS_MARK
);
const MERCHANT_ALERT = /\b(?:rrn|received at)\b/i;
const UPI_REFERENCE = /\bupi[^\d\n]{0,24}\d{12}/i;
// Billers print the whole account number, and games credit a wallet.
const BANK_ACCOUNT =
  /(?<!wallet )(?:a\/c|\bacc?t?|\baccount)[ .:a-z]{0,14}(?:\d{0,4}[x*.]{1,16}\d{2}|\d{3,4}\b)/i;

function classifyParts(parts: TemplateParts): TemplateKind {
  const { statement, textWithoutAdvice } = parts;
  if (
    !isCredit(textWithoutAdvice) ||
    DENIAL.test(statement) ||
    (OTHER_RAIL.test(statement) && !UPI_REFERENCE.test(statement))
  ) {
    return 'other';
  }
  const hasPayer = PAYER_PATTERN.test(statement);
  const isUpiFromPayer =
    hasPayer &&
    (UPI_SIGN.test(textWithoutAdvice) || MERCHANT_ALERT.test(statement));
  if (
    OTHER_SUBJECT.test(statement) ||
    mayCreditPayee(textWithoutAdvice, hasPayer)
  ) {
    return isUpiFromPayer ? 'doubtful' : 'other';
  }
  // With less evidence, any sentence before the reference can be the one that explains the credit.
  const preamble = isUpiFromPayer
    ? ''
    : textWithoutAdvice.replace(/\d{12}[^]*/, '');
  const isPayment =
    isPlainAlert(statement, isUpiFromPayer) &&
    isPlainAlert(preamble, false) &&
    !STRONG_DENIAL.test(textWithoutAdvice) &&
    !OTHER_SUBJECT.test(textWithoutAdvice) &&
    (UPI_SIGN.test(statement) || !OTHER_RAIL.test(textWithoutAdvice)) &&
    listAmounts(statement).length === 1;
  return isPayment ? 'payment' : 'doubtful';
}

/** Reads a message's template: its text with the payer masked and every digit as 0. */
export function readTemplate(template: string): TemplateReading {
  const [amountSpan = null] = listAmounts(template);
  const referenceIndex = findReferenceIndex(template);
  const parts = splitTemplate(
    template.replace(HARMLESS_PHRASES, (phrase) => 'x'.repeat(phrase.length)),
    [
      amountSpan?.startIndex ?? -1,
      referenceIndex ?? -1,
      template.search(PAYER_PATTERN),
    ]
  );
  return {
    kind: classifyParts(parts),
    amountSpan,
    referenceIndex,
    hasUpiSign: UPI_SIGN.test(parts.textWithoutAdvice),
    hasBankAccount: BANK_ACCOUNT.test(parts.statement),
  };
}
