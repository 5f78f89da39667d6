import { compilePattern } from '../patterns';
import { REFERENCE_FILLER, REFERENCE_LABEL } from '../vocabulary';

export interface Reference {
  digits: string;
  /** True when the label itself says UPI. */
  isLabelledUpi: boolean;
  endIndex: number;
}

const REFERENCE_LENGTH = 12;
const LONG_NUMBER = /\d{12,}/g;
// Bandhan Bank puts a C before the digits.
const LABEL_BEFORE = compilePattern(
  `\\b(upi[\\s.:/(-]{0,3})?(?:${REFERENCE_LABEL}[\\s.]{0,2})?${REFERENCE_LABEL}${REFERENCE_FILLER}c?$`
);
const LABEL_LENGTH = 40;
const UPI_LABEL = /upi/i;

/** Returns the first 12-digit number labelled as UPI, otherwise the first labelled as any reference. */
export function findReference(text: string): Reference | null {
  let firstReference: Reference | null = null;
  LONG_NUMBER.lastIndex = 0;
  for (
    let match = LONG_NUMBER.exec(text);
    match;
    match = LONG_NUMBER.exec(text)
  ) {
    const label =
      match[0].length === REFERENCE_LENGTH &&
      LABEL_BEFORE.exec(
        text.slice(Math.max(match.index - LABEL_LENGTH, 0), match.index)
      );
    if (label) {
      const reference = {
        digits: match[0],
        isLabelledUpi: UPI_LABEL.test(label[0]),
        endIndex: LONG_NUMBER.lastIndex,
      };
      if (reference.isLabelledUpi) {
        return reference;
      }
      firstReference ??= reference;
    }
  }
  return firstReference;
}
