import { useCallback, useState } from 'react';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useServices } from '../../../hooks/useServices';
import { getLedgerTotals } from '../../../services/ledger/balances';
import {
  listParties,
  PARTY_PAGE_SIZE,
  type PartySort,
} from '../../../services/ledger/partyList';

/** Loads the ledger's totals and its first parties. `loadMore` doubles their number. */
export function usePartyList() {
  const { store } = useServices();
  const [request, setRequest] = useState({
    search: '',
    sort: 'amount' as PartySort,
    limit: PARTY_PAGE_SIZE,
  });
  const { search, sort, limit } = request;
  const query = useLiveQuery(
    useCallback(
      async () => ({
        totals: await getLedgerTotals(store),
        parties: await listParties(store, request),
      }),
      [store, request]
    )
  );

  return {
    query,
    search,
    sort,
    setSearch: (text: string) =>
      setRequest({ search: text, sort, limit: PARTY_PAGE_SIZE }),
    setSort: (selected: PartySort) =>
      setRequest({ search, sort: selected, limit: PARTY_PAGE_SIZE }),
    loadMore() {
      if (!query.isStale && query.data?.parties.length === limit) {
        setRequest({ search, sort, limit: 2 * limit });
      }
    },
  };
}
