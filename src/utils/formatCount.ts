import { formatAmount } from './money';

/** Formats 123456 as `1,23,456`, grouped as amounts are. */
export function formatCount(count: number): string {
  return formatAmount(count * 100).replace(/^₹|\.00$/g, '');
}
