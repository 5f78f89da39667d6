import { containsUpiAddress } from '../../../../utils/names';
import { joinAlternatives } from '../../patterns';
import { BARE_ADDRESS } from '../../upiAddress';
import { isBankName, listUnknownWords } from '../../words/classifyWords';
import { readPayer, type PayerSpan } from './payerName';

const DELIMITER = '[|•·,] ?| - ';
const BARE_FIELD = new RegExp(
  `(?:\\d |${DELIMITER})${joinAlternatives(
    `(${BARE_ADDRESS})`,
    // A capitalised field between two delimiters.
    `(?<=[|•·] ?|\\d, | - )([^\\sa-z\\d|,:-][^|•·,:\\n]{1,60}?)(?= ?(?:${DELIMITER}))`
  )}`,
  'g'
);

/** Finds the payer that no word introduces, as in "Cr Rs.40 | ASHA RAO | UPI Ref …". */
export function findBarePayer(text: string): PayerSpan | null {
  if (!/upi|@/i.test(text)) {
    return null;
  }
  BARE_FIELD.lastIndex = 0;
  for (
    let match = BARE_FIELD.exec(text);
    match;
    match = BARE_FIELD.exec(text)
  ) {
    const field = match[1] ?? match[2] ?? '';
    const endIndex = match.index + match[0].length;
    const { name, length } = readPayer(field);
    const isName =
      !/\d\d/.test(name) &&
      !isBankName(name) &&
      listUnknownWords(name).length > 0;
    if (length === field.length && (containsUpiAddress(name) || isName)) {
      return { name, startIndex: endIndex - length, endIndex };
    }
  }
  return null;
}
