import { MAX_REMEMBERED_NAMES } from '../../../protocol/records';
import { createNameKey } from '../../utils/names';
import { writeRowEdit } from '../books/rowActions';
import type { CoreServices } from '../coreServices';
import { getDetectedName, isNotification, isSms } from '../grouping/sighting';
import { saveParties } from '../store/partyTable';
import { markEdited } from '../store/recordChanges';
import type { Database, Store } from '../store/store';
import { findGroupMembers } from '../store/transactionTable';
import {
  loadOrCreateParty,
  selectParty,
  type SelectedParty,
} from './partyChoice';
import { findPartiesByName, requireParty } from './partyQueries';

/** Uses the name as detected: the owner's rename of the row would never match a later payment. */
async function findDetectedName(
  database: Database,
  rowId: string
): Promise<string | undefined> {
  const members = await findGroupMembers(database, rowId);
  return [...members.filter(isNotification), ...members.filter(isSms)]
    .map(getDetectedName)
    .find((name) => createNameKey(name) !== '');
}

async function findNameToRemember(
  database: Database,
  rowId: string,
  selected: SelectedParty
): Promise<string | null> {
  const name = await findDetectedName(database, rowId);
  if (!name || createNameKey(name) === createNameKey(selected.name)) {
    return null;
  }
  // A name shared with another party would end that party's automatic links.
  const isTaken = (await findPartiesByName(database, name)).length > 0;
  const isAtLimit =
    selected.kind === 'existing' &&
    (await requireParty(database, selected.partyId)).rememberedNames.length >=
      MAX_REMEMBERED_NAMES;
  return isTaken || isAtLimit ? null : name;
}

/** Returns the row's payer name when remembering it would link later payments to `selected`. */
export function getNameToRemember(
  store: Store,
  rowId: string,
  selected: SelectedParty
): Promise<string | null> {
  return store.read((database) =>
    findNameToRemember(database, rowId, selected)
  );
}

/** Resolves to the party's id. */
export function linkRowToParty(
  { store, device }: CoreServices,
  rowId: string,
  selected: SelectedParty,
  { shouldRememberName }: { shouldRememberName: boolean }
): Promise<string> {
  return store.write(async (database) => {
    const now = device.clock.getTime();
    const party = await loadOrCreateParty(database, selected, now);
    const name = shouldRememberName
      ? await findNameToRemember(database, rowId, selectParty(party))
      : null;
    if (name !== null) {
      const rememberedNames = [...party.rememberedNames, name];
      await saveParties(database, [
        markEdited({ ...party, rememberedNames }, now),
      ]);
    }
    await writeRowEdit(database, rowId, { partyId: party.id }, now);
    return party.id;
  });
}
