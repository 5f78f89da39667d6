import { containsUpiAddress } from '../../../../utils/names';
import { compilePattern } from '../../patterns';
import { cleanPayerName } from '../../paymentFacts';
import { UPI_ADDRESS } from '../../upiAddress';
import { isProseWord, listUnknownWords } from '../../words/classifyWords';
import { measureName } from './nameEnd';

const LEADING_ADDRESS = compilePattern(`^${UPI_ADDRESS}`);
// `ASHA RAO-asha@ybl` and `ASHA RAO asha-1@ybl`.
const NAME_BEFORE_ADDRESS =
  /^(?:([^@]* [^@ -]+(?:-[A-Z][A-Za-z]+)?|[A-Z][A-Za-z.']+|[^ -~]+)-(?!\d{1,2}@)|([^@]*) )[^@ ]+@/;
// Some SMS gateways print the `@` of an address as `_`, `!` or `¡`.
const DAMAGED_ADDRESS = /([a-z\d])[_!¡]([a-z]{2,12})$/;
// A few capitals at the very end are the bank's signature.
const ADDRESS_NAME_SEPARATOR =
  /^(?: ?\(|(?:[-/ ]| \/ )(?![a-z]|[A-Z]{2,5}\.?$))/;

/** The name or UPI address that a text starts with. */
export interface Payer {
  name: string;
  /** The number of characters that it takes up. */
  length: number;
}

export interface PayerSpan {
  name: string;
  startIndex: number;
  endIndex: number;
}

export function startsWithAddress(text: string): boolean {
  return LEADING_ADDRESS.test(text);
}

/** Reads the name in `address@bank (NAME)` or `address@bank-NAME`. `text` follows the address. */
function readNameAfterAddress(text: string): Payer | null {
  const separator = ADDRESS_NAME_SEPARATOR.exec(text)?.[0];
  if (separator === undefined) {
    return null;
  }
  const rest = ` ${text.slice(separator.length)}`;
  const name = rest.slice(1, measureName(rest));
  return /\d\d|@|bank/i.test(name) ||
    name.split(' ').some(isProseWord) ||
    listUnknownWords(name).length === 0
    ? null
    : { name: cleanPayerName(name), length: separator.length + name.length };
}

/** Prefers the name where the bank prints both a name and an address. */
export function readPayer(text: string): Payer {
  const address = LEADING_ADDRESS.exec(text)?.[0];
  const length = address?.length ?? measureName(text);
  const followingName = address && readNameAfterAddress(text.slice(length));
  if (followingName) {
    return { name: followingName.name, length: length + followingName.length };
  }
  const payer = cleanPayerName(text.slice(0, length)).replace(
    DAMAGED_ADDRESS,
    '$1@$2'
  );
  const match = containsUpiAddress(payer)
    ? NAME_BEFORE_ADDRESS.exec(payer)
    : null;
  return {
    name: match ? cleanPayerName(match[1] ?? match[2] ?? '') : payer,
    length,
  };
}
