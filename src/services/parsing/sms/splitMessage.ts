import { ADDRESS_MARK, PAYER_ADDRESS_MARK, PAYER_NAME_MARK } from './marks';
import { findPayers } from './payer/findPayers';
import { findNarration, type Narration } from './payer/narration';
import { isAddress, type PayerSpan } from './payer/payerName';
import { removeRemark } from './payer/remark';

export interface MessageParts {
  payerName: string;
  /** The bank's own words: the message without names, UPI addresses and the remark. */
  bankText: string;
  textWithoutRemark: string;
}

const OWNER_GREETING = /^(?:Dear|Hi) (?![A-Z ]*UPI)[A-Z .&/]{2,40},/;
// SBI writes "credited@SBI UPI".
const ADDRESS =
  /(?<![\w.*-])(?!credited@)[\w.*-]+@[a-z0-9]+(?:\.ifsc\.npci)?/gi;

/** The semicolon ends any name that precedes the narration. */
function replaceNarration(
  text: string,
  narration: Narration | null,
  payerText?: string
): string {
  if (!narration) {
    return text;
  }
  const { payerName, bankText, startIndex, endIndex } = narration;
  const payerField = payerName && `/${payerText ?? payerName}`;
  return `${text.slice(0, startIndex)};${bankText}${payerField}${text.slice(endIndex)}`;
}

function maskPayer(
  text: string,
  { name, startIndex, endIndex }: PayerSpan
): string {
  const mark = isAddress(name) ? PAYER_ADDRESS_MARK : PAYER_NAME_MARK;
  return text.slice(0, startIndex) + mark + text.slice(endIndex);
}

/** Separates what the payer controls from what the bank wrote, so that only the latter is judged. */
export function splitMessage(message: string): MessageParts {
  const text = removeRemark(message);
  const narration = findNarration(text);
  const prose = replaceNarration(text, narration, PAYER_NAME_MARK);
  const payers = findPayers(prose);

  let bankText = payers.reduceRight(maskPayer, prose);
  if (bankText.includes('@')) {
    bankText = bankText.replace(ADDRESS, ADDRESS_MARK);
  }
  const names = payers.map(({ name }) => name);
  if (narration?.payerName) {
    names.push(narration.payerName);
  }
  return {
    payerName: names.find((name) => !isAddress(name)) ?? names[0] ?? '',
    bankText: bankText.replace(OWNER_GREETING, ''),
    textWithoutRemark: replaceNarration(text, narration),
  };
}
