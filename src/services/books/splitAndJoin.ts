import type { Transaction, TransactionRow } from '../../types/records';
import { findMaximum } from '../../utils/collections';
import type { CoreServices } from '../coreServices';
import {
  hasConflictingIdentifier,
  hasSameIdentifier,
} from '../grouping/clusters';
import { deriveRow, getShownSighting } from '../grouping/deriveRow';
import { IDENTITY_WINDOW_MS, MatchScore } from '../grouping/matchRules';
import { scoreSmsPairing } from '../grouping/smsRules';
import { isSms, type Sighting } from '../grouping/sighting';
import type { StoredGroup } from '../store/regroup';
import { saveTransactions } from '../store/saveTransactions';
import type { Database } from '../store/store';
import { selectTransactions } from '../store/transactionTable';
import { applyAction, loadGroup, requireGroup } from './ownerAction';

// The limit keeps `separatedIds` within what the server accepts.
const NEARBY_NOTIFICATION_CONDITION = `amountPaise = ? AND occurredAt BETWEEN ? AND ?
  AND source = 'notification' AND groupId <> ? ORDER BY abs(occurredAt - ?) LIMIT 300`;

/** False for the shown sighting and for those that share its reference or transaction id. */
export function canSplitSighting(shown: Sighting, sighting: Sighting): boolean {
  return sighting.id !== shown.id && !hasSameIdentifier(shown, sighting);
}

/** Returns the action, if one is needed, that keeps split-off `messages` from pairing with another stored notification. */
async function separateFromOtherRows(
  database: Database,
  messages: StoredGroup,
  now: number
): Promise<Transaction[]> {
  const [{ amountPaise, occurredAt, groupId, separatedIds }] = messages;
  const notifications = await selectTransactions(
    database,
    NEARBY_NOTIFICATION_CONDITION,
    [
      amountPaise,
      occurredAt - IDENTITY_WINDOW_MS,
      occurredAt + IDENTITY_WINDOW_MS,
      groupId,
      occurredAt,
    ]
  );
  const candidateIds = notifications
    .filter((notification) =>
      messages.some(
        (sms) => scoreSmsPairing(notification, sms) !== MatchScore.none
      )
    )
    .map((notification) => notification.id);
  const changes = {
    separatedIds: [...new Set([...(separatedIds ?? []), ...candidateIds])],
  };
  return candidateIds.length > 0 ? [applyAction(messages, changes, now)] : [];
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
    // An earlier action may have copied a separated sighting's link, which must not count twice.
    const { partyId } = deriveRow(remaining);
    const isLinkCopied = separated.some(
      (member) => !member.isAutoLinked && member.partyId === partyId
    );
    const changes = {
      ...(isLinkCopied && { partyId: null, isAutoLinked: false }),
      separatedIds: [
        ...(shown.separatedIds ?? []),
        ...separated.map((member) => member.id),
      ],
      // The split must be newer than any action stored on a separated sighting.
      updatedAt: findMaximum(members, (member) => member.updatedAt),
    };
    const now = device.clock.getTime();
    const separations = separated.every(isSms)
      ? await separateFromOtherRows(
          database,
          requireGroup(separated, sightingId),
          now
        )
      : [];
    await saveTransactions(database, [
      applyAction(remaining, changes, now),
      ...separations,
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
