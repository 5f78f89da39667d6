// Devanagari, Bengali, Gurmukhi, Gujarati, Odia, Tamil, Telugu, Kannada and Malayalam digits.
const INDIC_DIGIT = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;
// In each of those Unicode blocks the code point of zero is 6 modulo 16.
const ZERO_OFFSET = 6;

export function convertToAsciiDigits(text: string): string {
  return text.replace(INDIC_DIGIT, (digit) =>
    String((digit.charCodeAt(0) % 16) - ZERO_OFFSET)
  );
}
