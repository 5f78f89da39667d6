import type { TFunction } from 'i18next';
import { convertToAsciiDigits } from '../../utils/digits';
import { splitPaise } from '../../utils/money';
import { splitNameWords } from '../../utils/names';

// A payer chooses the name, so a long one or one with digits could voice a second amount.
const MAX_SPOKEN_WORDS = 4;
const UNSPOKEN_WORD = /^[a-z]$|[\d₹*]/i;

/** Speech engines spell out words in capitals letter by letter. */
function convertToSpokenCase(word: string): string {
  return word === word.toUpperCase()
    ? word.charAt(0) + word.slice(1).toLowerCase()
    : word;
}

/** Returns `partyName` without titles, initials, digits and UPI addresses. */
function getSpokenName(partyName: string): string {
  return splitNameWords(convertToAsciiDigits(partyName))
    .filter((word) => !UNSPOKEN_WORD.test(word))
    .slice(0, MAX_SPOKEN_WORDS)
    .map(convertToSpokenCase)
    .join(' ');
}

function formatSpokenAmount(t: TFunction, amountPaise: number): string {
  const { rupees, paise } = splitPaise(amountPaise);
  const spokenRupees = t('voice.rupees', { count: rupees });
  const spokenPaise = t('voice.paise', { count: paise });
  if (paise === 0) {
    return spokenRupees;
  }
  return rupees === 0
    ? spokenPaise
    : t('voice.rupeesAndPaise', { rupees: spokenRupees, paise: spokenPaise });
}

export function formatPaymentSentence(
  t: TFunction,
  amountPaise: number,
  partyName: string
): string {
  const amount = formatSpokenAmount(t, amountPaise);
  const name = getSpokenName(partyName);
  return name === ''
    ? t('voice.received', { amount })
    : t('voice.receivedFrom', { amount, name });
}

export function formatBacklogSentence(
  t: TFunction,
  count: number,
  totalPaise: number
): string {
  return t('voice.backlog', {
    count,
    amount: formatSpokenAmount(t, totalPaise),
  });
}
