import { memoizeByString } from '../../../utils/memoize';
import { ALERT_WORDS, BRAND_WORDS, NAME_WORDS } from './alertWords';
import { DENIAL, OTHER_RAIL, OTHER_SUBJECT } from './otherWords';

type WordKind = 'alert' | 'brand' | 'otherCredit' | 'unknown';

// Latin letters that touch a digit belong to a date or an account number, and `XX` is a mask.
const WORD = /\b(?!x+\b)[a-z]{2,}\b|[\u0600-\u0963\u0970-\u0dff]+/gi;
const JOINED_BALANCE_LABEL = /^(?:ac|avl|avbl|clr|curr|tot)bal$/;
const BANK_OR_APP = /\b(?:bank|sfb|upi|qr|pay|app)\b/i;

export function hasOtherCreditWord(text: string): boolean {
  return DENIAL.test(text) || OTHER_SUBJECT.test(text) || OTHER_RAIL.test(text);
}

const getWordKind = memoizeByString((word): WordKind => {
  const lowerCaseWord = word.toLowerCase();
  if (
    ALERT_WORDS.has(lowerCaseWord) ||
    JOINED_BALANCE_LABEL.test(lowerCaseWord)
  ) {
    return 'alert';
  }
  if (BRAND_WORDS.has(lowerCaseWord) || lowerCaseWord.endsWith('bank')) {
    return 'brand';
  }
  return hasOtherCreditWord(word) ? 'otherCredit' : 'unknown';
});

function isBankingWord(word: string): boolean {
  const kind = getWordKind(word);
  return kind === 'alert' || kind === 'otherCredit';
}

/** Returns the words of `text` that are neither alert words nor part of a bank's name. */
export function listUnknownWords(text: string): string[] {
  return (text.match(WORD) ?? []).filter((word) => {
    const kind = getWordKind(word);
    return kind !== 'alert' && kind !== 'brand';
  });
}

/** True for a phrase such as "IMPS Fund transfer", which has words and only banking words. */
export function isBankPhrase(text: string): boolean {
  return (
    !text.includes('@') && (text.match(WORD)?.every(isBankingWord) ?? false)
  );
}

/** True for a banking word in lower case or an Indian script. A name would capitalise it. */
export function isProseWord(word: string): boolean {
  return (
    word === word.toLowerCase() && !NAME_WORDS.has(word) && isBankPhrase(word)
  );
}

/** True for "Axis Bank" and "BHIM SBI Pay", but not for "BHIM" or "DHANLAXMI", which are also people. */
export function isBankName(text: string): boolean {
  return BANK_OR_APP.test(text) && listUnknownWords(text).length === 0;
}
