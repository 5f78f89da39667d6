import type { Pairing, TransactionRow } from '../../types/records';
import type { NonEmptyArray } from '../../utils/collections';
import { hasSameIdentifier } from './clusters';
import { comparePayers, isNameless } from './matchRules';
import {
  getDetectedName,
  isNotification,
  isSms,
  listEditedSightings,
  type Sighting,
} from './sighting';

/** Returns the first notification, otherwise the first member. `members` must be in time order. */
export function getShownSighting<Item extends Sighting>(
  members: NonEmptyArray<Item>
): Item {
  return members.find(isNotification) ?? members[0];
}

export function isGroupDeleted(members: readonly Sighting[]): boolean {
  return members.some((member) => member.deletedAt !== null);
}

function getPairing(members: readonly Sighting[]): Pairing {
  const notifications = members.filter(isNotification);
  const messages = members.filter(isSms);
  if (messages.length === 0) {
    return notifications.length > 0 ? 'notificationOnly' : 'none';
  }
  if (notifications.length === 0) {
    return messages.every(isNameless) ? 'namelessSmsOnly' : 'none';
  }
  const isCertain = notifications.some((notification) =>
    messages.some(
      (sms) =>
        hasSameIdentifier(notification, sms) ||
        comparePayers(notification, sms) === 'agree'
    )
  );
  return isCertain ? 'certain' : 'probable';
}

/** Derives the row that a group shows, whether or not the group is deleted. */
export function deriveRow(members: NonEmptyArray<Sighting>): TransactionRow {
  const shown = getShownSighting(members);
  const [edited] = listEditedSightings(members);
  const linked =
    edited ?? members.find((member) => member.partyId !== null) ?? shown;
  const isRenamed = edited && edited.partyName !== getDetectedName(edited);
  return {
    id: shown.id,
    amountPaise: shown.amountPaise,
    direction: shown.direction,
    upiApp: shown.upiApp,
    occurredAt: shown.occurredAt,
    source: shown.source,
    upiRef: members.find((member) => member.upiRef !== null)?.upiRef ?? null,
    partyName: (isRenamed ? edited : shown).partyName,
    note: (edited ?? shown).note,
    partyId: linked.partyId,
    isAutoLinked: linked.isAutoLinked,
    pairing: getPairing(members),
  };
}
