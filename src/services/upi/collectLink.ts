import type { Settings } from '../../types/settings';
import { formatDecimalAmount, MAX_PAYMENT_PAISE } from '../../utils/money';
import { collapseWhitespace } from '../../utils/text';
import { UPI_LINK_PREFIX } from './upiLink';

// An Indian letter is nine characters once encoded, and a dense code scans badly.
const MAX_PAYEE_NAME_LENGTH = 30;
// Drops emoji, and with them the unpaired surrogates on which encodeURIComponent throws.
const SURROGATES = /[\ud800-\udfff]/g;

/**
 * Returns the link that pays the shop. It leaves the amount to the payer when
 * `amountPaise` is null or more than one UPI payment can carry.
 */
export function createCollectLink(
  { shopUpiId, shopName }: Pick<Settings, 'shopUpiId' | 'shopName'>,
  amountPaise: number | null
): string {
  const name = collapseWhitespace(shopName.replace(SURROGATES, ''))
    .slice(0, MAX_PAYEE_NAME_LENGTH)
    .trim();
  // `pn` is mandatory, and some UPI apps misread an `@` encoded as `%40`.
  const pairs = [
    `pa=${shopUpiId}`,
    `pn=${encodeURIComponent(name) || shopUpiId}`,
  ];
  if (amountPaise !== null && amountPaise <= MAX_PAYMENT_PAISE) {
    pairs.push(`am=${formatDecimalAmount(amountPaise)}`);
  }
  return `${UPI_LINK_PREFIX}?${pairs.join('&')}&cu=INR`;
}
