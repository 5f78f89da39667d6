import { memoizeByString } from '../../../utils/memoize';
import { containsUpiAddress } from '../../../utils/names';
import { compilePattern, joinWords } from '../patterns';
import { isPaymentAppName } from '../paymentCompanies';
import {
  ALERT_WORDS,
  BRAND_WORDS,
  FUNCTION_WORDS,
  NAME_WORDS,
} from './alertWords';
import { DENIAL, OTHER_RAIL, OTHER_SUBJECT } from './otherWords';

type WordKind = 'alert' | 'name' | 'otherCredit' | 'unknown';

// Latin letters that touch a digit belong to a date or an account number, and `XX` is a mask.
const WORD = /\b(?!x+\b)[a-z]{2,}\b|[\u0600-\u0963\u0970-\u0dff]+/gi;
const JOINED_BALANCE_LABEL = /^(?:ac|avl|avbl|clr|curr|tot)bal$/;
const JOINED_BANK_NAME = /.bank$/;
const BANK_OR_APP = /\b(?:bank(?:ing)?|sfb|upi|qr|pay|app)\b/i;
const CHANNEL_WORD = compilePattern(
  joinWords(
    'upi|unified|imps|neft|rtgs|vpa|mob|mb|onl|transfer|trf|tfr|payment|transaction|txn|credit|cr|deposit|clearing',
    'scan|account|acct?|savings?|sb|ca|branch|customer|user|sender|payer|^(?:you|us)$|ref|rrn|utr|no|success(?:ful)?'
  )
);

export function hasOtherCreditWord(text: string): boolean {
  return DENIAL.test(text) || OTHER_SUBJECT.test(text) || OTHER_RAIL.test(text);
}

const getWordKind = memoizeByString((word): WordKind => {
  const lowerCaseWord = word.toLowerCase();
  if (
    BRAND_WORDS.has(lowerCaseWord) ||
    NAME_WORDS.has(lowerCaseWord) ||
    JOINED_BANK_NAME.test(lowerCaseWord)
  ) {
    return 'name';
  }
  if (
    ALERT_WORDS.has(lowerCaseWord) ||
    JOINED_BALANCE_LABEL.test(lowerCaseWord)
  ) {
    return 'alert';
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
    return kind !== 'alert' && kind !== 'name';
  });
}

export function hasBankingWord(text: string): boolean {
  return text.match(WORD)?.some(isBankingWord) ?? false;
}

/** True for a phrase such as "IMPS Fund transfer", which has words and only banking words. */
export function isBankPhrase(text: string): boolean {
  return (
    !containsUpiAddress(text) &&
    (text.match(WORD)?.every(isBankingWord) ?? false)
  );
}

/** True for "Fund Transfer", but not for "HAPPY" or "MERCHANT", which are also people. */
export function isChannelPhrase(text: string): boolean {
  return (
    isBankPhrase(text) &&
    (CHANNEL_WORD.test(text) || text === text.toLowerCase())
  );
}

/** True for a banking word in lower case or an Indian script. */
export function isUncapitalisedBankWord(word: string): boolean {
  return word === word.toLowerCase() && word !== 'and' && isBankPhrase(word);
}

/** True for a word that continues a sentence. In a name it would be capitalised, as a noun need not be. */
export function isProseWord(word: string): boolean {
  return (
    word === word.toLowerCase() &&
    !containsUpiAddress(word) &&
    (FUNCTION_WORDS.has(word) || DENIAL.test(word))
  );
}

/** True for "Axis Bank" and "BHIM SBI Pay", but not for "BHIM" or "DHANLAXMI", which are also people. */
export function isBankName(text: string): boolean {
  return (
    BANK_OR_APP.test(text) &&
    !isPaymentAppName(text) &&
    listUnknownWords(text).length === 0
  );
}
