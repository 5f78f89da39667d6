import { convertToAsciiDigits } from '../../utils/digits';

const NEEDS_NORMALIZING = /[^\n -~₹]|[\n ][\n ]/;
// Keycap marks, variation selectors, direction marks and zero-width spaces. Joiners stay: Indian names use them.
const INVISIBLE_MARKS =
  /\u20e3|\ufe0e|\ufe0f|[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

// Circled digits that NFKC leaves alone, in rows from 0 to 9.
const DINGBAT_DIGITS = '⓿❶❷❸❹❺❻❼❽❾⓿➀➁➂➃➄➅➆➇➈⓿➊➋➌➍➎➏➐➑➒⓿⓵⓶⓷⓸⓹⓺⓻⓼⓽';
const DINGBAT_DIGIT = new RegExp(`[${DINGBAT_DIGITS}]`, 'g');
const UNDERLINED_DIGIT = /(\d)[\u0300-\u036f]+/g;

/** Returns `text` with ASCII digits, and with each run of whitespace as one space or line break. */
export function normalizeMessage(text: string): string {
  if (!NEEDS_NORMALIZING.test(text)) {
    return text.trim();
  }
  return convertToAsciiDigits(text.normalize('NFKC'))
    .replace(INVISIBLE_MARKS, '')
    .replace(DINGBAT_DIGIT, (digit) =>
      String(DINGBAT_DIGITS.indexOf(digit) % 10)
    )
    .replace(UNDERLINED_DIGIT, '$1')
    .replace(/🔟/g, '10')
    .replace(/’/g, "'")
    .replace(/\s{2,}|[^\S ]/g, (run) => (run.includes('\n') ? '\n' : ' '))
    .trim();
}
