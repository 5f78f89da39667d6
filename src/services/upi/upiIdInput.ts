import { convertToAsciiDigits } from '../../utils/digits';
import { collapseWhitespace } from '../../utils/text';
import { parseUpiLink } from './upiLink';

export type UpiIdError =
  'empty' | 'tooLong' | 'invalidCharacter' | 'incomplete' | 'emailAddress';

type UpiIdResult =
  { isValid: true; upiId: string } | { isValid: false; error: UpiIdError };

const MAX_UPI_ID_LENGTH = 255;
// Text copied from a chat or a payment app carries these marks and this label.
const FORMAT_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const LABEL = /^(?:upi(?: id)?|vpa) ?: ?/;
// An account number with its IFSC is the only address whose handle has dots.
const UPI_HANDLE = /^(?:[\w-]+|\w+\.ifsc\.npci)$/;

const rejectUpiId = (error: UpiIdError): UpiIdResult => ({
  isValid: false,
  error,
});

/** A space between letters is kept: removing it could produce someone else's UPI ID. */
function normalizeUpiId(text: string): string {
  return collapseWhitespace(
    convertToAsciiDigits(text.normalize('NFKC')).replace(FORMAT_CHARACTERS, '')
  )
    .toLowerCase()
    .replace(LABEL, '')
    .replace(/ ?([@._-]) ?/g, '$1')
    .replace(/(\d) (?=\d)/g, '$1')
    .replace(/\.$/, '');
}

/** Reads a UPI ID as people type or paste it: `Tulsi. Kirana @OKAXIS`, or a whole UPI link. */
export function parseUpiIdInput(input: string): UpiIdResult {
  const text = parseUpiLink(input)?.address ?? input;
  if (text.length > MAX_UPI_ID_LENGTH) {
    return rejectUpiId('tooLong');
  }
  const upiId = normalizeUpiId(text);
  if (upiId === '') {
    return rejectUpiId('empty');
  }
  if (/[^\w.@-]/.test(upiId)) {
    return rejectUpiId('invalidCharacter');
  }
  const [account, handle, ...otherParts] = upiId.split('@');
  if (!account || !handle || otherParts.length > 0) {
    return rejectUpiId('incomplete');
  }
  return UPI_HANDLE.test(handle)
    ? { isValid: true, upiId }
    : rejectUpiId('emailAddress');
}
