import { useCallback, useMemo } from 'react';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useRowPages } from '../../../hooks/useRowPages';
import { useServices } from '../../../hooks/useServices';
import {
  addRunningBalances,
  getPartyBalance,
  type LedgerEntry,
} from '../../../services/ledger/balances';
import { listOfferedRows } from '../../../services/ledger/linkOffers';
import { getParty } from '../../../services/ledger/partyQueries';
import type { Party, TransactionRow } from '../../../types/records';

export interface PartyLedger {
  party: Party;
  balancePaise: number;
  entries: LedgerEntry[];
  /** True when newer entries than `entries` exist. */
  hasPrevious: boolean;
  offeredRows: TransactionRow[];
}

/** Loads all of Party Detail as one result, so the balance and the entries change together. */
export function usePartyLedger(partyId: string) {
  const { store } = useServices();
  const pages = useRowPages(useMemo(() => ({ partyId }), [partyId]));
  const rows = pages.query.data === undefined ? undefined : pages.rows;
  const { hasPrevious } = pages;
  const query = useLiveQuery(
    useCallback(async (): Promise<PartyLedger | null | undefined> => {
      if (!rows) {
        return undefined;
      }
      const party = await getParty(store, partyId);
      return (
        party && {
          party,
          hasPrevious,
          balancePaise: await getPartyBalance(store, partyId),
          entries: await addRunningBalances(store, partyId, rows),
          offeredRows: await listOfferedRows(store, partyId),
        }
      );
    }, [store, partyId, rows, hasPrevious])
  );
  return {
    /** Undefined while loading or after a failure; null when the party is deleted. */
    ledger: query.data,
    query: pages.query.hasFailed ? pages.query : query,
    loadMore: pages.loadMore,
    loadPrevious: pages.loadPrevious,
  };
}
