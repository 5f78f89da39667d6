import type { TransactionRecord } from '../../../protocol/records';

export type Sighting = TransactionRecord;

function compareIds(left: Sighting, right: Sighting): number {
  if (left.id === right.id) {
    return 0;
  }
  return left.id < right.id ? -1 : 1;
}

export function compareByTime(left: Sighting, right: Sighting): number {
  return left.occurredAt - right.occurredAt || compareIds(left, right);
}

export function isNotification(sighting: Sighting): boolean {
  return sighting.source === 'notification';
}

export function isSms(sighting: Sighting): boolean {
  return sighting.source === 'sms';
}

/** Returns the payer as detected. Grouping ignores the owner's renames. */
export function getDetectedName(sighting: Sighting): string {
  return sighting.detectedName ?? sighting.partyName;
}

/** Returns the sightings that hold an owner's action, most recent action first. */
export function listEditedSightings<Item extends Sighting>(
  sightings: readonly Item[]
): Item[] {
  return sightings
    .filter(
      (sighting) =>
        sighting.memberIds !== null || sighting.updatedAt > sighting.createdAt
    )
    .sort(
      (left, right) =>
        right.updatedAt - left.updatedAt || compareIds(left, right)
    );
}
