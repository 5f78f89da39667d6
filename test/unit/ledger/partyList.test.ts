import { startNodePhone } from '../../../dev/node/nodePhone';
import { addParty } from '../../../src/services/ledger/partyActions';
import {
  listParties,
  suggestParties,
  type PartySort,
  type PartySummary,
} from '../../../src/services/ledger/partyList';
import type { Store } from '../../../src/services/store/store';
import { DAY_MS } from '../../../src/utils/durations';
import { addPartyEntry } from '../../support/ledger';

const PARTIES = [
  {
    name: 'Ravi',
    daysAgo: 40,
    openingBalancePaise: 0,
    phone: '+91 98765-00123',
  },
  { name: 'Ravindra Patil', daysAgo: 2, openingBalancePaise: 90_000 },
  {
    name: 'asha Tai',
    daysAgo: 90,
    openingBalancePaise: -50_000,
    rememberedNames: ['A B JOSHI'],
  },
  { name: 'Gokul Dairy', daysAgo: 60, openingBalancePaise: -900_000 },
  { name: 'ज्ञानेश्वर', daysAgo: 1, openingBalancePaise: 10_000 },
];

let store: Store;

beforeAll(async () => {
  const { services, getTime } = await startNodePhone();
  store = services.store;
  for (const { daysAgo, ...fields } of PARTIES) {
    await addPartyEntry(services, await addParty(services, fields), {
      amountPaise: 50_000,
      occurredAt: getTime() - daysAgo * DAY_MS,
    });
  }
});

const getNames = (parties: PartySummary[]) => parties.map(({ name }) => name);

test.each<[PartySort, string[]]>([
  ['amount', ['Ravindra Patil', 'ज्ञानेश्वर', 'Ravi', 'Gokul Dairy', 'asha Tai']],
  ['age', ['Ravi', 'Ravindra Patil', 'ज्ञानेश्वर', 'Gokul Dairy', 'asha Tai']],
  ['name', ['asha Tai', 'Gokul Dairy', 'Ravi', 'Ravindra Patil', 'ज्ञानेश्वर']],
])('sorts by %s', async (sort, expected) => {
  expect(getNames(await listParties(store, { search: '', sort }))).toEqual(
    expected
  );
});

test.each([
  [' RAVI ', ['Ravi', 'Ravindra Patil']],
  ['patil ravi', ['Ravindra Patil']],
  ['joshi', ['asha Tai']],
  ['ज्ञाने', ['ज्ञानेश्वर']],
  ['6500', ['Ravi']],
  ['098765 00123', ['Ravi']],
  ['९८७६५', ['Ravi']],
  ['%', []],
  ["'", []],
])('searching for "%s" finds %j', async (search, expected) => {
  expect(getNames(await listParties(store, { search, sort: 'name' }))).toEqual(
    expected
  );
});

describe('suggestions', () => {
  test('start with the most recently active parties', async () => {
    expect(
      getNames(await suggestParties(store, { search: '', limit: 2 }))
    ).toEqual(['ज्ञानेश्वर', 'Ravindra Patil']);
  });

  test('put an exact match before a more recent partial match', async () => {
    expect(
      getNames(await suggestParties(store, { search: 'ravi', limit: 5 }))
    ).toEqual(['Ravi', 'Ravindra Patil']);
  });

  test("put a party whose name agrees with the payer's first", async () => {
    const parties = await suggestParties(store, {
      search: '',
      payerName: 'Mr RAVI KUMAR S',
      limit: 2,
    });

    expect(getNames(parties)).toEqual(['Ravi', 'ज्ञानेश्वर']);
  });
});
