import fc from 'fast-check';
import { startNodePhone } from '../../../dev/node/nodePhone';
import { UPI_APPS } from '../../../protocol/records';
import { deleteRow, editRow } from '../../../src/services/books/rowActions';
import type { RowFilter } from '../../../src/services/books/rowFilter';
import {
  getWindowDayTotals,
  loadWindowAndTotals,
} from '../../../src/services/books/rowWindow';
import { getTotals, getTotalsByDay } from '../../../src/services/books/totals';
import type { Store } from '../../../src/services/store/store';
import type { TransactionRow } from '../../../src/types/records';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/utils/durations';
import {
  getFinancialYearRange,
  getPeriodRange,
} from '../../../src/utils/periods';
import {
  listAllPages,
  savePartyRecord,
  saveRecords,
} from '../../support/books';
import { setSuiteTimeZone } from '../../support/timeZone';

type Entry = Pick<
  TransactionRow,
  | 'id'
  | 'amountPaise'
  | 'direction'
  | 'upiApp'
  | 'occurredAt'
  | 'partyName'
  | 'partyId'
  | 'upiRef'
>;

const RUN_OPTIONS = { seed: 20280229, numRuns: 25 };
const BOUNDARY_DATES = [
  '2018-11-04', // São Paulo skips midnight.
  '2019-02-17', // São Paulo repeats the hour before midnight.
  '2028-01-01',
  '2028-03-01', // Follows a leap day.
  '2028-03-12', // New York moves forward.
  '2028-04-01', // Starts the financial year; Lord Howe moves back half an hour the next night.
  '2028-11-05', // New York moves back.
].map(Date.parse);

const SEARCH_PREDICATES: Record<string, (entry: Entry) => boolean> = {
  '': () => true,
  RAVI: (entry) => entry.partyName === 'Ravi K' || entry.partyId === 'ravi',
  रवि: (entry) => entry.partyName === 'रवि',
  '10': (entry) => entry.amountPaise === 1000 || entry.partyName === 'Flat 10',
  '1000': (entry) =>
    entry.amountPaise === 100_000 ||
    entry.partyName === '9810004321@ybl' ||
    entry.upiRef === '800811221000',
  '800811223344': (entry) => entry.upiRef === '800811223344',
  nobody: () => false,
};

/** Each names the local period of a date without the code under test. */
const PERIOD_KEYS = {
  day: (date: Date) => date.toDateString(),
  week: (date: Date) =>
    Date.UTC(
      date.getFullYear(),
      date.getMonth(),
      date.getDate() - ((date.getDay() + 6) % 7)
    ),
  month: (date: Date) => date.getFullYear() * 12 + date.getMonth(),
  year: (date: Date) => date.getFullYear() - (date.getMonth() < 3 ? 1 : 0),
};

/** A local midnight near a boundary date, a millisecond before it, or up to 25 hours after it. */
const timeArbitrary = fc
  .tuple(
    fc.constantFrom(...BOUNDARY_DATES),
    fc.integer({ min: -1, max: 1 }),
    fc.oneof(
      fc.constantFrom(-1, 0),
      fc.nat(50).map((halfHours) => halfHours * 30 * MINUTE_MS)
    )
  )
  .map(
    ([date, days, offsetMs]) =>
      new Date(date + days * DAY_MS).setHours(0, 0, 0, 0) + offsetMs
  );
const nameArbitrary = fc.constantFrom(
  'Ravi K',
  'रवि',
  'Flat 10',
  '9810004321@ybl',
  ''
);
const partyIdArbitrary = fc.constantFrom(null, 'ravi', 'asha');
const entryArbitrary = fc.record({
  amountPaise: fc.oneof(
    fc.constantFrom(1000, 100_000),
    fc.integer({ min: 1, max: 1_000_000_000 })
  ),
  direction: fc.constantFrom('received', 'received', 'given'),
  upiApp: fc.constantFrom(...UPI_APPS),
  occurredAt: timeArbitrary,
  partyName: nameArbitrary,
  partyId: partyIdArbitrary,
  upiRef: fc.constantFrom(null, '800811221000', '800811223344'),
});
const historyArbitrary = fc.array(
  fc.record({
    fields: entryArbitrary,
    edit: fc.option(
      fc.record({ partyName: nameArbitrary, partyId: partyIdArbitrary }),
      { freq: 2 }
    ),
    isDeleted: fc.constantFrom(false, false, false, true),
  }),
  { minLength: 400, maxLength: 400 }
);
const filterArbitrary = fc.record({
  search: fc.constantFrom(...Object.keys(SEARCH_PREDICATES)),
  upiApp: fc.option(fc.constantFrom(...UPI_APPS), { nil: undefined, freq: 2 }),
  partyId: fc.constantFrom(undefined, undefined, undefined, 'ravi'),
  range: fc.option(
    fc
      .tuple(timeArbitrary, timeArbitrary)
      .map((times) => ({ from: Math.min(...times), to: Math.max(...times) })),
    { nil: undefined, freq: 2 }
  ),
});

