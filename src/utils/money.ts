import { convertToAsciiDigits } from './digits';

/** ₹1,00,000, the limit of one UPI payment. */
export const MAX_PAYMENT_PAISE = 10_000_000;

export function splitPaise(amountPaise: number): {
  rupees: number;
  paise: number;
} {
  const magnitude = Math.abs(amountPaise);
  return { rupees: Math.floor(magnitude / 100), paise: magnitude % 100 };
}

/** Formats 12345600 as `123456.00`, for links, files and input fields. */
export function formatDecimalAmount(amountPaise: number): string {
  const { rupees, paise } = splitPaise(amountPaise);
  return `${amountPaise < 0 ? '-' : ''}${rupees}.${String(paise).padStart(2, '0')}`;
}

/** Formats 12345600 as `₹1,23,456.00`. */
export function formatAmount(amountPaise: number): string {
  const grouped = formatDecimalAmount(Math.abs(amountPaise)).replace(
    /(\d)(?=(?:\d\d)*\d{3}\.)/g,
    '$1,'
  );
  return `${amountPaise < 0 ? '-' : ''}₹${grouped}`;
}

export type AmountError =
  | 'empty'
  | 'notANumber'
  | 'negative'
  | 'ambiguousSeparator'
  | 'tooManyDecimals'
  | 'zero'
  | 'tooLarge';

export type AmountResult =
  | { isValid: true; amountPaise: number }
  | { isValid: false; error: AmountError };

const MAX_INPUT_LENGTH = 64;
const CURRENCY = '(?:₹|rupees?|rs|inr|रुपये|रुपए|रु|रू|રૂ|ரூ|రూ|ರೂ|টাকা)';
// The dot in `Rs.50` ends the abbreviation, but `₹.50` can mean 50 rupees or 50 paise.
const AMBIGUOUS_DOT = /^\s*₹\.\d{1,2}\s*$/;
const PREFIX = new RegExp(`^${CURRENCY}\\.?\\s*`, 'i');
const SUFFIX = new RegExp(`\\s*(?:/[-=]?|${CURRENCY}\\.?)$`, 'i');
const NUMBER = /^([\d, ]*)(?:\.(\d*))?$/;
const VALID_GROUPING = /^(?:\d*|\d{1,3}(?:(?:, ?| )\d{2,3})*(?:, ?| )\d{3})$/;

const rejectAmount = (error: AmountError): AmountResult => ({
  isValid: false,
  error,
});

/** Reads an amount as people type it: `1,250`, `₹ 99.5`, `500/-`, `२५०`. */
export function parseAmountInput(
  input: string,
  maxPaise = MAX_PAYMENT_PAISE
): AmountResult {
  if (input.length > MAX_INPUT_LENGTH) {
    return rejectAmount('tooLarge');
  }
  const text = convertToAsciiDigits(input.normalize('NFKC'))
    .trim()
    .replace(PREFIX, '')
    .replace(SUFFIX, '');
  if (text === '') {
    return rejectAmount('empty');
  }
  if (/^[-−]/.test(text)) {
    return rejectAmount('negative');
  }
  const [, whole = '', fraction = ''] = NUMBER.exec(text) ?? [];
  if (whole === '' && fraction === '') {
    return rejectAmount('notANumber');
  }
  if (!VALID_GROUPING.test(whole) || AMBIGUOUS_DOT.test(input)) {
    return rejectAmount('ambiguousSeparator');
  }
  if (fraction.length > 2) {
    return rejectAmount('tooManyDecimals');
  }
  const amountPaise = Number(
    whole.replace(/[, ]/g, '') + fraction.padEnd(2, '0')
  );
  if (amountPaise === 0) {
    return rejectAmount('zero');
  }
  return amountPaise > maxPaise
    ? rejectAmount('tooLarge')
    : { isValid: true, amountPaise };
}
