import type { Party, TransactionRow } from '../../types/records';
import {
  ROW_PAGE_SIZE,
  selectRowWindow,
  type RowWindow,
  type WindowBounds,
} from '../books/rowWindow';
import type { Store } from '../store/store';
import {
  addRunningBalances,
  selectBalance,
  type LedgerEntry,
} from './balances';
import { selectOfferedRows } from './linkOffers';
import { findParty } from './partyQueries';

export interface PartyLedger extends RowWindow {
  rows: LedgerEntry[];
  party: Party;
  balancePaise: number;
  offeredRows: TransactionRow[];
}

/** Loads all of Party Detail as one result. Returns null for an unknown or deleted party. */
export function loadPartyLedger(
  store: Store,
  partyId: string,
  bounds: WindowBounds = { limit: ROW_PAGE_SIZE }
): Promise<PartyLedger | null> {
  return store.read(async (database) => {
    // Sent together, the statements cost one round trip.
    const [party, rowWindow, balancePaise, closingPaise, offeredRows] =
      await Promise.all([
        findParty(database, partyId),
        selectRowWindow(database, { partyId }, bounds),
        selectBalance(database, partyId),
        bounds.cursor && selectBalance(database, partyId, bounds.cursor),
        selectOfferedRows(database, partyId),
      ]);
    const rows = addRunningBalances(
      rowWindow.rows,
      closingPaise ?? balancePaise
    );
    return party && { ...rowWindow, rows, party, balancePaise, offeredRows };
  });
}
