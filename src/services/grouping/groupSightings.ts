import {
  findMinimum,
  groupByKey,
  type NonEmptyArray,
} from '../../utils/collections';
import { buildClusters, type Cluster } from './clusters';
import {
  getEarliestMatchTime,
  getPayerKey,
  MatchScore,
  scoreOtherPhone,
  scoreRepeat,
} from './matchRules';
import {
  createGroup,
  listMembers,
  mergeGroups,
  type Group,
  type Placement,
  type Sides,
} from './placements';
import { compareByTime, type Sighting } from './sighting';
import { applyChain, findBestChain, type PairingContext } from './smsPairing';

/** The sightings of one payment. */
export interface SightingGroup<Item> extends Pick<Group<Item>, 'rearrangedAt'> {
  /** In time order. */
  members: NonEmptyArray<Item>;
}

export interface CachedGroup {
  groupId: number;
  rearrangedAt: number | null;
}

/** Returns the cached group of a cluster whose placement cannot have changed, otherwise null. */
type CachedGroupLookup<Item> = (cluster: Cluster<Item>) => CachedGroup | null;

interface PlacementContext<Item> extends PairingContext<Item> {
  notificationsByPayer: Map<string, Placement<Item>[]>;
}

function sharesPhone(left: Group<Sighting>, right: Group<Sighting>): boolean {
  return left.notifications.some(({ sighting }) =>
    right.notifications.some(
      (other) => sighting.deviceId === other.sighting.deviceId
    )
  );
}

/** Returns the group whose notification `candidate` repeats, on its own phone or another. The oldest wins a tie. */
function findRepeatedGroup<Item extends Sighting>(
  candidate: Group<Item>,
  { notificationsByPayer, canMerge }: PlacementContext<Item>
): Group<Item> | null {
  let bestGroup: Group<Item> | null = null;
  let bestScore: number = MatchScore.none;
  for (const { sighting: incoming } of candidate.notifications) {
    const samePayer = notificationsByPayer.get(getPayerKey(incoming)) ?? [];
    for (const { sighting, group } of samePayer) {
      const isSamePhone = sighting.deviceId === incoming.deviceId;
      const score = (isSamePhone ? scoreRepeat : scoreOtherPhone)(
        sighting,
        incoming
      );
      // Phones pair one to one: a second notification from a phone can only be a repeat.
      if (
        score > bestScore &&
        (isSamePhone || !sharesPhone(group, candidate)) &&
        canMerge(listMembers(group), listMembers(candidate))
      ) {
        bestGroup = group;
        bestScore = score;
      }
    }
  }
  return bestGroup;
}

function placeCluster<Item extends Sighting>(
  candidate: Group<Item>,
  context: PlacementContext<Item>
): void {
  const repeatedGroup = findRepeatedGroup(candidate, context);
  if (repeatedGroup) {
    mergeGroups(repeatedGroup, candidate);
  } else if (!candidate.isPairFixed) {
    const lastMove = findBestChain(candidate, context);
    if (lastMove) {
      applyChain(candidate, lastMove, context.time);
    }
  }
}

/**
 * Groups detected sightings of one amount. Each cluster, in time order, joins an earlier
 * group or starts one, and may rearrange earlier pairs. `getCachedGroup` can stand in for
 * the clusters before a time, if none of their groups has been rearranged since that time.
 */
export function groupSightingsOfAmount<Item extends Sighting>(
  sightings: readonly Item[],
  getCachedGroup: CachedGroupLookup<Item> = () => null
): SightingGroup<Item>[] {
  if (sightings.length < 2) {
    return sightings.map((only) => ({ members: [only], rearrangedAt: null }));
  }
  const { clusters, canMerge } = buildClusters(
    [...sightings].sort(compareByTime)
  );
  const placed: Sides<Item> = { notifications: [], messages: [] };
  const notificationsByPayer = new Map<string, Placement<Item>[]>();
  const groupByCachedId = new Map<number, Group<Item>>();

  for (const cluster of clusters) {
    const candidate = createGroup(cluster);
    const cached = getCachedGroup(cluster);
    const cachedGroup = cached && groupByCachedId.get(cached.groupId);
    if (cachedGroup) {
      mergeGroups(cachedGroup, candidate);
    } else if (cached) {
      candidate.rearrangedAt = cached.rearrangedAt;
      groupByCachedId.set(cached.groupId, candidate);
    } else {
      placeCluster(candidate, {
        time: cluster[0].occurredAt,
        placed,
        notificationsByPayer,
        earliestTime: findMinimum(cluster, getEarliestMatchTime),
        canMerge,
      });
    }
    placed.notifications.push(...candidate.notifications);
    placed.messages.push(...candidate.messages);
    for (const placement of candidate.notifications) {
      const payerKey = getPayerKey(placement.sighting);
      const samePayer = notificationsByPayer.get(payerKey) ?? [];
      samePayer.push(placement);
      notificationsByPayer.set(payerKey, samePayer);
    }
  }

  return placed.notifications
    .concat(placed.messages)
    .filter(
      (placement) =>
        placement ===
        (placement.group.notifications[0] ?? placement.group.messages[0])
    )
    .map(({ group }) => ({
      members: listMembers(group).sort(compareByTime) as NonEmptyArray<Item>,
      rearrangedAt: group.rearrangedAt,
    }));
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
      groupSightingsOfAmount(sameAmount).map((group) => group.members)
    ),
  ];
}
