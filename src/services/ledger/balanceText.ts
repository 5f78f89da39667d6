import type { TFunction } from 'i18next';
import { formatAmount } from '../../utils/money';

export type BalanceKind = 'toCollect' | 'toPay' | 'settled';

export function getBalanceKind(balancePaise: number): BalanceKind {
  if (balancePaise === 0) {
    return 'settled';
  }
  return balancePaise > 0 ? 'toCollect' : 'toPay';
}

/** `Ravi owes ₹250.00` */
export function formatBalanceSentence(
  t: TFunction,
  name: string,
  balancePaise: number
): string {
  return t(`balance.sentence.${getBalanceKind(balancePaise)}`, {
    name,
    amount: formatAmount(Math.abs(balancePaise)),
  });
}

/** `Owes ₹250.00`, for use where the party is already named. */
export function formatShortBalance(t: TFunction, balancePaise: number): string {
  return t(`balance.short.${getBalanceKind(balancePaise)}`, {
    amount: formatAmount(Math.abs(balancePaise)),
  });
}
