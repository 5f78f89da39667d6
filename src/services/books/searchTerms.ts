import { MAX_RECORD_PAISE } from '../../../protocol/records';
import { convertToAsciiDigits } from '../../utils/digits';
import { parseAmountInput } from '../../utils/money';
import { createNameKey } from '../../utils/names';

/** The readings of one search text. A row matches when any of them does. */
export interface SearchTerms {
  /** Part of the payer's or the linked party's name key. */
  nameKey: string;
  /** True when `nameKey` must not match inside a longer number: `10` is not in `9876543210`. */
  isShortNumber: boolean;
  amountPaise: number | null;
  /** A reference, or its start or end, in lower case. */
  reference: string | null;
}

const SHORT_NUMBER = /^\d{1,3}$/;
const LABELLED_REFERENCE =
  /^(?:(?:upi|utr|rrn|reference|ref|number|no)[.:#-]*)*#?([a-z\d-]{4,})$/;

function parseReference(nameKey: string): string | null {
  const [, text = ''] =
    LABELLED_REFERENCE.exec(convertToAsciiDigits(nameKey)) ?? [];
  return /\d/.test(text) ? text.replace(/-/g, '') : null;
}

/** Returns undefined for blank text. */
export function parseSearchTerms(text = ''): SearchTerms | undefined {
  const nameKey = createNameKey(text);
  if (nameKey === '') {
    return undefined;
  }
  const amount = parseAmountInput(text, MAX_RECORD_PAISE);
  return {
    nameKey,
    isShortNumber: SHORT_NUMBER.test(nameKey),
    amountPaise: amount.isValid ? amount.amountPaise : null,
    reference: parseReference(nameKey),
  };
}
