import { MAX_NAME_LENGTH } from '../../../../../protocol/records';
import {
  compileGlobalPattern,
  compilePattern,
  joinAlternatives,
} from '../../patterns';
import { ACCOUNT, CURRENCY, NAME_ABBREVIATION } from '../../vocabulary';
import {
  isBankPhrase,
  isUncapitalisedBankWord,
} from '../../words/classifyWords';
import { readPayer, type PayerSpan } from './payerName';

const PAYMENT = `(?:you )?(?:(?:an? )?(?:upi )?(?:payment|transfer|amount|sum) of )?${CURRENCY}`;
/** What follows a payer who is named first. */
const LEAD_OUT = compileGlobalPattern(
  ` ${joinAlternatives(
    `(?:has |have )?(?:just |successfully )?(?:sent|paid|transferred|remitted|made|deposited|(?<=has )credited|credited(?=.{1,24} to your )) (?:${PAYMENT}|(?:it )?(?:to )?your |you\\b)`,
    '(?:has )?(?:approved|accepted|paid|scanned) (?:yo)?ur ',
    `(?:a/c [x*\\d]+ )?(?:is )?debited(?=[.;,]| \\(| upi| rrn|.{0,32} and (?:credited to )?your )`,
    '(?:की (?:ओर|तरफ) से|के द्वारा|से|ने|द्वारा|कडून|यांच्याकडून|se|ne|dwara)[ .,]'
  )}`
);
/** Matches everything before the name. */
const BEFORE_NAME = compilePattern(
  `^(?:[^]*${joinAlternatives(
    '[,:;!|\\n] ?| - |inform (?:you )?that |a/c of ',
    `\\.(?<!\\b${NAME_ABBREVIATION}\\.) `,
    '(?:\\d[-/:.,\\w]*\\d|[x*]\\d+|\\d(?= and | & ))\\.? (?:and |& |of )?'
  )})?(?:(?:your )?customer |sender |payer |vpa |aa?pko )?`
);
const NOT_A_PAYER = compilePattern(
  `${ACCOUNT}|[x*]\\d{3,8}$|(?<!@)\\b(?:bank|upi|qr)$|^${CURRENCY}[ .]*\\d`
);

function readPayerBefore(text: string, endIndex: number): PayerSpan | null {
  const words = text
    .slice(Math.max(endIndex - MAX_NAME_LENGTH, 0), endIndex)
    .replace(BEFORE_NAME, '')
    .split(' ');
  const payerText = words
    .slice(words.map(isUncapitalisedBankWord).lastIndexOf(true) + 1)
    .join(' ');
  const { name } = readPayer(payerText);
  return name === '' || NOT_A_PAYER.test(payerText) || isBankPhrase(payerText)
    ? null
    : { name, startIndex: endIndex - payerText.length, endIndex };
}

/** Finds the payer in "NAME has sent Rs.40", "credited; NAME debited." and "NAME से". */
export function findLeadingPayer(text: string): PayerSpan | null {
  LEAD_OUT.lastIndex = 0;
  for (let match = LEAD_OUT.exec(text); match; match = LEAD_OUT.exec(text)) {
    const payer = readPayerBefore(text, match.index);
    if (payer) {
      return payer;
    }
  }
  return null;
}
