import { MAX_NAME_LENGTH } from '../../../../protocol/records';
import { joinAlternatives } from '../patterns';
import { extractPayerName, measurePayer } from './payerName';

/** A statement line quoted in an SMS, such as `UPI/CR/700811223344/ASHA RAO/SBIN/tea`. */
export interface Narration {
  payerName: string;
  /** The narration with only the bank's codes and the reference. */
  bankText: string;
  startIndex: number;
  endIndex: number;
  /** True when the text after `endIndex` may hold the payer's remark. */
  mayHaveRemark: boolean;
}

// Case-sensitive and never after "VPA": a UPI address can imitate the form with hyphens.
const NARRATION = new RegExp(
  `\\bUPI(?<!VPA UPI)${joinAlternatives(
    '(?:AB| IN)?/((?:[^/\\n]{1,60}/){0,3}?)C?',
    ' ?-((?:[^-\\n]{1,60}-){0,5}?) ?',
    ' TXN: ?/'
  )}(\\d{12})(?![\\d@])`
);
const BANK_CODE =
  /^(?:c|cr|credit|d|dr|debit|p2[apm]|upi|mob|trtr|transfer|rrn|ref|rev|rvsl|reversal|ret|return|rrc|drc|(?:cr)?adj|refund)$/i;
// The payer's bank, as its IFSC or the first four letters of it.
const IFSC =
  /^(?:SBIN|ICIC|HDFC|UTIB|YESB|KKBK|BKID|BARB|PUNB|CNRB|UBIN|IDIB|CBIN|MAHB|IOBA|UCBA|PYTM|AIRP|FDRL|IDFB|INDB|IBKL|IPOS|SIBL|AUBL|BDBL|CIUB|CSBK|DBSS|DCBL|DLXB|ESFB|ESMF|FINO|HSBC|JAKA|JIOP|KARB|KLGB|KVBL|NSPB|PPIW|PSIB|RATN|SCBL|SRCB|TMBL|UJVN|[A-Z]{4}0[A-Z\d]{6})$/;
const IFSC_SHAPE = /^[A-Z]{4}$/;
const TIME_OR_NUMBER = /^ ?\d[\d:. -]*$/;
const AMOUNT_FOLLOWS = /^ of (?:Rs|INR)/;
const PAYER_LABEL = /^ ?(?:(?:from|fr|by|payment from(?! phonepe))[ :]+)?/i;
// What payment apps write when the payer leaves no remark. Some banks print it in the payer's field.
const DEFAULT_REMARK =
  /^(?:payment(?: from|$)|paid via|sent (?:using|from)|no remark|na$)/i;

function isPayerField(field: string): boolean {
  return !BANK_CODE.test(field) && !TIME_OR_NUMBER.test(field);
}

/** Reads the fields after the reference, up to and including the payer. */
function readTrailingFields(text: string, separator: string) {
  const fields: string[] = [];
  const isSignature = separator === '-' && measurePayer(text) === 0;
  let length = 0;
  while (
    !isSignature &&
    text[length] === separator &&
    !fields.some(isPayerField)
  ) {
    const rest = text.slice(length + 1).replace(PAYER_LABEL, '');
    const field = rest.slice(0, measurePayer(rest));
    fields.push(field.trim());
    length = text.length - rest.length + field.length;
  }
  return { fields, length };
}

export function findNarration(text: string): Narration | null {
  const match = NARRATION.exec(text);
  if (!match) {
    return null;
  }
  const [matchedText, slashFields, hyphenFields, reference] = match;
  const separator = slashFields === undefined ? '-' : '/';
  const referenceEnd = match.index + matchedText.length;
  const rest = text.slice(referenceEnd, referenceEnd + MAX_NAME_LENGTH);
  const leadingFields = (slashFields ?? hyphenFields ?? '')
    .split(separator)
    .slice(0, -1);
  // In `UPI/KVBL/700811223344/ Asha Rao` the space marks the payer, whichever bank precedes.
  const payerBank = rest.startsWith('/ ') ? IFSC_SHAPE : IFSC;
  const leadingPayer = leadingFields.find(
    (field) => isPayerField(field) && !payerBank.test(field)
  );
  // Where the payer precedes the reference, the remark follows it.
  const trailing = readTrailingFields(leadingPayer ? '' : rest, separator);
  const payerField = leadingPayer ?? trailing.fields.find(isPayerField);
  const codes = [...leadingFields, ...trailing.fields].filter((field) =>
    BANK_CODE.test(field)
  );
  return {
    payerName:
      payerField === undefined || DEFAULT_REMARK.test(payerField)
        ? ''
        : extractPayerName(payerField),
    bankText: ['UPI', ...codes, 'UPI', reference].join('/'),
    startIndex: match.index,
    endIndex: referenceEnd + trailing.length,
    mayHaveRemark:
      payerField !== undefined &&
      !AMOUNT_FOLLOWS.test(rest.slice(trailing.length)),
  };
}
