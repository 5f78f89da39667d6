import { containsUpiAddress } from '../../../../utils/names';
import { compilePattern } from '../../patterns';
import {
  isBankPhrase,
  isChannelPhrase,
  listUnknownWords,
} from '../../words/classifyWords';
import { STRONG_DENIAL } from '../../words/otherWords';

export type NarrationLayout = 'payerFirst' | 'addressThenName' | 'unknown';

const STANDARD_TEXT = compilePattern(
  // What payment apps write when the payer leaves no remark.
  '^(?:payment|paid|sent|pay to|no remarks?|na|null|verified (?:paytm )?merchant|collect request)(?: |$)',
  // The payer's bank, which may be cut short.
  'bank(?: of [a-z]+| ltd)?$|^(?:state ban|kotak mah)'
);
const TYPED_AMOUNT = /^(?:Rs|₹)[. ]*\d/;

function mayBeName(field: string): boolean {
  return !(
    containsUpiAddress(field) ||
    STANDARD_TEXT.test(field) ||
    TYPED_AMOUNT.test(field) ||
    (isChannelPhrase(field) && listUnknownWords(field).length === 0)
  );
}

/** True for "tea" and "milk bill", but not for "asha rao". */
function isLowerCaseRemark(field: string): boolean {
  const words = field.split(' ');
  return (
    /^[a-z]/.test(field) && (words.length === 1 || words.some(isBankPhrase))
  );
}

/**
 * Returns the payer's name, or else address, from a narration's first two free-text fields.
 * Where the layout is unknown, a remark can stand first, and only its spelling tells it from a name.
 * One such as "reversal" may be the bank's, so it is returned for `mayBePurpose` to see.
 */
export function selectPayer(
  [first = '', second = '']: string[],
  layout: NarrationLayout
): string {
  const field =
    layout === 'addressThenName' && containsUpiAddress(first) ? second : first;
  const isName =
    field !== '' &&
    mayBeName(field) &&
    !(
      layout === 'unknown' &&
      isLowerCaseRemark(field) &&
      !STRONG_DENIAL.test(field)
    );
  return isName ? field : ([first, second].find(containsUpiAddress) ?? '');
}
