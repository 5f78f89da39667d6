import { useCallback } from 'react';
import { usePrefetchCache } from '../../../hooks/usePrefetch';
import { useRowPages, type RowPages } from '../../../hooks/useRowPages';
import { useServices } from '../../../hooks/useServices';
import {
  loadPartyLedger,
  type PartyLedger,
} from '../../../services/ledger/partyLedger';

/** The content is null when the party is deleted. */
export function usePartyLedger(partyId: string): RowPages<PartyLedger | null> {
  const { store } = useServices();
  return useRowPages(
    useCallback(
      (bounds) => loadPartyLedger(store, partyId, bounds),
      [store, partyId]
    ),
    usePrefetchCache().getResult(loadPartyLedger, [store, partyId])
  );
}
