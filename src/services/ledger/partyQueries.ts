import type { Party } from '../../types/records';
import { findPartiesByIds } from '../store/partyTable';
import type { Store } from '../store/store';

/** Returns null for an unknown or deleted party. */
export async function getParty(
  store: Store,
  partyId: string
): Promise<Party | null> {
  const [party] = await store.read((database) =>
    findPartiesByIds(database, [partyId])
  );
  return party?.deletedAt === null ? party : null;
}
