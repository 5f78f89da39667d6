import { containsUpiAddress } from '../../utils/names';
import { compileGlobalPattern } from './patterns';

/** The source of a pattern for an address. A bank may mask its start or cut its end. */
export const UPI_ADDRESS =
  '[\\w.*-]{1,100}@[a-zA-Z\\d]{0,32}(?:\\.ifsc\\.npci)?';

/** As `UPI_ADDRESS`, where no label introduces it: SBI writes "credited@SBI UPI". */
export const BARE_ADDRESS = `(?!(?:cred|deb)ited@)${UPI_ADDRESS}`;

const ADDRESS = compileGlobalPattern(`(?<![\\w.*-])${BARE_ADDRESS}`);

export function replaceAddresses(text: string, replacement: string): string {
  return containsUpiAddress(text) ? text.replace(ADDRESS, replacement) : text;
}
