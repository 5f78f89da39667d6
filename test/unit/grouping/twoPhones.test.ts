import { groupSightings } from '../../../src/services/grouping/groupSightings';
import { createTransaction } from '../../../src/services/store/recordChanges';
import { MINUTE_MS } from '../../../src/utils/durations';

/** The id is the phone's letter and the minute: `a5` is phone a at minute 5. */
function createNotification(id, fields = {}) {
  const occurredAt = Number(id.slice(1)) * MINUTE_MS;
  return createTransaction(
    {
      id,
      deviceId: id[0],
      occurredAt,
      amountPaise: 1000,
      direction: 'received',
      partyName: 'Asha',
      upiApp: 'gpay',
      source: 'notification',
      ...fields,
    },
    occurredAt
  );
}

const listGroupIds = (sightings) =>
  groupSightings(sightings).map((members) =>
    members.map((member) => member.id).join('+')
  );

test.each([
  ['one to one', ['a0', 'a2', 'b3', 'b5'], ['a0+b3', 'a2+b5']],
  [
    'within 10 minutes before the oldest',
    ['a0', 'a60', 'b61'],
    ['a0', 'a60+b61'],
  ],
  ['oldest first within 12 hours', ['a0', 'a60', 'b300'], ['a0+b300', 'a60']],
  ['never beyond 12 hours', ['a0', 'b721'], ['a0', 'b721']],
  ['across three phones', ['a0', 'b1', 'c2'], ['a0+b1+c2']],
])(
  'notifications from different phones pair %s',
  (_description, ids, expectedGroups) => {
    expect(listGroupIds(ids.map((id) => createNotification(id)))).toEqual(
      expectedGroups
    );
  }
);

test('notifications of different apps on two phones stay apart', () => {
  expect(
    listGroupIds([
      createNotification('a0'),
      createNotification('b1', { upiApp: 'paytm' }),
    ])
  ).toEqual(['a0', 'b1']);
});
