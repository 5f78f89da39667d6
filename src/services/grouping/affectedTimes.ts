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
  const relatedGroupIds = new Set(
    stored.filter(isRelated).map((sighting) => sighting.groupId)
  );
  const relatedMembers = stored.filter((sighting) =>
    relatedGroupIds.has(sighting.groupId)
  );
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
