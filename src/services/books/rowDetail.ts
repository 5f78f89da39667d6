import { sql } from 'drizzle-orm';
import type { Transaction } from '../../types/records';
import { collapseWhitespace } from '../../utils/text';
import type { Store } from '../store/store';
import { findGroupMembers } from '../store/transactionTable';
import { findPossibleRepeats } from './possibleRepeats';
import { type RowEdit } from './rowActions';
import { canSplitSighting } from './splitAndJoin';
import { loadListedRows, type ListedRow } from './rowList';

export interface RowSighting extends Transaction {
  canSplit: boolean;
}

export interface RowDetail {
  /** Null when the row is deleted. */
  row: ListedRow | null;
  /** Oldest first. Empty once the row is purged. */
  sightings: RowSighting[];
  /** The notification's row that this SMS may repeat. */
  possibleOriginal: ListedRow | null;
}

/** `rowId` is the id of any sighting of the row. */
export function getRowDetail(store: Store, rowId: string): Promise<RowDetail> {
  return store.read(async (database) => {
    const [members, rows] = await Promise.all([
      findGroupMembers(database, rowId),
      loadListedRows(
        database,
        sql`SELECT groupId FROM transactions WHERE id = ${rowId}`
      ),
    ]);
    const [originalId] = (await findPossibleRepeats(database, rows)).values();
    const [possibleOriginal = null] =
      originalId === undefined
        ? []
        : await loadListedRows(database, originalId);
    const [row = null] = rows;
    const shown = members.find((member) => member.id === row?.id);
    const sightings = members.map((member) => ({
      ...member,
      canSplit: shown !== undefined && canSplitSighting(shown, member),
    }));
    return { row, sightings, possibleOriginal };
  });
}

/** Cleans a name and a note as typed. */
export function createTextEdit(name: string, note: string): RowEdit {
  return { partyName: collapseWhitespace(name), note: note.trim() || null };
}
