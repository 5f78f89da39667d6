import type { Party } from '../../types/records';
import { createId } from '../../utils/ids';
import type { CoreServices } from '../coreServices';
import { saveParties } from '../store/partyTable';
import { markEdited } from '../store/recordChanges';
import type { Database } from '../store/store';
import { requireParty } from './partyQueries';

export type PartyFields = Pick<
  Party,
  'name' | 'phone' | 'openingBalancePaise' | 'rememberedNames'
>;
type NewPartyFields = Pick<PartyFields, 'name'> & Partial<PartyFields>;

/** Adds a party inside an open `Store.write`. */
export async function writeNewParty(
  database: Database,
  fields: NewPartyFields,
  now: number
): Promise<Party> {
  const party: Party = {
    id: createId(),
    phone: null,
    openingBalancePaise: 0,
    rememberedNames: [],
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
    syncState: 'local',
    ...fields,
  };
  await saveParties(database, [party]);
  return party;
}

export function addParty(
  { store, device }: CoreServices,
  fields: NewPartyFields
): Promise<Party> {
  return store.write((database) =>
    writeNewParty(database, fields, device.clock.getTime())
  );
}

export function editParty(
  { store, device }: CoreServices,
  partyId: string,
  changes: Partial<PartyFields & Pick<Party, 'deletedAt'>>
): Promise<void> {
  return store.write(async (database) => {
    const party = await requireParty(database, partyId);
    await saveParties(database, [
      markEdited({ ...party, ...changes }, device.clock.getTime()),
    ]);
  });
}

/** The party's rows are not touched: they stay in the totals, and `restoreParty` gets them back. */
export function deleteParty(
  services: CoreServices,
  partyId: string
): Promise<void> {
  return editParty(services, partyId, {
    deletedAt: services.device.clock.getTime(),
  });
}

export function restoreParty(
  services: CoreServices,
  partyId: string
): Promise<void> {
  return editParty(services, partyId, { deletedAt: null });
}
