import { useCallback, useMemo } from 'react';
import { useRowPages, type LoadedRows } from '../../../hooks/useRowPages';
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
  const filter = useMemo(() => ({ partyId }), [partyId]);
  const loadLedger = useCallback(
    async ({ rows, hasPrevious }: LoadedRows): Promise<PartyLedger | null> => {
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
    },
    [store, partyId]
  );
  const { content, query, loadMore, loadPrevious } = useRowPages(
    filter,
    loadLedger
  );
  return {
    /** Undefined while loading or after a failure; null when the party is deleted. */
    ledger: content,
    query,
    loadMore,
    loadPrevious,
  };
}
