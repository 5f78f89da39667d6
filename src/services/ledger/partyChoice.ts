import type { Party } from '../../types/records';
import type { Database } from '../store/store';
import { writeNewParty } from './partyActions';
import { findPartiesByName, requireParty } from './partyQueries';

/** A party that the owner picked. A new one is stored only with the entry or link that needs it. */
export type SelectedParty =
  | { kind: 'existing'; name: string; partyId: string }
  | { kind: 'new'; name: string };

/** The value of a party field: a picked party, or text with no party behind it. */
export type PartyChoice = SelectedParty | { kind: 'text'; name: string };

export const NO_PARTY: PartyChoice = { kind: 'text', name: '' };

export function selectParty({
  id,
  name,
}: Pick<Party, 'id' | 'name'>): SelectedParty {
  return { kind: 'existing', name, partyId: id };
}

/**
 * Call it inside `Store.write`. A new name that a party has taken since it was typed means
 * that party. A party deleted since it was picked counts as a new name: its entries would be hidden.
 */
export async function loadOrCreateParty(
  database: Database,
  selected: SelectedParty,
  now: number
): Promise<Party> {
  if (selected.kind === 'existing') {
    const party = await requireParty(database, selected.partyId);
    if (party.deletedAt === null) {
      return party;
    }
  }
  const [match] = await findPartiesByName(database, selected.name);
  return match ?? writeNewParty(database, { name: selected.name }, now);
}
