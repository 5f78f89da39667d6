import { canInitialsAgree } from './nameAgreement';
import { getPayerInitials, MatchScore } from './matchRules';
import { scoreSmsPairing } from './smsRules';
import type { Group, Link, Placement } from './placements';
import { isSms, type Sighting } from './sighting';

// Each outweighs any number of the next, and one more pair any preference in `MatchScore`.
const TIMELY_NAME_WEIGHT = 1_000_000;
const CLOSE_TIME_WEIGHT = 10_000;
const PAIR_WEIGHT = 100;

/** Returns 0 for a notification and an SMS that cannot pair. */
function getWeight(left: Sighting, right: Sighting): number {
  const score = isSms(left)
    ? scoreSmsPairing(right, left)
    : scoreSmsPairing(left, right);
  if (score === MatchScore.none) {
    return 0;
  }
  const isTimelyName = score >= MatchScore.timelyNamedSms;
  const isClose =
    score === MatchScore.closeSms || score === MatchScore.closeNamedSms;
  return (
    (isTimelyName ? TIMELY_NAME_WEIGHT : 0) +
    (isClose ? CLOSE_TIME_WEIGHT : 0) +
    PAIR_WEIGHT +
    score
  );
}

/** Brings the cached links of `placement` up to date with `partners`, and returns them. */
export function listLinks<Item extends Sighting>(
  placement: Placement<Item>,
  partners: readonly Placement<Item>[]
): Link<Item>[] {
  const { sighting, links, timelyFrom, latestTime, scannedCount } = placement;
  if (scannedCount === partners.length) {
    return links;
  }
  const initials = (placement.initials ??= getPayerInitials(sighting));
  partners.slice(scannedCount).forEach((partner) => {
    // Only agreeing names pair from afar. This spares scoring most of a busy day.
    const isCandidate =
      (partner.latestTime >= timelyFrom && latestTime >= partner.timelyFrom) ||
      (initials !== 0 &&
        canInitialsAgree(
          initials,
          (partner.initials ??= getPayerInitials(partner.sighting))
        ));
    const weight = isCandidate ? getWeight(sighting, partner.sighting) : 0;
    if (weight > 0) {
      links.push({ partner, weight });
    }
  });
  placement.scannedCount = partners.length;
  return links;
}

/** Returns 0 for a group that holds sightings of one source. */
export function getPairWeight(group: Group<Sighting>): number {
  let weight = 0;
  for (const notification of group.notifications) {
    for (const sms of group.messages) {
      weight = Math.max(weight, getWeight(notification.sighting, sms.sighting));
    }
  }
  return weight;
}
