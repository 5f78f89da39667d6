import type { Transaction } from '../../types/records';
import { groupByKey } from '../../utils/collections';
import { HOUR_MS, MINUTE_MS } from '../../utils/durations';
import { createSighting } from '../detection/createSighting';
import { hasConflictingIdentifier } from '../grouping/clusters';
import {
  comparePayers,
  getEarliestMatchTime,
  LATE_WINDOW_MS,
  MatchScore,
} from '../grouping/matchRules';
import { scoreSmsPairing } from '../grouping/smsRules';
import { isSms } from '../grouping/sighting';
import type { Database } from '../store/store';
import { selectTransactions } from '../store/transactionTable';
import { createClaimId, selectClaimIds, type Claim } from './claims';
import type { ReviewItem } from './reviewTable';

const UNKNOWN_AMOUNT = 0;
/** Applies where the evidence is weak: an unknown amount, or two messages from one source. */
const NARROW_WINDOW_MS = 2 * MINUTE_MS;

// Whole groups, by [amount, from, to] windows. An unknown amount is looked up by time alone.
const CANDIDATE_CONDITION = `source <> 'manual' AND groupId IN (
  WITH windows AS (SELECT value ->> 0 AS amount, value ->> 1 AS earliest, value ->> 2 AS latest FROM json_each(?))
  SELECT groupId FROM windows CROSS JOIN transactions INDEXED BY transactions_by_amount
    ON amountPaise = amount AND occurredAt BETWEEN earliest AND latest
  UNION SELECT groupId FROM windows CROSS JOIN transaction_rows
    ON occurredAt BETWEEN earliest AND latest WHERE amount = ${UNKNOWN_AMOUNT})`;

/** Returns the sighting that `item` would be, so that the grouping rules can score it. */
function createProbe(item: ReviewItem, deviceId: string): Transaction {
  const payment = { ...item, amountPaise: item.amountPaise ?? UNKNOWN_AMOUNT };
  return createSighting(item.retainedEvent, payment, deviceId, item.occurredAt);
}

function getSearchWindow(
  probe: Transaction
): [amountPaise: number, from: number, to: number] {
  const { amountPaise, occurredAt } = probe;
  return amountPaise === UNKNOWN_AMOUNT
    ? [
        amountPaise,
        occurredAt - NARROW_WINDOW_MS,
        occurredAt + NARROW_WINDOW_MS,
      ]
    : [amountPaise, getEarliestMatchTime(probe), occurredAt + LATE_WINDOW_MS];
}

function getHourIndex(time: number): number {
  return Math.floor(time / HOUR_MS);
}

function listCandidates<Item extends Transaction>(
  probe: Transaction,
  byHour: ReadonlyMap<number, Item[]>
): Item[] {
  const [amountPaise, from, to] = getSearchWindow(probe);
  const candidates: Item[] = [];
  for (let hour = getHourIndex(from); hour <= getHourIndex(to); hour += 1) {
    candidates.push(...(byHour.get(hour) ?? []));
  }
  return candidates.filter(
    (sighting) =>
      amountPaise === UNKNOWN_AMOUNT || sighting.amountPaise === amountPaise
  );
}

function scoreSighting(probe: Transaction, sighting: Transaction): number {
  if (probe.upiRef !== null && probe.upiRef === sighting.upiRef) {
    return MatchScore.repost;
  }
  const isNear =
    Math.abs(probe.occurredAt - sighting.occurredAt) <= NARROW_WINDOW_MS;
  if (probe.amountPaise === UNKNOWN_AMOUNT && !isNear) {
    return MatchScore.none;
  }
  if (probe.source !== sighting.source) {
    return isSms(probe)
      ? scoreSmsPairing(sighting, probe)
      : scoreSmsPairing(probe, sighting);
  }
  const isSecondWording =
    isNear &&
    probe.upiApp === sighting.upiApp &&
    comparePayers(probe, sighting) !== 'disagree';
  return isSecondWording ? MatchScore.repeat : MatchScore.none;
}

/** True when `member` shows that its row is a payment other than the probe's. */
function isOtherPayment(probe: Transaction, member: Transaction): boolean {
  if (
    hasConflictingIdentifier(probe, member) ||
    comparePayers(probe, member) === 'disagree'
  ) {
    return probe.upiRef === null || probe.upiRef !== member.upiRef;
  }
  if (probe.source !== member.source) {
    return false;
  }
  // Without an amount, only an update of the same notification is known to be the same payment.
  const isSeparateMessage =
    probe.amountPaise === UNKNOWN_AMOUNT &&
    probe.deviceId === member.deviceId &&
    (probe.notificationKey === null ||
      probe.notificationKey !== member.notificationKey);
  return isSeparateMessage || probe.upiApp !== member.upiApp;
}

/** Pairs `items`, one to one, with the recorded payments that they turned out to be. */
export async function findClaims(
  database: Database,
  items: readonly ReviewItem[],
  deviceId: string
): Promise<Claim[]> {
  if (items.length === 0) {
    return [];
  }
  const probes = items.map((item) => ({
    item,
    probe: createProbe(item, deviceId),
  }));
  const candidates = await selectTransactions(database, CANDIDATE_CONDITION, [
    JSON.stringify(probes.map(({ probe }) => getSearchWindow(probe))),
  ]);
  const byHour = groupByKey(candidates, (sighting) =>
    getHourIndex(sighting.occurredAt)
  );
  const byGroup = groupByKey(candidates, (sighting) => sighting.groupId);

  const pairs = probes.flatMap(({ item, probe }) =>
    listCandidates(probe, byHour)
      .filter((sighting) => scoreSighting(probe, sighting) > MatchScore.none)
      .map((sighting) => ({
        item,
        sighting,
        members: byGroup.get(sighting.groupId) ?? [],
        score: scoreSighting(probe, sighting),
        distance: Math.abs(sighting.occurredAt - item.occurredAt),
      }))
      .filter(
        ({ members }) =>
          !members.some((member) => isOtherPayment(probe, member))
      )
  );
  pairs.sort(
    (left, right) => right.score - left.score || left.distance - right.distance
  );

  const claimIds = await selectClaimIds(database);
  const claimsByItemId = new Map<string, Claim>();
  for (const { item, sighting, members } of pairs) {
    const isTaken =
      claimsByItemId.has(item.id) ||
      members.some((member) =>
        claimIds.has(createClaimId({ item, sighting: member }))
      );
    if (!isTaken) {
      claimsByItemId.set(item.id, { item, sighting });
      claimIds.add(createClaimId({ item, sighting }));
    }
  }
  return [...claimsByItemId.values()];
}
