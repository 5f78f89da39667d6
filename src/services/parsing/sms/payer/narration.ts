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
  /** The end of the text if a remark may run on to there. */
  endIndex: number;
}

// Matches up to the reference. Case-sensitive and never after "VPA": an address can imitate the form.
const NARRATION_START = new RegExp(
  `UPI(?<![A-Z@]UPI|VPA UPI)${joinAlternatives(
    // Up to five fields with one separator.
    '(?:[A-Z]{2}|[ -]?(?:IN|INW|INWARD|CR|Cr|CREDIT|Credit|TRF|P2[APM]))? ?([-/:~*_|])((?:(?:(?!\\1)[^\\n]){0,60}\\1){0,5}?)(?: |[CR]|RRN[ :-]?)?',
    // `UPI 700811223344 ASHA RAO`
    '(?: INWARD| CR)? (?=\\d{12}(?:/| (?!ON |AT |FROM |BY |AVL|BAL)[A-Z\\u0600-\\u0dff]))',
    // `UPI TXN: /700811223344-ASHA RAO` and `UPI REF NO 700811223344 P2P-ASHA RAO`
    '( TXN: ?/| REF NO (?=\\d{12} P2))'
  )}(\\d{12})(?![\\d@])`
);
const SPACE_BEFORE_FIELD = / \d{12} [^a-z(-]$/;
const MAX_TRAILING_LENGTH = 200;
const AMOUNT = compilePattern(`${CURRENCY}[\\s.:]{0,3}\\d`);
const CODE_BEFORE_PAYER = /CR|P2|^UPI\/[A-Z]{4}\//;
const BLANK_PAYER = '/ /';

/** Reads the fields after the reference. Their `length` includes the separator before them. */
function readTrailingFields(
  text: string,
  referenceEnd: number,
  separators: string
) {
  const hasFields =
    separators.includes(text[referenceEnd] ?? ' ') ||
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
function statesCredit(text: string): boolean {
  return AMOUNT.test(text) && hasCreditWord(text);
}

export function findNarration(text: string): Narration | null {
  const match = NARRATION_START.exec(text);
  if (!match || AMOUNT.test(match[0])) {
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
  const payerName = text.startsWith(BLANK_PAYER, referenceEnd)
    ? ''
    : selectPayer(freeFields, layout);
  const endsWithPayer =
    layout !== 'unknown' &&
    payerName !== '' &&
    fields[fields.length - 1] === payerName;
  const mayHaveRemark = freeFields.length > 0 && !endsWithPayer;
  return {
    payerName,
    bankText: [
      'UPI',
      ...listStatusCodes(leadingFields, fields),
      'UPI',
      reference,
    ].join('/'),
    startIndex: match.index,
    endIndex:
      mayHaveRemark && statesCredit(text.slice(0, match.index))
        ? text.length
        : referenceEnd + trailing.length,
  };
}
