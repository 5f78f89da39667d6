import { compileGlobalPattern, compilePattern } from './patterns';
import { parsePrintedAmount } from './paymentFacts';
import { ACCOUNT, CURRENCY } from './vocabulary';

/** The position of an amount's digits in a text. */
export interface AmountSpan {
  startIndex: number;
  endIndex: number;
}

// A comma can also separate the amount from a date: `Rs.40,08-01-2027`.
const NUMBER = '\\d(?:(?:(?!,\\d{1,4}[-/]\\w{2,3}[-/]\\d)[\\d,.]){0,24}\\d)?';
const AMOUNT = compileGlobalPattern(
  `(${CURRENCY}(?: ?\\.(?!\\d\\d?\\b(?<= \\.\\d+)))?\\)?(?:[\\s:=]{0,3}| ?:?- ?))(${NUMBER}|\\.\\d\\d?)`,
  `(?<=(?:^|\\b(?:with|by|for|of|received|credited|amount|amt):? |में |से ))${NUMBER}(?= ?${CURRENCY}(?![\\s.:]{0,3}\\d))`
);
const OTHER_FIGURE_LABEL = compilePattern(
  `(?:bal|balance|limit|lmt)\\b(?: (?:in|of|for) [a-z ]{0,24}${ACCOUNT}(?: no)?[ .x*\\d]{0,20})?(?: after (?:this |the )?(?:txn|transaction|credit)(?! of))?(?: is)?(?: now)?[a-z\\s.:=(-]{0,5}$`,
  "\\b(?:avl|avbl|avlbl|avail|available|total|today's|day's|so far|fees?|charges?|up ?to)(?: (?:upi|qr|amt|amount|collections?|collected|received|sales?|today|so far|is))*[\\s.:=-]{0,3}$",
  '(?:शेष|बैलेंस|शिल्लक|कुल)(?: राशि)?[\\s.:-]{0,3}$'
);
const LABEL_LENGTH = 60;
// Anything else means that the number goes on: `Rs.4☆7`, `Rs 5O0`, `Rs 1 250`, `Rs 2 lakh`.
const AMOUNT_END = compilePattern(
  '^$',
  '^\\s(?!\\d{3}(?:\\.\\d|\\s)|(?:lakh|lac|crore)s?\\b)',
  '^[.,;:!/()[\\]|~+।-]',
  '^(?:credited|received|deposited|cr|inr|is|has|on|in|to|by|from|via|thru)'
);

/** Returns the amounts in `text` that are not labelled as a balance, total or fee. */
export function listAmounts(text: string): AmountSpan[] {
  return [...text.matchAll(AMOUNT)]
    .filter(
      ({ index }) =>
        !OTHER_FIGURE_LABEL.test(
          text.slice(Math.max(index - LABEL_LENGTH, 0), index)
        )
    )
    .map((match) => ({
      startIndex: match.index + (match[1] ?? '').length,
      endIndex: match.index + match[0].length,
    }));
}

/** Returns the amount at `span` in paise, or null if it is only partly readable. */
export function readAmount(text: string, span: AmountSpan): number | null {
  return AMOUNT_END.test(text.slice(span.endIndex))
    ? parsePrintedAmount(text.slice(span.startIndex, span.endIndex))
    : null;
}

/** Returns the first of `listAmounts` in paise: undefined if none, null if partly readable. */
export function findAmount(text: string): number | null | undefined {
  const [span] = listAmounts(text);
  return span && readAmount(text, span);
}
