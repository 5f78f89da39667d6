import { containsUpiAddress } from '../../../../utils/names';
import { replaceAddresses } from '../../upiAddress';
import { listUnknownWords } from '../../words/classifyWords';
import { findBarePayer } from './barePayer';
import { findIntroducedPayers } from './introducedPayer';
import { findLeadingPayer } from './leadingPayer';
import type { PayerSpan } from './payerName';

const REFERENCE = /\d{12}/;

/** True when words other than an alert's stand between the reference and `payer`. */
function isInFooter(text: string, payer: PayerSpan): boolean {
  const referenceIndex = text.search(REFERENCE);
  if (referenceIndex < 0 || referenceIndex > payer.startIndex) {
    return false;
  }
  const textBetween = text.slice(referenceIndex, payer.startIndex);
  return listUnknownWords(replaceAddresses(textBetween, '')).length > 0;
}

/** Returns the payer's address, name or both, in the order of the text. */
export function findPayers(text: string): PayerSpan[] {
  const payers = findIntroducedPayers(text);
  const earlierPayer =
    payers.every(({ name }) => containsUpiAddress(name)) &&
    (findLeadingPayer(text.slice(0, payers[0]?.startIndex)) ??
      (payers.length === 0 && findBarePayer(text)));
  if (earlierPayer) {
    payers.unshift(earlierPayer);
  }
  return payers.filter((payer) => !isInFooter(text, payer));
}
