import { splitNameWords } from '../../utils/names';

export type NameAgreement = 'agree' | 'disagree' | 'unknown';

const LAST_LATIN_CODE = 0x24f;
const INDIC_BLOCK_SIZE = 0x80;

/** Returns 0 for Latin, otherwise the index of the word's 128-character Unicode block. */
function getScriptIndex(word: string): number {
  const code = word.charCodeAt(0);
  return code <= LAST_LATIN_CODE ? 0 : Math.floor(code / INDIC_BLOCK_SIZE);
}

/** Returns the comparable words of `name`, longest first. Empty for a UPI address. */
export function getComparableWords(name: string): string[] {
  return splitNameWords(name.toLowerCase().replace(/['’&]/g, '')).sort(
    (left, right) => right.length - left.length
  );
}

/** Longest words are matched first, so that an initial cannot take a full word's only match. */
function matchesEveryWord(
  words: readonly string[],
  candidates: readonly string[]
): boolean {
  const unmatched = [...candidates];
  return words.every((word) => {
    const index = unmatched.findIndex(
      (candidate) => candidate.startsWith(word) || word.startsWith(candidate)
    );
    if (index >= 0) {
      unmatched.splice(index, 1);
    }
    return index >= 0;
  });
}

/** Compares two results of `getComparableWords`. Banks truncate names and reorder their words. */
export function compareNames(
  left: readonly string[],
  right: readonly string[]
): NameAgreement {
  const [leftWord] = left;
  const [rightWord] = right;
  if (
    !leftWord ||
    !rightWord ||
    getScriptIndex(leftWord) !== getScriptIndex(rightWord)
  ) {
    return 'unknown';
  }
  return matchesEveryWord(left, right) || matchesEveryWord(right, left)
    ? 'agree'
    : 'disagree';
}

/* eslint-disable no-bitwise -- a bit set */

/** Returns the set of the first letters of `words`, modulo 32. */
export function hashInitials(words: readonly string[]): number {
  return words.reduce((bits, word) => bits | (1 << word.charCodeAt(0)), 0);
}

/** A quick necessary condition for agreement: one name has every initial of the other. */
export function canInitialsAgree(left: number, right: number): boolean {
  const common = left & right;
  return common !== 0 && (common === left || common === right);
}
