import { containsUpiAddress } from '../../../../utils/names';
import { compilePattern, joinWords } from '../../patterns';
import {
  hasBankingWord,
  hasOtherCreditWord,
  isBankPhrase,
} from '../../words/classifyWords';
import { STRONG_DENIAL } from '../../words/otherWords';
import { PAYER_NAME_MARK } from '../marks';

const PURPOSE = compilePattern(
  `${joinWords('subsidy|pension|dividend|interest|payouts?|disburs[a-z]*|proceeds|pending|offer|not')}$`,
  `(?:${STRONG_DENIAL.source})[ \\d]*$`,
  joinWords(
    'salary|^(?:[0-9]+ )?(?:customers|payers|payments|transactions|txns)'
  )
);
// Case-sensitive: a name would capitalise them.
const SENTENCE_WORD = /\b(?:your|our|this|user|sweep)\b|[Xx*]{2}\d/;
const CAPITALISED_WORDS = /^(?:[A-Z][A-Za-z.]*(?: |$))*$/;
// Firms have addresses at a bank's own handle. Customers choose theirs at an app's, such as `ybl`.
const PURPOSE_ADDRESS =
  /(?:refund|cashback|reward|payout|settle).*@(?:(?!ok)[a-z]*bank|icici|sbi|kotak|indus|rbl)$/i;
const NAMED_AS_PAYER = compilePattern(
  `(?:from|frm|payer|sender|remitter|customer|name|\\d/)[ :=-]{0,3}${PAYER_NAME_MARK}`,
  `${PAYER_NAME_MARK} (?:(?:thru|through|via|using) upi|has|just|sent|paid|transferred)`
);

/**
 * True when `payerName` may be the reason for the credit. The less the message
 * says that it is a UPI payment from someone, the more of the name is suspect.
 */
export function mayBePurpose(
  payerName: string,
  bankText: string,
  isUpi: boolean
): boolean {
  if (containsUpiAddress(payerName)) {
    return PURPOSE_ADDRESS.test(payerName);
  }
  if (CAPITALISED_WORDS.test(payerName) && !hasBankingWord(payerName)) {
    return false;
  }
  if (
    PURPOSE.test(payerName) ||
    SENTENCE_WORD.test(payerName) ||
    (isBankPhrase(payerName) && hasOtherCreditWord(payerName))
  ) {
    return true;
  }
  if (!isUpi && !/\brrn\b/i.test(bankText)) {
    return hasOtherCreditWord(payerName);
  }
  const firstAndLastWord = payerName.replace(/ .* /, ' ');
  return (
    !(isUpi && NAMED_AS_PAYER.test(bankText)) &&
    hasOtherCreditWord(firstAndLastWord)
  );
}
