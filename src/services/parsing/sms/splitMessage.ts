import { findNarration } from './narration';
import { findPayer } from './payer';

export interface MessageParts {
  payerName: string;
  /** The bank's own words: the message without names, UPI addresses and the remark. */
  bankText: string;
  textWithoutRemark: string;
}

/** Stands for the payer's name in `bankText`. A UPI address leaves only its `@`. */
export const PAYER_MARK = '§';

const REMARK_LABEL =
  /\b(?:(?:payer )?(?:remarks?|rmks?)|note|msg|message|comments?|purpose) ?(?:[:"']|- )(?! ?upi\/)|\bpayer remark/i;
const OWNER_GREETING = /^(?:Dear|Hi) (?![A-Z ]*UPI)[A-Z .&/]{2,40},/;
const ADDRESS = /(?<![\w.*-])[\w.*-]+@[a-z0-9]+(?:\.ifsc\.npci)?/gi;

function removeRemark(text: string): string {
  const remarkIndex = text.search(REMARK_LABEL);
  return remarkIndex > 0 ? text.slice(0, remarkIndex) : text;
}

/** Separates what the payer controls from what the bank wrote, so that only the latter is judged. */
export function splitMessage(message: string): MessageParts {
  const text = removeRemark(message);
  const narration = findNarration(text);
  const prose = narration
    ? `${text.slice(0, narration.startIndex)};${narration.bankText}${narration.mayHaveRemark ? '' : text.slice(narration.endIndex)}`
    : text;
  const payer = findPayer(prose);

  let bankText = payer
    ? prose.slice(0, payer.startIndex) +
      (payer.name.includes('@') ? '@' : PAYER_MARK) +
      prose.slice(payer.endIndex)
    : prose;
  if (/\w@/.test(bankText)) {
    bankText = bankText.replace(ADDRESS, '@');
  }
  return {
    payerName: (narration?.payerName || payer?.name) ?? '',
    bankText: bankText.replace(OWNER_GREETING, ''),
    textWithoutRemark: narration?.mayHaveRemark
      ? text.slice(0, narration.endIndex)
      : text,
  };
}
