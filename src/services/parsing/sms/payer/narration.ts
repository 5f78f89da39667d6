import { compilePattern, joinAlternatives } from '../../patterns';
import { CURRENCY } from '../../vocabulary';
import { hasCreditWord } from '../template/direction';
import { isFreeText, isStatusCode, readFields } from './narrationFields';
import { selectPayer, type NarrationLayout } from './narrationPayer';

/** A statement line quoted in an SMS, such as `UPI/CR/700811223344/ASHA RAO/SBIN/tea`. */
export interface Narration {
  payerName: string;
  /** The narration with only the bank's status codes and the reference. */
  bankText: string;
  startIndex: number;
  /** The end of the payer or the reference, whichever is later. */
  remarkIndex: number;
  /** The end of the text if a remark may run on to there. */
  endIndex: number;
}

// Matches up to the reference. Case-sensitive and not where an address stands, which can imitate the form.
const NARRATION_START = new RegExp(
  `UPI(?<![A-Z@]UPI|(?:VPA|from) UPI(?=[-_]))${joinAlternatives(
    // Up to five fields with one separator.
    '(?:[A-Z]{2}|[ -]?(?:IN|INW|INWARD|CR|Cr|CREDIT|Credit|TRF|P2[APM]))? ?([-/:~*_|])((?:(?:(?!\\1)[^\\n]){0,60}\\1){0,5}?)(?: |[CR]|RRN[ :-]?)?',
    // `UPI 700811223344 ASHA RAO`
    '(?: INWARD| CR)? (?=\\d{12}(?:/| (?!ON |AT |FROM |BY |AVL|BAL)(?:[A-Z\\u0600-\\u0dff]|\\S{1,64}@)))',
    // `UPI TXN: /700811223344-ASHA RAO` and `UPI REF NO 700811223344 P2P-ASHA RAO`
    '( TXN: ?/| REF NO (?=\\d{12} P2))'
  )}(\\d{12})(?!\\d|(?:[a-z\\d.]{0,24}|-\\d\\d?)@)`
);
const SPACE_BEFORE_FIELD = / \d{12} [^(-]$/;
// In `UPI:700811223344-ICICI Bank` the same hyphen starts the signature.
const HYPHEN_BEFORE_NAME = /^-(?![^.]*(?:bank|sfb|team|बैंक)|\S*$| )/i;
const MAX_TRAILING_LENGTH = 200;
const AMOUNT = compilePattern(`${CURRENCY}[\\s.:]{0,3}\\d`);
const CODE_BEFORE_PAYER = /CR|P2|^UPI\/[A-Z]{4}\//;
const BLANK_PAYER = /^\/ ?\//;
const FURTHER_FIELD = /^[^\d\n]{1,40}\/(?!c\b)/;

/** Reads the fields after the reference. Their `length` includes the separator before them. */
function readTrailingFields(
  text: string,
  referenceEnd: number,
  separators: string
) {
  const hasFields =
    separators.includes(text[referenceEnd] ?? ' ') ||
    (separators.includes(':') &&
      HYPHEN_BEFORE_NAME.test(text.slice(referenceEnd))) ||
    SPACE_BEFORE_FIELD.test(text.slice(0, referenceEnd + 2));
  if (!hasFields) {
    return { fields: [], length: 0 };
  }
  const { fields, length } = readFields(
    text.slice(referenceEnd + 1, referenceEnd + MAX_TRAILING_LENGTH),
    separators
  );
  return { fields, length: length + 1 };
}

/** The payer can type a status word too, so only those before the payer's fields count. */
function listStatusCodes(leadingFields: string[], fields: string[]): string[] {
  const freeTextIndex = fields.findIndex(isFreeText);
  const bankFields =
    freeTextIndex < 0
      ? fields
      : fields.slice(0, Math.max(freeTextIndex, leadingFields.length));
  return bankFields.filter(isStatusCode);
}

function getLayout(
  start: string,
  fields: string[],
  isTextNextToReference: boolean
): NarrationLayout {
  if (fields.includes('P2V')) {
    return 'addressThenName';
  }
  return CODE_BEFORE_PAYER.test(start) || !isTextNextToReference
    ? 'payerFirst'
    : 'unknown';
}

/** True when `text` has the verb and the amount, so that nothing after it is needed. */
function hasVerbAndAmount(text: string): boolean {
  return AMOUNT.test(text) && hasCreditWord(text);
}

export function findNarration(text: string): Narration | null {
  const match = NARRATION_START.exec(text);
  const precedingText = text.slice(0, match?.index);
  // Prose such as "UPI Credit:Rs.40 … RRN:" has separators too.
  if (!match || (AMOUNT.test(match[0]) && !AMOUNT.test(precedingText))) {
    return null;
  }
  const [start, separator = '', leadingText = '', hyphenForm, reference] =
    match;
  const separators = `/${hyphenForm ? '-' : separator}`;
  const referenceEnd = match.index + start.length;
  const leadingFields = readFields(leadingText, separators).fields;
  const trailing = readTrailingFields(text, referenceEnd, separators);

  const fields = [...leadingFields, ...trailing.fields];
  const freeFields = fields.filter(isFreeText);
  const layout = getLayout(start, fields, freeFields[0] === trailing.fields[0]);
  const isPayerBlank =
    !leadingFields.some(isFreeText) &&
    BLANK_PAYER.test(text.slice(referenceEnd));
  const fieldsEnd = referenceEnd + trailing.length;
  const payerName = isPayerBlank ? '' : selectPayer(freeFields, layout);
  const endsWithPayer =
    layout !== 'unknown' &&
    payerName !== '' &&
    fields[fields.length - 1] === payerName &&
    !FURTHER_FIELD.test(text.slice(fieldsEnd));
  const mayHaveRemark =
    isPayerBlank || (freeFields.length > 0 && !endsWithPayer);
  return {
    payerName,
    bankText: [
      'UPI',
      ...listStatusCodes(leadingFields, isPayerBlank ? leadingFields : fields),
      'UPI',
      reference,
    ].join('/'),
    startIndex: match.index,
    remarkIndex: mayHaveRemark
      ? Math.max(
          referenceEnd,
          text.indexOf(payerName, match.index) + payerName.length
        )
      : fieldsEnd,
    endIndex:
      mayHaveRemark && hasVerbAndAmount(precedingText)
        ? text.length
        : fieldsEnd,
  };
}
