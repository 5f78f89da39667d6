import { compilePattern } from '../../patterns';
import { isBankPhrase, listUnknownWords } from '../../words/classifyWords';
import { isAddress } from './payerName';

const NOT_A_NAME = compilePattern(
  // What payment apps write when the payer leaves no remark.
  '^(?:payment|paid|sent|pay to|no remarks?|na|null|ph|phonepe)(?: |$)',
  // The payer's bank, which may be cut short.
  'bank(?: of [a-z]+| ltd)?$|^(?:state ban|kotak mah)'
);
const TYPED_AMOUNT = /^(?:Rs|₹)[. ]*\d/;
const CAPITALISED_NAME = /^[^a-z]+$|^\S+(?: [^a-z]\S*)+$/;

function mayBeName(field: string): boolean {
  return !(
    isAddress(field) ||
    NOT_A_NAME.test(field) ||
    TYPED_AMOUNT.test(field) ||
    (isBankPhrase(field) && listUnknownWords(field).length === 0)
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
 * Unless `startsWithPayer`, a remark can stand first, and only its spelling tells it from a name.
 */
export function selectPayer(
  [first = '', second = '']: string[],
  startsWithPayer: boolean
): string {
  if (mayBeName(first) && (startsWithPayer || !isLowerCaseRemark(first))) {
    return first;
  }
  if (
    mayBeName(second) &&
    CAPITALISED_NAME.test(second) &&
    listUnknownWords(second).length > 0
  ) {
    return second;
  }
  return [first, second].find(isAddress) ?? '';
}
