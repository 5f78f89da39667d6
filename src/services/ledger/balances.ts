import type { TransactionRow } from '../../types/records';
import type { ListedRow, RowCursor } from '../books/rowList';
import type { Store } from '../store/store';

// A balance is the opening balance plus given minus received: positive when the party owes the shop.

export const PARTIES_WITH_BALANCES_SQL =
  'parties LEFT JOIN party_balances ON party_balances.partyId = parties.id';
export const BALANCE_SQL = '(openingBalancePaise + coalesce(balancePaise, 0))';

export interface LedgerTotals {
  toCollectPaise: number;
  toPayPaise: number;
  partyCount: number;
}

export interface LedgerEntry extends ListedRow {
  /** The party's balance after this entry. */
  runningBalancePaise: number;
}

export function getBalanceChange({
  direction,
  amountPaise,
}: Pick<TransactionRow, 'direction' | 'amountPaise'>): number {
  return direction === 'given' ? amountPaise : -amountPaise;
}

/** Subtracts the later rows from the stored balance, so recent positions cost the least. */
async function getBalanceAtCursor(
  store: Store,
  partyId: string,
  { occurredAt, groupId }: RowCursor
): Promise<number> {
  const [row] = await store.read(({ connection }) =>
    connection.queryRows(
      `SELECT ${BALANCE_SQL} - (
         SELECT coalesce(sum(iif(direction = 'given', amountPaise, -amountPaise)), 0)
         FROM transaction_rows WHERE partyId = parties.id AND (occurredAt, groupId) > (?, ?))
       FROM ${PARTIES_WITH_BALANCES_SQL} WHERE parties.id = ?`,
      [occurredAt, groupId, partyId]
    )
  );
  return Number(row?.[0] ?? 0);
}

/** Returns the balance over the rows before `beforeTime`, by default over all rows. */
export function getPartyBalance(
  store: Store,
  partyId: string,
  beforeTime = Number.MAX_SAFE_INTEGER
): Promise<number> {
  // Group ids start at 1, so this cursor precedes every row at `beforeTime`.
  return getBalanceAtCursor(store, partyId, {
    occurredAt: beforeTime,
    groupId: 0,
  });
}

/** `rows` must be consecutive rows of the party, newest first. */
export async function addRunningBalances(
  store: Store,
  partyId: string,
  rows: readonly ListedRow[]
): Promise<LedgerEntry[]> {
  const [newest] = rows;
  if (!newest) {
    return [];
  }
  const entries: LedgerEntry[] = [];
  let runningBalancePaise = await getBalanceAtCursor(store, partyId, newest);
  for (const row of rows) {
    entries.push({ ...row, runningBalancePaise });
    runningBalancePaise -= getBalanceChange(row);
  }
  return entries;
}

export async function getLedgerTotals(store: Store): Promise<LedgerTotals> {
  const [row] = await store.read(({ connection }) =>
    connection.queryRows(
      `SELECT sum(max(${BALANCE_SQL}, 0)), sum(max(-${BALANCE_SQL}, 0)), count(*)
       FROM ${PARTIES_WITH_BALANCES_SQL} WHERE deletedAt IS NULL`
    )
  );
  const [toCollectPaise, toPayPaise, partyCount] = row ?? [];
  return {
    toCollectPaise: Number(toCollectPaise ?? 0),
    toPayPaise: Number(toPayPaise ?? 0),
    partyCount: Number(partyCount),
  };
}
