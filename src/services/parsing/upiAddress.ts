import { compileGlobalPattern } from './patterns';

/** The source of a pattern for an address. A bank may mask its start or cut its end. */
export const UPI_ADDRESS =
  '[\\w.*-]{1,100}@[a-zA-Z\\d]{0,32}(?:\\.ifsc\\.npci)?';

// SBI writes "credited@SBI UPI".
const ADDRESS = compileGlobalPattern(
  `(?<![\\w.*-])(?!(?:cred|deb)ited@)${UPI_ADDRESS}`
);

export function isAddress(payerName: string): boolean {
  return payerName.includes('@');
}

export function replaceAddresses(text: string, replacement: string): string {
  return text.includes('@') ? text.replace(ADDRESS, replacement) : text;
}
