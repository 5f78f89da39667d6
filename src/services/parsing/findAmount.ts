import { compilePattern } from './patterns';
import { parsePrintedAmount } from './paymentFacts';
import { CURRENCY } from './vocabulary';

const NUMBER = '\\d(?:[\\d,.]{0,24}\\d)?';
const AMOUNT = new RegExp(
  `${CURRENCY}\\.?[\\s:]{0,3}(${NUMBER}|\\.\\d\\d?)`,
  'gi'
);
const BALANCE_BEFORE =
  /(?:bal|balance|limit|lmt)\b(?: in (?:your |the )?(?:a\/c|account)[ x*\d]{0,12})?[a-z\s.:-]{0,5}$/i;
const LABEL_LENGTH = 40;
// Anything else means that the number goes on: `Rs.4☆7`, `Rs 5O0`, `Rs 1 250`, `Rs 2 lakh`.
const AMOUNT_END = compilePattern(
  '^$',
  '^\\s(?!\\d{3}(?:\\.\\d|\\s)|(?:lakh|lac|crore)s?\\b)',
  '^[.,;:!/()|-]',
  '^(?:credited|received|deposited|cr|is|has|on|in|to|by|from)'
);

/** Returns the first amount that is not a balance: undefined if none, null if partly readable. */
export function findAmount(text: string): number | null | undefined {
  AMOUNT.lastIndex = 0;
  for (let match = AMOUNT.exec(text); match; match = AMOUNT.exec(text)) {
    const labelStart = Math.max(match.index - LABEL_LENGTH, 0);
    if (!BALANCE_BEFORE.test(text.slice(labelStart, match.index))) {
      return AMOUNT_END.test(text.slice(AMOUNT.lastIndex))
        ? parsePrintedAmount(match[1] ?? '')
        : null;
    }
  }
  return undefined;
}
