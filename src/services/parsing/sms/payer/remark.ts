import { compileGlobalPattern, compilePattern } from '../../patterns';
import { REFERENCE_PREFIX } from '../../vocabulary';

const REMARK_LABEL = compilePattern(
  '\\b(?:remarks?|rmks?|note|msg|message|memo|comments?|purpose) ?(?:[:="\'“]|- )',
  '\\bpayer remark|\\bfor "(?!upi)',
  ', info:(?! ?upi)(?<=\\bupi\\b.{1,120})',
  '[.,;] (?:note|remarks?) (?<=\\d{12}.{1,80})'
);
const PAYER_WORD =
  /\b(?:from|by(?! rs| inr| ₹| upi| transfer)|payer|sender|remitter|paid|sent|has credited)\b/i;
const LABEL_PREFIX =
  /\b(?:with (?:the |a )?)?(?:(?:payer|sender|customer)(?:'s)? )?$/i;
const LONG_NUMBER = /\d{12}(?![\d@])/;
const LABELLED_REFERENCE = compileGlobalPattern(
  `(?<![\\w/-])(?:(?:imps|neft|rtgs) )?${REFERENCE_PREFIX}\\d{12}\\b`
);

/**
 * Returns `message` up to the payer's remark, whose end is unknown. Where the bank prints the
 * reference only after the remark, the last one is kept: the payer can have typed an earlier one.
 */
export function removeRemark(message: string): string {
  const remarkIndex = message.search(REMARK_LABEL);
  if (remarkIndex <= 0) {
    return message;
  }
  const text = message.slice(0, remarkIndex).replace(LABEL_PREFIX, '');
  if (message.search(LONG_NUMBER) < remarkIndex) {
    return text;
  }
  // With no payer to have typed it, the remark may be the bank's narration or its reason for the credit.
  if (!PAYER_WORD.test(text)) {
    return message;
  }
  const reference = message.slice(remarkIndex).match(LABELLED_REFERENCE)?.pop();
  return reference === undefined ? text : `${text};${reference}`;
}
