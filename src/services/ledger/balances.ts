import type { TransactionRow } from '../../types/records';
import type { ListedRow, RowCursor } from '../books/rowList';
import type { Database, Store } from '../store/store';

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

/**
 * Returns the balance over the rows before `cursor`, by default over all rows. It subtracts
 * the other rows from the stored balance, so recent positions cost the least.
 */
export async function selectBalance(
  { connection }: Database,
  partyId: string,
  cursor: RowCursor = { occurredAt: Number.MAX_SAFE_INTEGER, groupId: 0 }
): Promise<number> {
  const [row] = await connection.queryRows(
    `SELECT ${BALANCE_SQL} - (
       SELECT coalesce(sum(iif(direction = 'given', amountPaise, -amountPaise)), 0)
       FROM transaction_rows WHERE partyId = parties.id AND (occurredAt, groupId) >= (?, ?))
     FROM ${PARTIES_WITH_BALANCES_SQL} WHERE parties.id = ?`,
    [cursor.occurredAt, cursor.groupId, partyId]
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
  const cursor = { occurredAt: beforeTime, groupId: 0 };
  return store.read((database) => selectBalance(database, partyId, cursor));
}

/** `rows` must be consecutive rows of a party, newest first, and `closingPaise` its balance after them. */
export function addRunningBalances(
  rows: readonly ListedRow[],
  closingPaise: number
): LedgerEntry[] {
  const entries: LedgerEntry[] = [];
  let runningBalancePaise = closingPaise;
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
