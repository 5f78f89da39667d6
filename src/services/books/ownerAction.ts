import type { Transaction } from '../../types/records';
import { findMaximum } from '../../utils/collections';
import { deriveRow, getShownSighting } from '../grouping/deriveRow';
import { compareByTime, getDetectedName } from '../grouping/sighting';
import { markEdited } from '../store/recordChanges';
import type { StoredGroup } from '../store/regroup';
import type { Database } from '../store/store';
import {
  findGroupMembers,
  type StoredTransaction,
} from '../store/transactionTable';

export function requireGroup(
  members: StoredTransaction[],
  rowId: string
): StoredGroup {
  const [first, ...others] = [...members].sort(compareByTime);
  if (!first) {
    throw new Error(`No sightings found for rowId=${rowId}`);
  }
  return [first, ...others];
}

/** `rowId` is the id of any sighting of the row. */
export async function loadGroup(
  database: Database,
  rowId: string
): Promise<StoredGroup> {
  return requireGroup(await findGroupMembers(database, rowId), rowId);
}

/** Stores an action on the shown sighting, with the row's current values and its other members' ids. */
export function applyAction(
  members: StoredGroup,
  changes: Partial<Transaction>,
  now: number
): Transaction {
  const shown = getShownSighting(members);
  const { partyName, note, partyId, isAutoLinked } = deriveRow(members);
  return markEdited(
    {
      ...shown,
      partyName,
      note,
      partyId,
      isAutoLinked,
      detectedName: shown.source === 'manual' ? null : getDetectedName(shown),
      memberIds: members
        .filter((member) => member !== shown)
        .map((member) => member.id),
      updatedAt: findMaximum(members, (member) => member.updatedAt),
      ...changes,
    },
    now
  );
}
