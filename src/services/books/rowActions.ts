import type { Transaction } from '../../types/records';
import { findMaximum } from '../../utils/collections';
import type { CoreServices } from '../coreServices';
import { getShownSighting } from '../grouping/deriveRow';
import { markEdited } from '../store/recordChanges';
import { saveTransactions } from '../store/saveTransactions';
import type { Database } from '../store/store';
import { applyAction, loadGroup } from './ownerAction';

export type RowEdit = Partial<
  Pick<Transaction, 'partyName' | 'note' | 'partyId'>
>;

/** Edits a row inside an open `Store.write`. Setting `partyId`, also to null, overrides an automatic link. */
export async function writeRowEdit(
  database: Database,
  rowId: string,
  edit: RowEdit,
  now: number
): Promise<void> {
  const changes =
    edit.partyId === undefined ? edit : { ...edit, isAutoLinked: false };
  await saveTransactions(database, [
    applyAction(await loadGroup(database, rowId), changes, now),
  ]);
}

export function editRow(
  { store, device }: CoreServices,
  rowId: string,
  edit: RowEdit
): Promise<void> {
  return store.write((database) =>
    writeRowEdit(database, rowId, edit, device.clock.getTime())
  );
}

export async function deleteRow(
  { store, device }: CoreServices,
  rowId: string
): Promise<void> {
  await store.write(async (database) => {
    const now = device.clock.getTime();
    await saveTransactions(database, [
      applyAction(await loadGroup(database, rowId), { deletedAt: now }, now),
    ]);
  });
}

export async function restoreRow(
  { store, device }: CoreServices,
  rowId: string
): Promise<void> {
  await store.write(async (database) => {
    const now = device.clock.getTime();
    const members = await loadGroup(database, rowId);
    const shown = getShownSighting(members);
    const restored = members
      .filter((member) => member !== shown && member.deletedAt !== null)
      .map((member) => markEdited({ ...member, deletedAt: null }, now));
    const changes = {
      deletedAt: null,
      // The shown sighting holds the row's values, so it must be newer than the other restored ones.
      updatedAt: findMaximum(
        [...members, ...restored],
        (member) => member.updatedAt
      ),
    };
    await saveTransactions(database, [
      ...restored,
      applyAction(members, changes, now),
    ]);
  });
}
