import type { Party } from '../../types/records';
import { collapseWhitespace } from '../../utils/text';
import type { Database } from '../store/store';
import { writeNewParty } from './partyActions';
import { requireParty } from './partyQueries';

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

/** Call it inside `Store.write`. */
export function loadOrCreateParty(
  database: Database,
  selected: SelectedParty,
  now: number
): Promise<Party> {
  return selected.kind === 'existing'
    ? requireParty(database, selected.partyId)
    : writeNewParty(database, { name: collapseWhitespace(selected.name) }, now);
}
