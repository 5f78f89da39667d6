import {
  compileGlobalPattern,
  compilePattern,
  cutAtPattern,
  joinWords,
} from '../../patterns';
import { ACCOUNT, CURRENCY, NAME_ABBREVIATION } from '../../vocabulary';
import {
  ADVICE_SIGN,
  ADVICE_START,
  BOILERPLATE,
} from '../../words/adviceWords';
import { DENIAL, OTHER_RAIL, STRONG_DENIAL } from '../../words/otherWords';

export interface TemplateParts {
  /** The clauses about the transaction, one a line. */
  statement: string;
  /** The statement with the greetings, slogans and signature around it. */
  textWithoutAdvice: string;
}

const ABBREVIATION = `(?:\\b(?:${NAME_ABBREVIATION}|rs|inr|no|ref|ac|acct|amt|avl|avail|clr|bal|dt|id|txn|re?cv?d|incl)|रु|रू|सं|नं|क्र|दि)`;
const SENTENCE = compileGlobalPattern(
  `(?:[^.!?।\\n]|\\.(?=\\.*\\d)|(?<=${ABBREVIATION})\\.|(?<=\\b[cd]r)\\.(?= ?(?:${CURRENCY}|(?:to|in|by|from|with)\\b)))+[.!?।]*`
);
const SIGNATURE = /[-|][^\d|]*$/;
const TRANSACTION =
  '(?:upi )?(?:amount|amt|money|funds|payment|credit(?! card)|transfer|transaction|tran|txn|(?<=(?:your|the|this) )(?:order|purchase|cheque))';
const REFERS_TO_TRANSACTION = compilePattern(
  `^\\W*${joinWords(
    `(?:this|it)(?: is| was| has| will|'s)|(?:this |the )?${TRANSACTION}(?! on hold:? ${CURRENCY})`,
    'status|type|nature|mode|channel|reason|info|details|desc|description|narration|particulars',
    'credited|received|deposited|debited|sent|paid|towards|against|being(?! a )'
  )}`,
  `\\b(?:your|the) (?:earlier |previous |recent )?${TRANSACTION}\\b.{0,40} (?:is|was|has|had|could|did|failed)`,
  '\\byour .{1,60} (?:was|were|has been|have been|got|is now) ',
  '\\bthank(?:s| you) for (?:pay|repay|your payment|using (?:imps|neft|rtgs))',
  `${ACCOUNT}.{0,32} (?:cred|deb)ited|(?:amount|amt|min|minimum|total) due`,
  '\\d{12}|\\bupi[:/]|\\bcard (?:no\\.? |ending )?[x*]*\\d{4}'
);
const CONTINUES_STATEMENT = compilePattern(
  `^\\W*${joinWords('to|from|by|via|for|as')}`,
  joinWords(
    '(?:cred|deb)it(?:ed)?(?! card)|received|deposited|sent|paid|incoming|inward'
  ),
  'जमा|प्राप्त'
);
const LABELLED_VALUE = /^\W*(?:(?:to|from) |[a-z ]{2,24}:)/i;
const MAX_LABEL_WORDS = 4;
const OMITTED: TemplateParts = { statement: '', textWithoutAdvice: '' };

/** Returns `text` up to the first advice that starts at or after `startIndex`. */
function removeAdvice(text: string, startIndex: number): string {
  return (
    text.slice(0, startIndex) +
    cutAtPattern(text.slice(startIndex), ADVICE_START)
  );
}

/** A sentence with a fact may end in advice, and the last of them in the bank's signature. */
function splitFactSentence(
  sentence: string,
  lastFactOffset: number,
  hasLastFact: boolean
): TemplateParts {
  const text = removeAdvice(sentence, lastFactOffset);
  const signature =
    (hasLastFact && SIGNATURE.exec(text.slice(lastFactOffset))?.[0]) || '';
  return {
    statement: DENIAL.test(signature)
      ? text
      : text.slice(0, text.length - signature.length),
    textWithoutAdvice: text,
  };
}

function splitOtherSentence(
  sentence: string,
  isFooter: boolean
): TemplateParts {
  const text = BOILERPLATE.test(sentence) ? '' : removeAdvice(sentence, 0);
  if (REFERS_TO_TRANSACTION.test(text)) {
    return { statement: text, textWithoutAdvice: text };
  }
  const isDenial = STRONG_DENIAL.test(text);
  const isAdvice =
    (ADVICE_SIGN.test(sentence) && (isFooter || !isDenial)) ||
    (text !== sentence && !isDenial);
  // "Reversal." labels this transaction. A longer footer is a notice or an advert.
  const isLabel =
    text.trim().split(' ').length <= MAX_LABEL_WORDS && !/\d/.test(text);
  if (
    isAdvice ||
    (isFooter &&
      !isLabel &&
      !isDenial &&
      !OTHER_RAIL.test(text) &&
      !LABELLED_VALUE.test(text))
  ) {
    return OMITTED;
  }
  const isStatement =
    CONTINUES_STATEMENT.test(text) ||
    (isLabel && DENIAL.test(text.replace(/not!?$/i, '')));
  return { statement: isStatement ? text : '', textWithoutAdvice: text };
}

/** `factIndexes` are the positions in `template` of the amount, the reference and the payer. */
export function splitTemplate(
  template: string,
  factIndexes: number[]
): TemplateParts {
  const parts = { statement: '', textWithoutAdvice: '' };
  const lastFactIndex = Math.max(...factIndexes);
  for (const { 0: sentence, index } of template.matchAll(SENTENCE)) {
    const factOffsets = factIndexes
      .map((factIndex) => factIndex - index)
      .filter((offset) => offset >= 0 && offset < sentence.length);
    const { statement, textWithoutAdvice } =
      factOffsets.length > 0
        ? splitFactSentence(
            sentence,
            Math.max(...factOffsets),
            lastFactIndex < index + sentence.length
          )
        : splitOtherSentence(sentence, index > lastFactIndex);
    parts.statement += `${statement.trim()}\n`;
    parts.textWithoutAdvice += `${textWithoutAdvice.trim()}\n`;
  }
  return parts;
}
