import { MAX_NAME_LENGTH } from '../../../../protocol/records';
import { extractPayerName, measurePayer } from './payer';

/** A statement line quoted in an SMS, such as `UPI/CR/700811223344/ASHA RAO/SBIN/tea`. */
export interface Narration {
  payerName: string;
  /** The narration with only the bank's codes and the reference. */
  bankText: string;
  startIndex: number;
  /** The end of the payer or the reference. What follows may be the payer's remark. */
  endIndex: number;
}

const NARRATION =
  /\bupi(?:ab| in)?(?:\/((?:[^/\n]{1,60}\/){0,3}?)c?(\d{12})|-((?:[^-\n]{1,60}-){1,5}?)(\d{12})|-(\d{12})(?=-))(?![\d@])/i;
const BANK_CODE =
  /^(?:c|cr|credit|d|dr|debit|p2[apm]|upi|trtr|rrn|ref|rev|rvsl|reversal|ret|return|rrc|refund)$/i;
// The payer's bank, as the first four letters of its IFSC.
const IFSC_PREFIX =
  /^(?:[A-Z]{3}[BN]|ICIC|HDFC|KKBK|BKID|PYTM|AIRP|FDRL|IOBA|UCBA|IBKL|IPOS|SIBL|KVBL|TMBL|AUBL|BDBL|JAKA|FINO|JIOP|[A-Z]{4}0[A-Z\d]{6})$/;
const TIME_OR_NUMBER = /^[\d:. -]*$/;
const PAYER_LABEL = /^ ?(?:(?:from|fr|by)[ :]+)?/i;

function isPayerField(field: string): boolean {
  return !BANK_CODE.test(field) && !TIME_OR_NUMBER.test(field);
}

/** Reads the fields after the reference, up to and including the payer. */
function readTrailingFields(text: string, separator: string) {
  const fields: string[] = [];
  let length = 0;
  while (text[length] === separator && !fields.some(isPayerField)) {
    const rest = text.slice(length + 1).replace(PAYER_LABEL, '');
    const field = rest.slice(0, measurePayer(rest));
    fields.push(field);
    length = text.length - rest.length + field.length;
  }
  return { fields, length };
}

export function findNarration(text: string): Narration | null {
  const match = NARRATION.exec(text);
  if (!match) {
    return null;
  }
  const separator = match[2] ? '/' : '-';
  const reference = match[2] ?? match[4] ?? match[5];
  const referenceEnd = match.index + match[0].length;
  const leadingFields = (match[1] ?? match[3] ?? '').split(separator);
  const trailing = readTrailingFields(
    text.slice(referenceEnd, referenceEnd + MAX_NAME_LENGTH),
    separator
  );
  const leadingPayer = leadingFields.find(
    (field) => isPayerField(field) && !IFSC_PREFIX.test(field)
  );
  // Where the payer precedes the reference, the remark follows it.
  const fields = leadingPayer
    ? leadingFields
    : [...leadingFields, ...trailing.fields];
  const codes = fields.filter((field) => BANK_CODE.test(field));
  return {
    payerName: extractPayerName(
      leadingPayer ?? trailing.fields.find(isPayerField) ?? ''
    ),
    bankText: `${codes.join('/')}/UPI/${reference}`,
    startIndex: match.index,
    endIndex: referenceEnd + (leadingPayer ? 0 : trailing.length),
  };
}
