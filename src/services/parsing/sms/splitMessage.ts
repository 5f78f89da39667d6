import { containsUpiAddress } from '../../../utils/names';
import { replaceAddresses } from '../upiAddress';
import { ADDRESS_MARK, PAYER_ADDRESS_MARK, PAYER_NAME_MARK } from './marks';
import { findPayers } from './payer/findPayers';
import { findNarration, type Narration } from './payer/narration';
import { type PayerSpan } from './payer/payerName';
import { removeRemark } from './payer/remark';

export interface MessageParts {
  payerName: string;
  /** The bank's own words: the message without names, UPI addresses and the remark. */
  bankText: string;
  textWithoutRemark: string;
}

const OWNER_GREETING = /^(?:Dear|Hi) (?![A-Z ]*UPI)[A-Z .&/]{2,40},/;

/** The semicolon ends any name that precedes the narration. */
function maskNarration(
  text: string,
  { payerName, bankText, startIndex, endIndex }: Narration
): string {
  const payerField = payerName && `/${PAYER_NAME_MARK}`;
  return `${text.slice(0, startIndex)};${bankText}${payerField}${text.slice(endIndex)}`;
}

function maskPayer(
  text: string,
  { name, startIndex, endIndex }: PayerSpan
): string {
  const mark = containsUpiAddress(name) ? PAYER_ADDRESS_MARK : PAYER_NAME_MARK;
  return text.slice(0, startIndex) + mark + text.slice(endIndex);
}

/** Separates what the payer controls from what the bank wrote, so that only the latter is judged. */
export function splitMessage(message: string): MessageParts {
  const text = removeRemark(message);
  const narration = findNarration(text);
  const prose = narration ? maskNarration(text, narration) : text;
  const payers = findPayers(prose);

  const bankText = replaceAddresses(
    payers.reduceRight(maskPayer, prose),
    ADDRESS_MARK
  );
  const names = payers.map(({ name }) => name);
  if (narration?.payerName) {
    names.push(narration.payerName);
  }
  return {
    payerName:
      names.find((name) => !containsUpiAddress(name)) ?? names[0] ?? '',
    bankText: bankText.replace(OWNER_GREETING, ''),
    textWithoutRemark: narration
      ? text.slice(0, narration.remarkIndex) + text.slice(narration.endIndex)
      : text,
  };
}
