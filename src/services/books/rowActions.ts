import type { Transaction, TransactionRow } from '../../types/records';
import { findMaximum } from '../../utils/collections';
import type { CoreServices } from '../coreServices';
import {
  hasConflictingIdentifier,
  hasSameIdentifier,
} from '../grouping/clusters';
import { deriveRow, getShownSighting } from '../grouping/deriveRow';
import {
  compareByTime,
  getDetectedName,
  type Sighting,
} from '../grouping/sighting';
import { markEdited } from '../store/recordChanges';
import type { StoredGroup } from '../store/regroup';
import { saveTransactions } from '../store/saveTransactions';
import type { Database } from '../store/store';
import {
  findGroupMembers,
  type StoredTransaction,
} from '../store/transactionTable';

// In this file `rowId` is the id of any sighting of the row.

export type RowEdit = Partial<
  Pick<Transaction, 'partyName' | 'note' | 'partyId'>
>;

function requireGroup(
  members: StoredTransaction[],
  rowId: string
): StoredGroup {
  const [first, ...others] = [...members].sort(compareByTime);
  if (!first) {
    throw new Error(`No sightings found for rowId=${rowId}`);
  }
  return [first, ...others];
}

async function loadGroup(
  database: Database,
  rowId: string
): Promise<StoredGroup> {
  return requireGroup(await findGroupMembers(database, rowId), rowId);
}

/** Stores an action on the shown sighting, with the row's current values and its other members' ids. */
function applyAction(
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

/** False for the shown sighting and for those that share its reference or transaction id. */
export function canSplitSighting(shown: Sighting, sighting: Sighting): boolean {
  return sighting.id !== shown.id && !hasSameIdentifier(shown, sighting);
}

/** Makes `sightingId`, with the sightings that share its identifier, a row of its own. */
export async function splitSighting(
  { store, device }: CoreServices,
  sightingId: string
): Promise<void> {
  await store.write(async (database) => {
    const members = await loadGroup(database, sightingId);
    const shown = getShownSighting(members);
    const target = members.find((member) => member.id === sightingId);
    if (!target || !canSplitSighting(shown, target)) {
      throw new Error(
        `sightingId=${sightingId} cannot be split from rowId=${shown.id}`
      );
    }
    const separated = members.filter(
      (member) => member === target || hasSameIdentifier(member, target)
    );
    const remaining = requireGroup(
      members.filter((member) => !separated.includes(member)),
      shown.id
    );
    const changes = {
      separatedIds: [
        ...(shown.separatedIds ?? []),
        ...separated.map((member) => member.id),
      ],
      // The split must be newer than any action stored on a separated sighting.
      updatedAt: findMaximum(members, (member) => member.updatedAt),
    };
    await saveTransactions(database, [
      applyAction(remaining, changes, device.clock.getTime()),
    ]);
  });
}

function canJoinSightings(left: Sighting, right: Sighting): boolean {
  return (
    left.source !== 'manual' &&
    left.amountPaise === right.amountPaise &&
    !hasConflictingIdentifier(left, right)
  );
}

/** Returns each editable value from the first of `rows` that has one. */
function mergeRowValues(rows: readonly TransactionRow[]): Partial<Transaction> {
  const linked = rows.find((row) => row.partyId !== null);
  return {
    partyName: rows.find((row) => row.partyName !== '')?.partyName ?? '',
    note: rows.find((row) => row.note !== null)?.note ?? null,
    partyId: linked?.partyId ?? null,
    isAutoLinked: linked?.isAutoLinked ?? false,
  };
}

/** Makes two detected rows of one amount a single payment. */
export async function joinRows(
  { store, device }: CoreServices,
  rowId: string,
  otherRowId: string
): Promise<void> {
  await store.write(async (database) => {
    const group = await loadGroup(database, rowId);
    const otherGroup = await loadGroup(database, otherRowId);
    if (group[0].id === otherGroup[0].id) {
      return;
    }
    const members = requireGroup([...group, ...otherGroup], rowId);
    if (
      !members.every((member) =>
        members.every((other) => canJoinSightings(member, other))
      )
    ) {
      throw new Error(
        `rowId=${rowId} and otherRowId=${otherRowId} differ in amount, source or identifier`
      );
    }
    const separatedIds =
      getShownSighting(members).separatedIds?.filter(
        (id) => !members.some((member) => member.id === id)
      ) ?? null;
    const values = mergeRowValues([members, group, otherGroup].map(deriveRow));
    await saveTransactions(database, [
      applyAction(members, { ...values, separatedIds }, device.clock.getTime()),
    ]);
  });
}
