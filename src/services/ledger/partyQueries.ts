import type { Party } from '../../types/records';
import { createNameKey } from '../../utils/names';
import { findPartiesByIds, partyCodec } from '../store/partyTable';
import type { Database, Store } from '../store/store';

/** Returns null for an unknown or deleted party. */
export async function findParty(
  database: Database,
  partyId: string
): Promise<Party | null> {
  const [party] = await findPartiesByIds(database, [partyId]);
  return party?.deletedAt === null ? party : null;
}

export function getParty(store: Store, partyId: string): Promise<Party | null> {
  return store.read((database) => findParty(database, partyId));
}

/** Includes a deleted party. */
export async function requireParty(
  database: Database,
  partyId: string
): Promise<Party> {
  const [party] = await findPartiesByIds(database, [partyId]);
  if (!party) {
    throw new Error(`No party found for partyId=${partyId}`);
  }
  return party;
}

/** Returns the parties that have `name` as their name or as a remembered name. */
export function findPartiesByName(
  { connection }: Database,
  name: string
): Promise<Party[]> {
  return partyCodec.selectRecords(
    connection,
    'id IN (SELECT partyId FROM party_names WHERE nameKey = ?)',
    [createNameKey(name)]
  );
}

/** Returns another party with `name`. Payments under a shared name are not linked automatically. */
export async function findNameConflict(
  store: Store,
  name: string,
  ownPartyId?: string
): Promise<Party | null> {
  const parties = await store.read((database) =>
    findPartiesByName(database, name)
  );
  return parties.find((party) => party.id !== ownPartyId) ?? null;
}
