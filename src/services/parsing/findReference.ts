import { compileGlobalPattern } from './patterns';
import { REFERENCE_FILLER, REFERENCE_LABEL } from './vocabulary';

const REFERENCE_LENGTH = 12;

const HINDI_LABEL =
  '(?:sandarbh|यूपीआई|संदर्भ|सन्दर्भ|रेफरेंस|लेनदेन|रेफ|आरआरएन|यूटीआर|ट्रांजैक्शन)(?: (?:sankhya|संख्या|सं|क्रमांक|क्र|नंबर|नं|आईडी))?';
// Bandhan Bank puts a C before the digits.
const LABELLED_NUMBER = compileGlobalPattern(
  `(?:\\bupi[\\s.:/(-]{0,3})?(?:\\b(?:${REFERENCE_LABEL}[\\s._]{0,2}){1,3}|${HINDI_LABEL})(?:for (?:this|the) [a-z]{1,12}|payment|transfer)?${REFERENCE_FILLER}c?\\d{${REFERENCE_LENGTH}}(?!\\d)`
);
const UPI_LABEL = /upi|rrn|utr|यूपीआई/i;

/** Returns the index of the first 12-digit number labelled as UPI's, otherwise as any reference, or null. */
export function findReferenceIndex(text: string): number | null {
  const matches = [...text.matchAll(LABELLED_NUMBER)];
  const match = matches.find(([label]) => UPI_LABEL.test(label)) ?? matches[0];
  return match ? match.index + match[0].length - REFERENCE_LENGTH : null;
}

export function readReference(
  text: string,
  index: number | null
): string | null {
  return index === null ? null : text.slice(index, index + REFERENCE_LENGTH);
}

export function findReference(text: string): string | null {
  return readReference(text, findReferenceIndex(text));
}
