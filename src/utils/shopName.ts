import { MAX_NAME_LENGTH } from '../../protocol/records';
import { collapseWhitespace } from './text';

/** Returns the name to save, which may be empty, or null when it exceeds `MAX_NAME_LENGTH`. */
export function parseShopName(input: string): string | null {
  const shopName = collapseWhitespace(input);
  return shopName.length <= MAX_NAME_LENGTH ? shopName : null;
}
