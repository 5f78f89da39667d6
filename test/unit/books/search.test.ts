import { startNodePhone } from '../../../dev/node/nodePhone';
import { getTotals } from '../../../src/services/books/totals';
import type { Store } from '../../../src/services/store/store';
import { DAY_MS } from '../../../src/utils/durations';
import {
  listAllPages,
  RECORD_TIME,
  savePartyRecord,
  saveRecords,
} from '../../support/books';

let store: Store;

async function searchIds(search: string): Promise<string[]> {
  return (await listAllPages(store, { search })).map((row) => row.id).sort();
}

beforeEach(async () => {
  ({ store } = (await startNodePhone()).services);
  await savePartyRecord(store, { id: 'party', name: 'Gupta Stores' });
  await saveRecords(store, [
    { id: 'ravi', partyName: 'RAVI KUMAR S', amountPaise: 125_000 },
    { id: 'marathi', partyName: 'ज्ञानेश्वर कुऱ्हाडे', amountPaise: 9950 },
    { id: 'linked', partyName: 'Anil G', partyId: 'party', amountPaise: 1000 },
    { id: 'reference', partyName: '', upiRef: '700811223344' },
    { id: 'symbols', partyName: "5%_off O'Neil", amountPaise: 100 },
    { id: 'flat', partyName: 'Flat 101', amountPaise: 200 },
    { id: 'address', partyName: '9876543210@ybl', amountPaise: 300 },
  ]);
});

test.each([
  ['  ravi   kumar ', 'ravi'],
  ['RaviKumar', 'ravi'],
  ['कुऱ्हाडे', 'marathi'],
  ['gupta', 'linked'],
  ['anil', 'linked'],
  ['1250', 'ravi'],
  ['Rs. 1,250/-', 'ravi'],
  ['₹ 99.5', 'marathi'],
  ['२५०', 'reference'],
  ['10', 'linked'],
  ['101', 'flat'],
  ['98765', 'address'],
  ['700811223344', 'reference'],
  ['UPI Ref No: 7008 1122 3344', 'reference'],
  ['7008112', 'reference'],
  ['3344', 'reference'],
  ['३३४४', 'reference'],
  ['%', 'symbols'],
  ['_', 'symbols'],
  ["'", 'symbols'],
])('searching %j finds only the %s row', async (search, id) => {
  expect(await searchIds(search)).toEqual([id]);
});

test.each(['r%s', 'r_vi', '*', '"', '\\', '999911223344'])(
  'searching %j finds nothing',
  async (search) => {
    expect(await searchIds(search)).toEqual([]);
  }
);

test('a blank search finds every row', async () => {
  expect(await searchIds('  ')).toHaveLength(7);
});

test("a row is found by its party's new name", async () => {
  await savePartyRecord(store, { id: 'party', name: 'Mehta Traders' });
  expect(await searchIds('mehta')).toEqual(['linked']);
});

test("a deleted party's name finds nothing", async () => {
  await savePartyRecord(store, {
    id: 'party',
    name: 'Gupta Stores',
    deletedAt: RECORD_TIME,
  });
  expect(await searchIds('gupta')).toEqual([]);
});

describe.each(['meena', '7'])(
  'a search for %j with thousands of matches over years',
  (search) => {
    const filter = {
      search,
      range: { from: RECORD_TIME - 2050 * DAY_MS, to: RECORD_TIME },
    };
    beforeEach(() =>
      saveRecords(
        store,
        Array.from({ length: 2100 }, (_value, index) => ({
          partyName: 'Meena',
          amountPaise: 700,
          source: 'manual',
          occurredAt: RECORD_TIME - index * DAY_MS,
        }))
      )
    );

    test('lists them all', async () => {
      expect(await listAllPages(store, filter, { limit: 1000 })).toHaveLength(
        2050
      );
    });

    test('totals them all', async () => {
      expect((await getTotals(store, filter)).received).toEqual({
        amountPaise: 2050 * 700,
        count: 2050,
      });
    });
  }
);

test('a name that thousands of payers share is totalled over several years', async () => {
  const times = Array.from(
    { length: 4100 },
    (_value, index) => RECORD_TIME - (index * DAY_MS) / 3
  );
  await saveRecords(
    store,
    times.map((occurredAt, index) => ({
      partyName: `Zubin ${index}`,
      amountPaise: 100,
      source: 'manual',
      occurredAt,
    }))
  );
  const range = {
    from: RECORD_TIME - 1200 * DAY_MS,
    to: RECORD_TIME - 100 * DAY_MS,
  };

  expect((await getTotals(store, { search: 'zubin', range })).received).toEqual(
    { amountPaise: 330_000, count: 3300 }
  );
});
