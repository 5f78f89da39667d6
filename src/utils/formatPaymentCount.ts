import type { TFunction } from 'i18next';
import { formatCount } from './formatCount';

/** `1 payment` or `1,250 payments`. */
export function formatPaymentCount(t: TFunction, count: number): string {
  return t('common.paymentCount', {
    count,
    replace: { count: formatCount(count) },
  });
}