function sumEntries(entries: Entry[]) {
  return {
    amountPaise: entries.reduce((sum, entry) => sum + entry.amountPaise, 0),
    count: entries.length,
  };
}

function computePlainTotals(entries: Entry[]) {
  const received = entries.filter((entry) => entry.direction === 'received');
  return {
    received: sumEntries(received),
    upi: sumEntries(received.filter((entry) => entry.upiApp !== 'none')),
    cash: sumEntries(received.filter((entry) => entry.upiApp === 'none')),
    creditGiven: sumEntries(
      entries.filter((entry) => entry.direction === 'given')
    ),
  };
}

function filterEntries(
  entries: Entry[],
  { range, upiApp, partyId, search = '' }: RowFilter
): Entry[] {
  return entries.filter(
    (entry) =>
      (!range ||
        (entry.occurredAt >= range.from && entry.occurredAt < range.to)) &&
      (!upiApp ||
        (entry.upiApp === upiApp && entry.direction === 'received')) &&
      (!partyId || entry.partyId === partyId) &&
      SEARCH_PREDICATES[search]?.(entry)
  );
}

const listSortedIds = (entries: Entry[]) =>
  entries.map((entry) => entry.id).sort();

/** Saves, edits and deletes seeded entries. They are manual, so each is one row. */
async function createShop(): Promise<{ store: Store; entries: Entry[] }> {
  const { services } = await startNodePhone();
  const { store } = services;
  const [history = []] = fc.sample(historyArbitrary, {
    ...RUN_OPTIONS,
    numRuns: 1,
    unbiased: true,
  });
  await savePartyRecord(store, { id: 'ravi', name: 'Ravi Stores' });
  await savePartyRecord(store, { id: 'asha', name: 'Asha' });
  await saveRecords(
    store,
    history.map(({ fields }, index) => ({
      ...fields,
      id: String(index),
      source: 'manual',
    }))
  );
  const entries: Entry[] = [];
  for (const [index, { fields, edit, isDeleted }] of history.entries()) {
    const id = String(index);
    if (edit) {
      await editRow(services, id, edit);
    }
    if (isDeleted) {
      await deleteRow(services, id);
    } else {
      entries.push({ ...fields, ...edit, id });
    }
  }
  return { store, entries };
}

