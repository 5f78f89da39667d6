/** A phone maker with its own battery manager, whose settings no API can read. */
export type PhoneBrand = 'xiaomi' | 'oppo' | 'vivo' | 'samsung';

const BRANDS_BY_MANUFACTURER = new Map<string, PhoneBrand>([
  ['xiaomi', 'xiaomi'],
  ['redmi', 'xiaomi'],
  ['poco', 'xiaomi'],
  ['oppo', 'oppo'],
  ['realme', 'oppo'],
  ['oneplus', 'oppo'],
  ['vivo', 'vivo'],
  ['iqoo', 'vivo'],
  ['samsung', 'samsung'],
]);

export function findPhoneBrand(manufacturer: string): PhoneBrand | null {
  return BRANDS_BY_MANUFACTURER.get(manufacturer) ?? null;
}
