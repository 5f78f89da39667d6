import { findMaximum, findMinimum } from '../../utils/collections';
import { hasSameIdentifier } from './clusters';
import type { CachedGroup, SightingGroup } from './groupSightings';
import {
  getEarliestMatchTime,
  getLatestTime,
  LATE_WINDOW_MS,
} from './matchRules';
import type { Sighting } from './sighting';

type CachedSighting = Sighting & CachedGroup;

const getTime = (sighting: Sighting) => sighting.occurredAt;

/** The cache does not hold what a group was before it was rearranged, so regrouping must start before such a group. */
function rewindOverRearrangements(
  time: number,
  stored: readonly CachedSighting[]
): number {
  const earliestTime = findMinimum(
    stored.filter(
      ({ rearrangedAt }) => rearrangedAt !== null && rearrangedAt >= time
    ),
    getTime
  );
  return earliestTime < time
    ? rewindOverRearrangements(earliestTime, stored)
    : time;
}

/** Extends `sightings` to their groups, and to every group that an owner's action ties to those. */
function listTiedSightings(
  sightings: CachedSighting[],
  stored: readonly CachedSighting[]
): CachedSighting[] {
  if (sightings.length === 0) {
    return sightings;
  }
  const groupIds = new Set(sightings.map(({ groupId }) => groupId));
  const ids = new Set(
    sightings.flatMap(({ id, memberIds }) => [id, ...(memberIds ?? [])])
  );
  const tied = stored.filter(
    ({ id, groupId, memberIds }) =>
      groupIds.has(groupId) ||
      ids.has(id) ||
      memberIds?.some((memberId) => ids.has(memberId))
  );
  return tied.length > sightings.length
    ? listTiedSightings(tied, stored)
    : tied;
}

/** Returns the time before which the cached groups can stand in for grouping. */
export function findFirstAffectedTime(
  changed: readonly Sighting[],
  stored: readonly CachedSighting[]
): number {
  const firstChangeTime = findMinimum(changed, getTime);
  const relatedIds = new Set(
    changed.flatMap(({ id, memberIds, separatedIds }) => [
      id,
      ...(memberIds ?? []),
      ...(separatedIds ?? []),
    ])
  );
  const isRelated = (sighting: CachedSighting) =>
    relatedIds.has(sighting.id) ||
    sighting.memberIds?.some((id) => relatedIds.has(id)) ||
    changed.some((other) => hasSameIdentifier(sighting, other));
  const relatedMembers = listTiedSightings(stored.filter(isRelated), stored);
  return rewindOverRearrangements(
    Math.min(firstChangeTime, findMinimum(relatedMembers, getTime)),
    stored
  );
}

/** Returns the time after which no sighting can match a member of `changedGroups`. */
export function findLastAffectedTime(
  changedGroups: readonly SightingGroup<Sighting>[],
  sightings: readonly CachedSighting[]
): number {
  const lastChangeTime = findMaximum(changedGroups, ({ members }) =>
    findMaximum(members, getLatestTime)
  );
  const lateSightings = sightings.filter(
    (sighting) => getEarliestMatchTime(sighting) <= lastChangeTime
  );
  // A group that ends as cached may have differed until it was rearranged.
  const rearranged = [
    ...changedGroups,
    ...sightings.filter(
      (sighting) => sighting.occurredAt <= lastChangeTime + LATE_WINDOW_MS
    ),
  ];
  return Math.max(
    lastChangeTime + LATE_WINDOW_MS,
    findMaximum(lateSightings, getTime),
    findMaximum(rearranged, ({ rearrangedAt }) => rearrangedAt ?? -Infinity)
  );
}
