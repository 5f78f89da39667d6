// Content streams are written as strings: pdf-lib's operator objects are too slow for 35,000 cells.

function encodeByte(byte: number): string {
  const character = String.fromCharCode(byte);
  return byte >= 0x80 || '()\\\r\n'.includes(character)
    ? `\\${byte.toString(8).padStart(3, '0')}`
    : character;
}

/** Encodes a two-byte character code for the inside of a literal string, in ASCII only. */
export function encodeCharacterCode(code: number): string {
  return encodeByte(Math.floor(code / 256)) + encodeByte(code % 256);
}

export function formatHex16(value: number): string {
  return value.toString(16).padStart(4, '0');
}

export function encodeUtf16Hex(text: string): string {
  let hex = '';
  for (let index = 0; index < text.length; index++) {
    hex += formatHex16(text.charCodeAt(index));
  }
  return hex;
}

/** Rounds to 1/100 point, which also keeps exponent notation out of the stream. */
export function roundNumber(value: number): number {
  return Math.round(value * 100) / 100;
}