describe.each([
  {
    timeZone: 'Asia/Kolkata',
    dayStart: '2028-02-29T00:00+05:30',
    dayHours: 24,
  },
  {
    timeZone: 'America/New_York',
    dayStart: '2028-11-05T00:00-04:00',
    dayHours: 25,
  },
  {
    timeZone: 'America/Sao_Paulo',
    dayStart: '2018-11-04T01:00-02:00',
    dayHours: 23,
  },
  {
    timeZone: 'Australia/Lord_Howe',
    dayStart: '2028-04-02T00:00+11:00',
    dayHours: 24.5,
  },
])('in $timeZone', ({ timeZone, dayStart, dayHours }) => {
  setSuiteTimeZone(timeZone);
  let store: Store;
  let entries: Entry[];
  beforeAll(async () => {
    ({ store, entries } = await createShop());
  });

  test(`the day that starts at ${dayStart} has ${dayHours} hours`, () => {
    const from = Date.parse(dayStart);
    expect(getPeriodRange('day', from + 12 * HOUR_MS)).toEqual({
      from,
      to: from + dayHours * HOUR_MS,
    });
  });

  test.each(['day', 'week', 'month', 'year'] as const)(
    'the totals of a %s equal a plain sum',
    (unit) =>
      fc.assert(
        fc.asyncProperty(timeArbitrary, async (time) => {
          const range =
            unit === 'year'
              ? getFinancialYearRange(time)
              : getPeriodRange(unit, time);
          const getKey = (value: number) => PERIOD_KEYS[unit](new Date(value));
          const expected = entries.filter(
            (entry) => getKey(entry.occurredAt) === getKey(time)
          );
          expect(await getTotals(store, { range })).toMatchObject(
            computePlainTotals(expected)
          );
        }),
        RUN_OPTIONS
      )
  );

  test('the totals of any filter equal a plain sum', () =>
    fc.assert(
      fc.asyncProperty(filterArbitrary, async (filter) => {
        expect(await getTotals(store, filter)).toMatchObject(
          computePlainTotals(filterEntries(entries, filter))
        );
      }),
      { ...RUN_OPTIONS, numRuns: 300 }
    ));

  test('the totals above any list equal a plain sum', () =>
    fc.assert(
      fc.asyncProperty(filterArbitrary, async (filter) => {
        const [, totals] = await loadWindowAndTotals(store, filter, {
          limit: 5,
        });
        expect(totals).toMatchObject(
          computePlainTotals(filterEntries(entries, filter))
        );
      }),
      { ...RUN_OPTIONS, numRuns: 150 }
    ));

  test('the totals of a search within financial years equal a plain sum', () =>
    fc.assert(
      fc.asyncProperty(
        filterArbitrary,
        timeArbitrary,
        fc.nat(1),
        async ({ search, upiApp }, time, laterYearCount) => {
          const range = {
            from: getFinancialYearRange(time).from,
            to: getFinancialYearRange(time, laterYearCount).to,
          };
          const filter = { search, upiApp, range };
          expect(await getTotals(store, filter)).toMatchObject(
            computePlainTotals(filterEntries(entries, filter))
          );
        }
      ),
      { ...RUN_OPTIONS, numRuns: 150 }
    ));

  test('the total of each app equals a plain sum', () =>
    fc.assert(
      fc.asyncProperty(filterArbitrary, async ({ range }) => {
        const expected = UPI_APPS.map((upiApp) => ({
          upiApp,
          ...sumEntries(filterEntries(entries, { range, upiApp })),
        }))
          .filter((total) => total.count > 0)
          .sort((left, right) => right.amountPaise - left.amountPaise);
        expect((await getTotals(store, { range })).byApp).toEqual(expected);
      }),
      RUN_OPTIONS
    ));

  test('the day totals of any filter equal a plain sum', () =>
    fc.assert(
      fc.asyncProperty(
        filterArbitrary,
        fc.array(timeArbitrary, { minLength: 1 }),
        async (filter, times) => {
          const days = times.map((time) => getPeriodRange('day', time));
          const totalsByDay = await getTotalsByDay(store, filter, days);
          for (const range of days) {
            const expected = filterEntries(filterEntries(entries, filter), {
              range,
            });
            expect(totalsByDay.get(range.from)).toMatchObject(
              computePlainTotals(expected)
            );
          }
        }
      ),
      RUN_OPTIONS
    ));

  test('the day totals of any window of a list equal a plain sum', () =>
    fc.assert(
      fc.asyncProperty(
        filterArbitrary,
        fc.nat(30),
        async (filter, skippedCount) => {
          const cursor = (await listAllPages(store, filter, { limit: 400 }))[
            skippedCount - 1
          ];
          const [rowWindow] = await loadWindowAndTotals(store, filter, {
            cursor,
            limit: 40,
          });
          const dayStarts = new Set(
            rowWindow.rows.map(
              (row) => getPeriodRange('day', row.occurredAt).from
            )
          );
          const days = [...dayStarts].map((time) =>
            getPeriodRange('day', time)
          );
          const totalsByDay = await getWindowDayTotals(
            store,
            filter,
            rowWindow,
            days
          );
          expect([...totalsByDay.values()]).toMatchObject(
            days.map((range) =>
              computePlainTotals(
                filterEntries(filterEntries(entries, filter), { range })
              )
            )
          );
        }
      ),
      { ...RUN_OPTIONS, numRuns: 100 }
    ));

  test('the pages of any filter hold exactly the rows of its total', () =>
    fc.assert(
      fc.asyncProperty(
        filterArbitrary,
        fc.constantFrom('newestFirst', 'oldestFirst'),
        async (filter, order) => {
          const rows = await listAllPages(store, filter, { order, limit: 20 });
          expect(listSortedIds(rows)).toEqual(
            listSortedIds(filterEntries(entries, filter))
          );
        }
      ),
      { ...RUN_OPTIONS, numRuns: 100 }
    ));
});
