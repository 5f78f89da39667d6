import { compilePattern, joinWords } from '../../patterns';
import { ACCOUNT, CURRENCY } from '../../vocabulary';
import { ADVICE_SIGN, BOILERPLATE } from '../../words/adviceWords';
import { DENIAL, OTHER_RAIL, STRONG_DENIAL } from '../../words/otherWords';

/**
 * A `statement` is about the transaction, and every word of it counts. In an `aside`,
 * such as a greeting, only a word for another kind of credit does. `advice` is not read.
 */
export type SentenceKind = 'statement' | 'aside' | 'advice';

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
// Up to four words, such as "Reversal." A slogan ends in an exclamation mark.
const CAPTION = /^\s*(?:[^\s\d]+ ){0,3}[^\s\d]*\s*$/;

function isDenyingCaption(text: string): boolean {
  return (
    CAPTION.test(text) &&
    (text.endsWith('!') ? STRONG_DENIAL : DENIAL).test(text)
  );
}

/** Any other sentence after the last fact is a notice or an advert. */
function mayQualifyTransaction(footer: string): boolean {
  return [CAPTION, LABELLED_VALUE, STRONG_DENIAL, OTHER_RAIL].some((pattern) =>
    pattern.test(footer)
  );
}

/** Classifies a `sentence` that has no amount, reference or payer. `text` is its part before any advice. */
export function classifySentence(
  sentence: string,
  text: string,
  isFooter: boolean
): SentenceKind {
  if (BOILERPLATE.test(sentence)) {
    return 'advice';
  }
  if (REFERS_TO_TRANSACTION.test(text)) {
    return 'statement';
  }
  const hasAdviceSign = ADVICE_SIGN.test(sentence);
  if (isFooter && (hasAdviceSign || !mayQualifyTransaction(text))) {
    return 'advice';
  }
  if ((hasAdviceSign || text !== sentence) && !STRONG_DENIAL.test(text)) {
    return 'advice';
  }
  return CONTINUES_STATEMENT.test(text) || isDenyingCaption(text)
    ? 'statement'
    : 'aside';
}
