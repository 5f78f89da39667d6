import type { NonEmptyArray } from '../../utils/collections';
import { areConflicting, IDENTITY_WINDOW_MS } from './matchRules';
import { compareByTime, listEditedSightings, type Sighting } from './sighting';

/** Sightings that are one payment for certain: by identifier, or by the owner's action. */
export type Cluster<Item> = NonEmptyArray<Item>;

export interface Clustering<Item> {
  /** Ordered by earliest member; members are in time order. */
  clusters: Cluster<Item>[];
  /** False when the two sets hold different identifiers or were split by the owner. */
  canMerge(left: readonly Item[], right: readonly Item[]): boolean;
}

const IDENTIFIER_FIELDS = ['upiRef', 'appTransactionId'] as const;

export function hasSameIdentifier(left: Sighting, right: Sighting): boolean {
  return IDENTIFIER_FIELDS.some(
    (field) => left[field] !== null && left[field] === right[field]
  );
}

export function hasConflictingIdentifier(
  left: Sighting,
  right: Sighting
): boolean {
  return IDENTIFIER_FIELDS.some((field) =>
    areConflicting(left[field], right[field])
  );
}

function createPairKey(leftId: string, rightId: string): string {
  return leftId < rightId ? `${leftId} ${rightId}` : `${rightId} ${leftId}`;
}

/** `sightings` must share one amount and be sorted with `compareByTime`. */
export function buildClusters<Item extends Sighting>(
  sightings: readonly Item[]
): Clustering<Item> {
  const clusterById = new Map<string, Cluster<Item>>(
    sightings.map((sighting) => [sighting.id, [sighting]])
  );
  const separatedPairs = new Set<string>();

  const areIncompatible = (left: Item, right: Item) =>
    hasConflictingIdentifier(left, right) ||
    (separatedPairs.size > 0 &&
      separatedPairs.has(createPairKey(left.id, right.id)));
  const canMerge = (left: readonly Item[], right: readonly Item[]) =>
    !left.some((member) =>
      right.some((other) => areIncompatible(member, other))
    );

  function mergeClusters(leftId: string, rightId: string): void {
    const left = clusterById.get(leftId);
    const right = clusterById.get(rightId);
    if (left && right && left !== right && canMerge(left, right)) {
      left.push(...right);
      left.sort(compareByTime);
      right.forEach((member) => clusterById.set(member.id, left));
    }
  }

  for (const field of IDENTIFIER_FIELDS) {
    const latestByIdentifier = new Map<string, Item>();
    for (const sighting of sightings) {
      const identifier = sighting[field];
      if (identifier !== null) {
        const previous = latestByIdentifier.get(identifier);
        if (
          previous &&
          sighting.occurredAt - previous.occurredAt <= IDENTITY_WINDOW_MS
        ) {
          mergeClusters(previous.id, sighting.id);
        }
        latestByIdentifier.set(identifier, sighting);
      }
    }
  }

  // Newest action first, so that a split overrides an older join and a join an older split.
  for (const edited of listEditedSightings(sightings)) {
    edited.separatedIds?.forEach((id) =>
      separatedPairs.add(createPairKey(edited.id, id))
    );
    edited.memberIds?.forEach((id) => mergeClusters(edited.id, id));
  }

  return { clusters: [...new Set(clusterById.values())], canMerge };
}
