import { memoizeByString } from '../../../../utils/memoize';
import { containsUpiAddress } from '../../../../utils/names';
import { cleanPayerName } from '../../paymentFacts';
import { readPayer, type Payer } from './payerName';

const CHANNEL_CODE =
  /^(?:C|P2[APMV]M?|UPI|MOB|TRTR|TRF|TRANSFER|RRN|REC|IN|INW|INWARD|PAY|COLLECT|QR|From|FROM| ?Payer| ?Sender)?$/;
const STATUS_CODE =
  /^(?:(?:[Cc]r|[Dd]r|CR|DR?|REF|REV|RVR?SL|RET|RTN|RRC|DRC|(?:CR)?ADJ|CREDIT|DEBIT|REVERSAL|RETURN|REFUND|Credit|Debit)(?:[ _-]|$)){1,2}$/;
// The payer's bank, as its IFSC or the first four letters of it.
const IFSC =
  /^(?:SBIN|ICICI?|HDFC|UTIB|YESB|KKBK|BKID|BARB|PUNB|CNRB|UBIN|IDIB|CBIN|MAHB|IOBA|UCBA|PYTM|AIRP|FDRL|IDFB|INDB|IBKL|IPOS|SIBL|AUBL|BDBL|CIUB|CSBK|DBSS|DCBL|DLXB|ESFB|ESMF|FINO|HSBC|JAKA|JIOP|KARB|KLGB|KVBL|NSPB|PPIW|PSIB|RATN|SCBL|SRCB|TMBL|UJVN|[A-Z]{4}0[A-Z\d]{6})$/;
const TIME_OR_NUMBER =
  /^[\dXx*][\dXx*:. -]*$|^[A-Za-z]{0,6}\d{6}\w*$|^\w{0,6} ?XX+\d+$/;
const PAYER_LABEL =
  /^ ?(?:(?:from|frm|payer|sender|b\/o|(?:payment|received) from)[ :]+|upi_)?/i;
// An app's default remark reads like the bank's prose, and is not.
const APP_REMARK =
  /^(?:payment from ph(?:o|on|one|onep|onepe)?|paid via|sent using)\b/i;
// These separate no fields: the slash of `M/S` and `S/O`, a hyphen or underscore in an address,
// and the hyphen of a double surname.
const INSIDE_FIELD =
  '(?<!\\b[MSDWCB]/(?=[SsOo]\\b)|(?<![A-Z][a-z]*|\\d{12}|XX\\d*)[a-z\\d][-_](?=[a-z\\d._-]*@)| [A-Z][a-z]+-(?=[A-Z][a-z]+[-./]))';

const getSeparatorPattern = memoizeByString(
  (separators) => new RegExp(`[${separators}]${INSIDE_FIELD}`)
);

/** True for text that can be a name, a UPI address or a remark. */
export function isFreeText(field: string): boolean {
  return !(
    CHANNEL_CODE.test(field) ||
    STATUS_CODE.test(field) ||
    IFSC.test(field) ||
    TIME_OR_NUMBER.test(field)
  );
}

export function isStatusCode(field: string): boolean {
  return STATUS_CODE.test(field);
}

function readField(part: string, nextPart: string): Payer {
  if (!isFreeText(part)) {
    return { name: part, length: part.length };
  }
  const isAppRemark = APP_REMARK.test(part);
  const value = part.replace(isAppRemark ? APP_REMARK : PAYER_LABEL, '');
  const payer =
    IFSC.test(nextPart) && !containsUpiAddress(value)
      ? { name: cleanPayerName(value), length: value.length }
      : readPayer(value);
  const isWhole = payer.length >= value.replace(/[ .]+$/, '').length;
  return {
    name: isAppRemark ? part : payer.name,
    length: isWhole ? part.length : part.length - value.length + payer.length,
  };
}

/** Returns the fields that `text` starts with and their length. They end where the bank's prose resumes. */
export function readFields(text: string, separators: string) {
  const fields: string[] = [];
  let fieldsLength = 0;
  const parts = text.split(getSeparatorPattern(separators));
  for (const [index, part] of parts.entries()) {
    const { name, length } = readField(part, parts[index + 1] ?? '');
    fields.push(name);
    fieldsLength += length;
    if (length < part.length) {
      break;
    }
  }
  return { fields, length: fieldsLength + fields.length - 1 };
}
