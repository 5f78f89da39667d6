import type { BalanceKind } from '../../services/ledger/balanceText';
import type { ColorName } from '../../theme';

/** A balance takes the colour of the entries that built it up: credit given is orange. */
export const BALANCE_COLORS: Record<BalanceKind, ColorName> = {
  toCollect: 'moneyOut',
  toPay: 'moneyIn',
  settled: 'secondary',
};
