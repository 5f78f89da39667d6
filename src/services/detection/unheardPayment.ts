import type { Transaction } from '../../types/records';
import type { NonEmptyArray } from '../../utils/collections';
import { getShownSighting, isGroupDeleted } from '../grouping/deriveRow';

/**
 * Returns the alert for a live `sighting` that added a row, given the `groups` that it changed.
 * If it broke a pair, that pair's later sighting was silent, and is the payment to announce.
 */
export function findUnheardPayment(
  sighting: Transaction,
  groups: readonly NonEmptyArray<Transaction>[]
): Transaction {
  const ownGroup = groups.find((members) =>
    members.some((member) => member.id === sighting.id)
  );
  const displacedGroup = groups.find(
    (members) =>
      members !== ownGroup &&
      !isGroupDeleted(members) &&
      members.every((member) => member.source === members[0].source)
  );
  if (!ownGroup || !displacedGroup || ownGroup.length === 1) {
    return sighting;
  }
  if (groups.length > 2) {
    // After several moves the silent payer is unknown, and any name may have been spoken already.
    return { ...sighting, partyName: '' };
  }
  const { partyName, occurredAt } = getShownSighting(
    displacedGroup[0].occurredAt > ownGroup[0].occurredAt
      ? displacedGroup
      : ownGroup
  );
  return { ...sighting, partyName, occurredAt };
}
