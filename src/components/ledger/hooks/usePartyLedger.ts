import { useCallback, useMemo } from 'react';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useRowPages } from '../../../hooks/useRowPages';
import { useServices } from '../../../hooks/useServices';
import {
  addRunningBalances,
  getPartyBalance,
} from '../../../services/ledger/balances';
import { listOfferedRows } from '../../../services/ledger/linkOffers';
import { getParty } from '../../../services/ledger/partyQueries';

/** Loads all of Party Detail as one result, so the balance and the entries change together. */
export function usePartyLedger(partyId: string) {
  const { store } = useServices();
  const pages = useRowPages(useMemo(() => ({ partyId }), [partyId]));
  const rows = pages.query.data === undefined ? undefined : pages.rows;
  const query = useLiveQuery(
    useCallback(async () => {
      if (!rows) {
        return undefined;
      }
      const party = await getParty(store, partyId);
      return (
        party && {
          party,
          balancePaise: await getPartyBalance(store, partyId),
          entries: await addRunningBalances(store, partyId, rows),
          offeredRows: await listOfferedRows(store, partyId),
        }
      );
    }, [store, partyId, rows])
  );
  return {
    /** Undefined while loading or after a failure; null when the party is deleted. */
    ledger: query.data,
    query: pages.query.hasFailed ? pages.query : query,
    loadMore: pages.loadMore,
    loadPrevious: pages.loadPrevious,
  };
}
