import {
  findMaximum,
  findMinimum,
  groupByKey,
  type NonEmptyArray,
} from '../../utils/collections';
import { buildClusters, type Cluster, type Clustering } from './clusters';
import {
  getEarliestMatchTime,
  MatchScore,
  scoreOtherPhone,
  scoreRepeat,
  scoreSmsPairing,
} from './matchRules';
import {
  compareByTime,
  isNotification,
  isSms,
  type Sighting,
} from './sighting';

interface Group<Item> {
  members: NonEmptyArray<Item>;
  notifications: Item[];
  messages: Item[];
  latestTime: number;
}

/** Returns the cached group id of a cluster whose placement cannot have changed, otherwise null. */
type CachedGroupLookup<Item> = (cluster: Cluster<Item>) => number | null;

function createGroup<Item extends Sighting>(
  members: NonEmptyArray<Item>
): Group<Item> {
  return {
    members,
    notifications: members.filter(isNotification),
    messages: members.filter(isSms),
    latestTime: findMaximum(members, (member) => member.occurredAt),
  };
}

function findBestScore(
  left: readonly Sighting[],
  right: readonly Sighting[],
  scorePair: (left: Sighting, right: Sighting) => number
): number {
  let bestScore: number = MatchScore.none;
  for (const leftSighting of left) {
    for (const rightSighting of right) {
      bestScore = Math.max(bestScore, scorePair(leftSighting, rightSighting));
    }
  }
  return bestScore;
}

function scoreGroups(left: Group<Sighting>, right: Group<Sighting>): number {
  if (left.notifications.length > 0 && right.notifications.length > 0) {
    // Phones pair one to one: a second notification from a phone can only be a repeat.
    const sharesDevice = left.notifications.some((member) =>
      right.notifications.some((other) => member.deviceId === other.deviceId)
    );
    return findBestScore(
      left.notifications,
      right.notifications,
      sharesDevice ? scoreRepeat : scoreOtherPhone
    );
  }
  if (left.messages.length > 0 && right.messages.length > 0) {
    return MatchScore.none;
  }
  return Math.max(
    findBestScore(left.notifications, right.messages, scoreSmsPairing),
    findBestScore(right.notifications, left.messages, scoreSmsPairing)
  );
}

/** Returns the best-scoring group for `candidate`; the oldest wins a tie. */
function findBestGroup<Item extends Sighting>(
  candidate: Group<Item>,
  groups: readonly Group<Item>[],
  canMerge: Clustering<Item>['canMerge']
): Group<Item> | undefined {
  const earliestTime = findMinimum(candidate.members, getEarliestMatchTime);
  let bestGroup: Group<Item> | undefined;
  let bestScore: number = MatchScore.none;
  for (const group of groups) {
    if (group.latestTime >= earliestTime) {
      const score = scoreGroups(group, candidate);
      if (score > bestScore && canMerge(group.members, candidate.members)) {
        bestGroup = group;
        bestScore = score;
      }
    }
  }
  return bestGroup;
}

/**
 * Groups detected sightings of one amount. Each cluster, in time order, joins an
 * earlier group or starts one. A placement therefore depends on earlier clusters
 * only, which lets `getCachedGroupId` stand in for the ones already placed.
 */
export function groupSightingsOfAmount<Item extends Sighting>(
  sightings: readonly Item[],
  getCachedGroupId: CachedGroupLookup<Item> = () => null
): NonEmptyArray<Item>[] {
  const { clusters, canMerge } = buildClusters(
    [...sightings].sort(compareByTime)
  );
  const groups: Group<Item>[] = [];
  const groupByCachedId = new Map<number, Group<Item>>();

  for (const cluster of clusters) {
    const candidate = createGroup(cluster);
    const cachedId = getCachedGroupId(cluster);
    const group =
      cachedId === null
        ? findBestGroup(candidate, groups, canMerge)
        : groupByCachedId.get(cachedId);
    if (group) {
      Object.assign(group, createGroup([...group.members, ...cluster]));
    } else {
      groups.push(candidate);
      if (cachedId !== null) {
        groupByCachedId.set(cachedId, candidate);
      }
    }
  }
  return groups.map((group) => group.members.sort(compareByTime));
}

/** The definition of the owner's rows: a pure function of all records, in any order. */
export function groupSightings<Item extends Sighting>(
  records: readonly Item[]
): NonEmptyArray<Item>[] {
  const manualEntries = records.filter((record) => record.source === 'manual');
  const sightings = records.filter((record) => record.source !== 'manual');
  const sightingsByAmount = groupByKey(
    sightings,
    (sighting) => sighting.amountPaise
  );
  return [
    ...manualEntries.map((entry): NonEmptyArray<Item> => [entry]),
    ...[...sightingsByAmount.values()].flatMap((sameAmount) =>
      groupSightingsOfAmount(sameAmount)
    ),
  ];
}
