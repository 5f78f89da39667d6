import { MAX_NAME_LENGTH } from '../../../protocol/records';
import { formatDecimalAmount, parseAmountInput } from '../../utils/money';
import { collapseWhitespace, truncateText } from '../../utils/text';
import { listValues, splitQuery, type QueryParameter } from './linkQuery';

export const UPI_LINK_PREFIX = 'upi://pay';

/** Why the amount that a code carries cannot be shown in rupees. */
export type AmountProblem = 'unreadable' | 'tooLarge' | 'foreignCurrency';

export interface UpiPayee {
  address: string;
  name: string | null;
  amountPaise: number | null;
  amountProblem: AmountProblem | null;
  /** The code as scanned, with its prefix lowercased: Android matches it case-sensitively. */
  link: string;
}

/** The capacity of the largest QR code, in alphanumeric characters. */
const MAX_CODE_LENGTH = 4296;
const LINK_START = /^upi:\/\/pay\/?\?/i;
// ASCII only, so that a look-alike letter cannot disguise the address.
const ADDRESS = /^[\w.-]+@[\w.-]+$/;
// Control, zero-width and bidirectional characters. Indian scripts need U+200C and U+200D.
const INVISIBLE_CHARACTERS =
  /[^\s -~\u00a0-\uffff]|[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

function splitLink(link: string) {
  const queryIndex = link.indexOf('?') + 1;
  return {
    base: link.slice(0, queryIndex),
    parameters: splitQuery(link.slice(queryIndex)),
  };
}

function readName(parameters: readonly QueryParameter[]): string | null {
  const [name = ''] = listValues(parameters, 'pn');
  const visibleName = collapseWhitespace(
    name.replace(INVISIBLE_CHARACTERS, '')
  );
  return truncateText(visibleName, MAX_NAME_LENGTH) || null;
}

function readAmount(
  parameters: readonly QueryParameter[]
): Pick<UpiPayee, 'amountPaise' | 'amountProblem'> {
  const currencies = listValues(parameters, 'cu');
  if (currencies.some((currency) => currency.toUpperCase() !== 'INR')) {
    return { amountPaise: null, amountProblem: 'foreignCurrency' };
  }
  const [amount = '', ...otherAmounts] = listValues(parameters, 'am');
  if (otherAmounts.length > 0) {
    return { amountPaise: null, amountProblem: 'unreadable' };
  }
  const result = parseAmountInput(amount.replace(/(\.\d\d)0+$/, '$1'));
  if (result.isValid) {
    return { amountPaise: result.amountPaise, amountProblem: null };
  }
  switch (result.error) {
    case 'empty':
    case 'zero':
      return { amountPaise: null, amountProblem: null };
    case 'tooLarge':
      return { amountPaise: null, amountProblem: 'tooLarge' };
    default:
      return { amountPaise: null, amountProblem: 'unreadable' };
  }
}

/** Returns the payee of a scanned `upi://pay` code, or null for any other code. */
export function parseUpiLink(code: string): UpiPayee | null {
  const trimmedCode = code.trim();
  if (trimmedCode.length > MAX_CODE_LENGTH || !LINK_START.test(trimmedCode)) {
    return null;
  }
  const link = UPI_LINK_PREFIX + trimmedCode.slice(UPI_LINK_PREFIX.length);
  const { parameters } = splitLink(link);
  const [address = '', ...otherAddresses] = listValues(parameters, 'pa');
  // With two addresses, the UPI app could pay the one that was not shown.
  if (!ADDRESS.test(address) || otherAddresses.length > 0) {
    return null;
  }
  return {
    address,
    name: readName(parameters),
    ...readAmount(parameters),
    link,
  };
}

/**
 * Returns the link for the UPI app. It is `payee.link` when `amountPaise` is null or
 * the code's own. Otherwise `am` is replaced and `sign`, which covered it, is dropped.
 */
export function createHandOverLink(
  payee: UpiPayee,
  amountPaise: number | null
): string {
  if (amountPaise === null || amountPaise === payee.amountPaise) {
    return payee.link;
  }
  const { base, parameters } = splitLink(payee.link);
  const unsigned = parameters.filter(({ key }) => key !== 'sign');
  // Android ends the query at an unencoded `#`, so `am` must come before one.
  const amountIndex = unsigned.findIndex(
    ({ key, source }) => key === 'am' || source.includes('#')
  );
  const pairs = unsigned
    .filter(({ key }) => key !== 'am')
    .map(({ source }) => source);
  pairs.splice(
    amountIndex === -1 ? pairs.length : amountIndex,
    0,
    `am=${formatDecimalAmount(amountPaise)}`
  );
  return base + pairs.join('&');
}
