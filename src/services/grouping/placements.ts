import type { NonEmptyArray } from '../../utils/collections';
import { getEarliestTimelyTime, getLatestTime } from './matchRules';
import { isNotification, type Sighting } from './sighting';

export type SideName = 'notifications' | 'messages';
export type Sides<Item> = Record<SideName, Placement<Item>[]>;

/** The sightings that are taken for one payment. */
export interface Group<Item> extends Sides<Item> {
  /** True when an identifier or the owner ties its SMS to its notification. */
  isPairFixed: boolean;
  /** Cached weight of the link between its sides; null until it is needed. */
  pairWeight: number | null;
  /** The time of the last sighting that moved a member into or out of this group. */
  rearrangedAt: number | null;
}

/** A sighting of the other source that the rules allow as a partner. */
export interface Link<Item> {
  partner: Placement<Item>;
  weight: number;
}

/** A sighting and its current group. */
export interface Placement<Item> {
  sighting: Item;
  group: Group<Item>;
  timelyFrom: number;
  latestTime: number;
  /** Cached `getPayerInitials`; null until it is needed. */
  initials: number | null;
  /** Cached links to the first `scannedCount` placements of the other source. */
  links: Link<Item>[];
  scannedCount: number;
}

export function createEmptyGroup<Item>(): Group<Item> {
  return {
    notifications: [],
    messages: [],
    isPairFixed: false,
    pairWeight: null,
    rearrangedAt: null,
  };
}

export function createGroup<Item extends Sighting>(
  cluster: NonEmptyArray<Item>
): Group<Item> {
  const group = createEmptyGroup<Item>();
  for (const sighting of cluster) {
    const side = isNotification(sighting) ? 'notifications' : 'messages';
    group[side].push({
      sighting,
      group,
      timelyFrom: getEarliestTimelyTime(sighting),
      latestTime: getLatestTime(sighting),
      initials: null,
      links: [],
      scannedCount: 0,
    });
  }
  group.isPairFixed =
    group.notifications.length > 0 && group.messages.length > 0;
  return group;
}

export function setSide<Item>(
  group: Group<Item>,
  side: SideName,
  placements: Placement<Item>[]
): void {
  group[side] = placements;
  group.pairWeight = null;
  for (const placement of placements) {
    placement.group = group;
  }
}

export function mergeGroups<Item>(
  target: Group<Item>,
  source: Group<Item>
): void {
  for (const side of ['notifications', 'messages'] as const) {
    setSide(target, side, target[side].concat(source[side]));
  }
  target.isPairFixed ||= source.isPairFixed;
}

export function listSightings<Item>(
  placements: readonly Placement<Item>[]
): Item[] {
  return placements.map((placement) => placement.sighting);
}

export function listMembers<Item>(group: Group<Item>): Item[] {
  return listSightings(group.notifications.concat(group.messages));
}
