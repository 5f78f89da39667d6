import type { Clustering } from './clusters';
import { isGroupDeleted } from './deriveRow';
import { getPairWeight, listLinks } from './links';
import {
  createEmptyGroup,
  listSightings,
  setSide,
  type Group,
  type SideName,
  type Sides,
} from './placements';
import type { Sighting } from './sighting';

/** Bounds the work for one sighting. Pairing is optimal for up to one payment more than this. */
const MAX_DISPLACEMENTS = 3;
const OTHER_SIDE: Record<SideName, SideName> = {
  messages: 'notifications',
  notifications: 'messages',
};

export interface PairingContext<Item> {
  /** The sightings that precede the new one, oldest first. */
  placed: Sides<Item>;
  /** The time of the new sighting. */
  time: number;
  /** Sightings before this time are no candidates. */
  earliestTime: number;
  canMerge: Clustering<Item>['canMerge'];
}

/** One step of a chain: what the previous step displaced enters `group`, and displaces its own source there. */
export interface Move<Item> {
  group: Group<Item>;
  /** The change in the pairs' total weight if the chain ends here. */
  gain: number;
  /** Null for the first step, whose `group` is the new sighting's own. */
  previous: Move<Item> | null;
}

function getSide(group: Group<Sighting>): SideName {
  return group.messages.length > 0 ? 'messages' : 'notifications';
}

function isInChain<Item>(move: Move<Item> | null, group: Group<Item>): boolean {
  return (
    move !== null && (move.group === group || isInChain(move.previous, group))
  );
}

/** False when moving what `previous` displaced into `group` would contradict an identifier or the owner. */
function canMove<Item extends Sighting>(
  candidate: Group<Item>,
  previous: Move<Item>,
  group: Group<Item>,
  { time, canMerge }: PairingContext<Item>
): boolean {
  const side = getSide(candidate);
  const displaced = listSightings(previous.group[side]);
  const partners = listSightings(group[OTHER_SIDE[side]]);
  if (!canMerge(displaced, partners)) {
    return false;
  }
  const isUnpaired = group[side].length === 0;
  // The owner may have deleted a sighting as a repeat of a row that stays. It can
  // still pair with an unpaired one, but no other pair is rearranged to that end.
  if (previous.group === candidate) {
    return isUnpaired || !isGroupDeleted(displaced);
  }
  if (isUnpaired && isGroupDeleted(partners)) {
    return false;
  }
  // A chain that ends in an unpaired group saves a row, as merging its two ends would.
  const undoesSplit =
    isUnpaired && !canMerge(listSightings(candidate[side]), partners);
  // A later deletion does not count, so that deleting a row leaves the rows around it as they are.
  const hidesRow = [...displaced, ...partners].some(
    ({ deletedAt }) => deletedAt !== null && deletedAt <= time
  );
  return !undoesSplit && !hidesRow;
}

/**
 * Finds the chain of moves that gains the most by pairing `candidate`, which holds sightings of one
 * source: an alternating path of a weighted matching. The shortest wins a tie, then the oldest partner.
 */
export function findBestChain<Item extends Sighting>(
  candidate: Group<Item>,
  context: PairingContext<Item>
): Move<Item> | null {
  const { placed, earliestTime } = context;
  const side = getSide(candidate);
  const partners = placed[OTHER_SIDE[side]];
  const gainByGroup = new Map<Group<Item>, number>();
  let bestMove: Move<Item> = { group: candidate, gain: 0, previous: null };
  let moves = [bestMove];

  for (let depth = 0; depth <= MAX_DISPLACEMENTS && moves.length > 0; depth++) {
    const nextMoves = new Map<Group<Item>, Move<Item>>();
    for (const previous of moves) {
      for (const placement of previous.group[side]) {
        for (const { partner, weight } of listLinks(placement, partners)) {
          const { group } = partner;
          // The earlier pairs are already the best, so the rest of a chain never adds to its gain.
          if (
            previous.gain + weight <= bestMove.gain ||
            partner.latestTime < earliestTime ||
            group.isPairFixed
          ) {
            continue;
          }
          group.pairWeight ??= getPairWeight(group);
          const gain = previous.gain + weight - group.pairWeight;
          if (
            gain > (gainByGroup.get(group) ?? -Infinity) &&
            !isInChain(previous, group) &&
            canMove(candidate, previous, group, context)
          ) {
            const move = { group, gain, previous };
            gainByGroup.set(group, gain);
            nextMoves.set(group, move);
            bestMove = gain > bestMove.gain ? move : bestMove;
          }
        }
      }
    }
    moves = [...nextMoves.values()];
  }
  return bestMove.previous && bestMove;
}

/** Makes the moves that end with `lastMove`. What that one displaces becomes a group of its own. */
export function applyChain<Item extends Sighting>(
  candidate: Group<Item>,
  lastMove: Move<Item>,
  time: number
): void {
  const side = getSide(candidate);
  const displaced = lastMove.group[side];
  const isRearranged =
    displaced.length > 0 || lastMove.previous?.group !== candidate;
  setSide({ ...createEmptyGroup<Item>(), rearrangedAt: time }, side, displaced);
  for (let move = lastMove; move.previous; move = move.previous) {
    setSide(move.group, side, move.previous.group[side]);
    if (isRearranged) {
      move.group.rearrangedAt = time;
    }
  }
}
