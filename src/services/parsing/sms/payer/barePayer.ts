import { joinAlternatives } from '../../patterns';
import { UPI_ADDRESS } from '../../vocabulary';
import { isBankName, listUnknownWords } from '../../words/classifyWords';
import { isAddress, readPayer, type PayerSpan } from './payerName';

const DELIMITER = '[|•·,] ?| - ';
const BARE_FIELD = new RegExp(
  `(?:\\d |${DELIMITER})${joinAlternatives(
    // An address, but not SBI's "credited@SBI".
    `((?!(?:cred|deb)ited@)${UPI_ADDRESS})`,
    // A capitalised field between two delimiters.
    `(?<=[|•·] ?|\\d, | - )([^\\sa-z\\d|,:-][^|•·,:\\n]{1,60}?)(?= ?(?:${DELIMITER}))`
  )}`,
  'g'
);

/** Finds the payer that no word introduces, as in "Cr Rs.40 | ASHA RAO | UPI Ref …". */
export function findBarePayer(text: string): PayerSpan | null {
  if (!/upi/i.test(text)) {
    return null;
  }
  for (const match of text.matchAll(BARE_FIELD)) {
    const field = match[1] ?? match[2] ?? '';
    const endIndex = match.index + match[0].length;
    const { name, length } = readPayer(field);
    const isName =
      !/\d\d/.test(name) &&
      !isBankName(name) &&
      listUnknownWords(name).length > 0;
    if (length === field.length && (isAddress(name) || isName)) {
      return { name, startIndex: endIndex - length, endIndex };
    }
  }
  return null;
}
