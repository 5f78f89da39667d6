import type { Store } from '../store/store';

// A balance is the opening balance plus given minus received: positive when the party owes the shop.

export const PARTIES_WITH_BALANCES_SQL =
  'parties LEFT JOIN party_balances ON party_balances.partyId = parties.id';
export const BALANCE_SQL = '(openingBalancePaise + coalesce(balancePaise, 0))';
const BALANCE_CHANGE_SQL =
  "iif(direction = 'given', amountPaise, -amountPaise)";

/** Returns the balance over the rows before `beforeTime`, by default over all rows. */
export async function getPartyBalance(
  store: Store,
  partyId: string,
  beforeTime = Number.MAX_SAFE_INTEGER
): Promise<number> {
  const [row] = await store.read(({ connection }) =>
    connection.queryRows(
      `SELECT ${BALANCE_SQL} - (
         SELECT coalesce(sum(${BALANCE_CHANGE_SQL}), 0) FROM transaction_rows
         WHERE partyId = parties.id AND occurredAt >= ?)
       FROM ${PARTIES_WITH_BALANCES_SQL} WHERE parties.id = ?`,
      [beforeTime, partyId]
    )
  );
  return Number(row?.[0] ?? 0);
}
