import fc from 'fast-check';
import { groupSightings } from '../../../src/services/grouping/groupSightings';
import { MatchScore } from '../../../src/services/grouping/matchRules';
import { scoreSmsPairing } from '../../../src/services/grouping/smsRules';
import { isNotification, isSms } from '../../../src/services/grouping/sighting';
import { createTransaction } from '../../../src/services/store/recordChanges';
import { HOUR_MS, MINUTE_MS } from '../../../src/utils/durations';

const START_TIME = Date.UTC(2027, 0, 8, 6);
const MAX_PAYMENT_COUNT = 4;
const PARAMETERS = {
  seed: 20270108,
  numRuns: Number(process.env.PROPERTY_RUNS ?? 2000),
};

const specificationsArbitrary = fc.array(
  fc.record({
    minute: fc.constantFrom(0, 1, 2, 5, 9, 12, 18, 25, 200),
    partyName: fc.constantFrom(
      '',
      '',
      'Ravi Kumar',
      'Ravi S',
      'RAVI',
      'Meena',
      'मीना'
    ),
    delayMs: fc.option(fc.constantFrom(5 * MINUTE_MS, 3 * HOUR_MS), {
      freq: 2,
    }),
  }),
  { minLength: 1, maxLength: MAX_PAYMENT_COUNT }
);

/** Each sighting has an identifier of its own, so none repeats another. */
function createSightings(source, specifications) {
  return specifications.map(({ minute, partyName, delayMs }, index) => {
    const id = `${index}${source}`;
    const occurredAt = START_TIME + minute * MINUTE_MS;
    const earlierTime = delayMs && occurredAt - delayMs;
    const sourceFields =
      source === 'sms'
        ? { upiApp: 'bank', upiRef: id, sentAt: earlierTime }
        : { upiApp: 'gpay', appTransactionId: id, offlineSince: earlierTime };
    return createTransaction(
      {
        id,
        source,
        partyName,
        occurredAt,
        amountPaise: 1000,
        direction: 'received',
        deviceId: 'counter',
        ...sourceFields,
      },
      occurredAt
    );
  });
}

const sightingsArbitrary = fc
  .tuple(specificationsArbitrary, specificationsArbitrary)
  .map(([notifications, messages]) => [
    ...createSightings('notification', notifications),
    ...createSightings('sms', messages),
  ]);

/** Returns the pairs' scores for every one-to-one pairing that the rules allow. */
function listAllPairings([notification, ...others], messages): number[][] {
  if (!notification) {
    return [[]];
  }
  return [
    ...listAllPairings(others, messages),
    ...messages.flatMap((sms) => {
      const score = scoreSmsPairing(notification, sms);
      const remaining = messages.filter((other) => other !== sms);
      return score === MatchScore.none
        ? []
        : listAllPairings(others, remaining).map((scores) => [
            score,
            ...scores,
          ]);
    }),
  ];
}

function ratePairing(scores: number[]) {
  return {
    timelyNameCount: scores.filter(
      (score) => score >= MatchScore.timelyNamedSms
    ).length,
    closeCount: scores.filter(
      (score) =>
        score === MatchScore.closeSms || score === MatchScore.closeNamedSms
    ).length,
    pairCount: scores.length,
    scoreSum: scores.reduce((sum, score) => sum + score, 0),
  };
}

function findBestRating(sightings) {
  return listAllPairings(
    sightings.filter(isNotification),
    sightings.filter(isSms)
  )
    .map(ratePairing)
    .sort(
      (left, right) =>
        right.timelyNameCount - left.timelyNameCount ||
        right.closeCount - left.closeCount ||
        right.pairCount - left.pairCount ||
        right.scoreSum - left.scoreSum
    )[0];
}

test('no pairing has more timely names, then close times, then fewer rows, then better candidates', () => {
  fc.assert(
    fc.property(sightingsArbitrary, (sightings) => {
      const scores = groupSightings(sightings)
        .filter((members) => members.length > 1)
        .map((members) =>
          scoreSmsPairing(members.find(isNotification), members.find(isSms))
        );

      expect(ratePairing(scores)).toEqual(findBestRating(sightings));
    }),
    PARAMETERS
  );
});

test('the order of the sightings does not change their groups', () => {
  fc.assert(
    fc.property(sightingsArbitrary, (sightings) => {
      expect(groupSightings([...sightings].reverse())).toEqual(
        groupSightings(sightings)
      );
    }),
    { ...PARAMETERS, numRuns: 200 }
  );
});
