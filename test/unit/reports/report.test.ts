import fc from 'fast-check';
import { buildBarChart } from '../../../src/services/reports/barChart';
import {
  getAveragePaise,
  getChange,
  getPeriodOffset,
  getReport,
  type ReportRequest,
} from '../../../src/services/reports/report';
import type { Transaction } from '../../../src/types/records';
import { DAY_MS, HOUR_MS } from '../../../src/utils/durations';
import {
  CURRENT_TIME,
  parseLocalTime,
  startReportPhone,
} from '../../support/reportPhone';
import { setSuiteTimeZone } from '../../support/timeZone';

async function loadReport(
  rows: Partial<Transaction>[],
  request: Partial<ReportRequest> = {}
) {
  const { store, i18n } = (await startReportPhone(rows)).services;
  const report = await getReport(store, {
    unit: 'day',
    currentTime: CURRENT_TIME,
    offset: 0,
    barCount: 3,
    ...request,
  });
  return { report, chart: buildBarChart(i18n.t, report) };
}

test.each([
  ['day', ['Wed, 6 Jan 2027', 'Thu, 7 Jan 2027', 'Fri, 8 Jan 2027']],
  [
    'week',
    ['21 Dec – 27 Dec 2026', '28 Dec – 3 Jan 2027', '4 Jan – 10 Jan 2027'],
  ],
  ['month', ['Nov 2026', 'Dec 2026', 'Jan 2027']],
] as const)(
  'the %s chart ends with the current period',
  async (unit, expected) => {
    const { chart } = await loadReport([], { unit });
    expect(chart.bars.map((bar) => bar.periodLabel)).toEqual(expected);
  }
);

test.each([
  [-2, [-2, -1, 0]],
  [-3, [-5, -4, -3]],
  [-5, [-5, -4, -3]],
])('offset %i shows the bars %j', async (offset, expected) => {
  const { chart } = await loadReport([], { offset });
  expect(chart.bars.map((bar) => bar.offset)).toEqual(expected);
});

test('Sunday night and Monday morning fall in different weeks', async () => {
  const monday = parseLocalTime('2027-01-04T00:00');
  const { chart } = await loadReport(
    [
      { occurredAt: monday - 1, amountPaise: 100 },
      { occurredAt: monday, amountPaise: 200 },
    ],
    { unit: 'week' }
  );
  expect(chart.bars.map((bar) => bar.amountPaise)).toEqual([0, 100, 200]);
});

test('month bars equal plain sums of money received, across a leap day', async () => {
  const start = parseLocalTime('2028-01-01T00:00');
  const row = fc.record({
    occurredAt: fc.nat(90 * 24).map((hours) => start + hours * HOUR_MS),
    amountPaise: fc.integer({ min: 1, max: 10_000_000 }),
    direction: fc.constantFrom('received', 'given'),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(row, { minLength: 100 }), async (rows) => {
      const { chart } = await loadReport(rows, {
        unit: 'month',
        currentTime: parseLocalTime('2028-03-31T12:00'),
      });
      const expected = [0, 1, 2].map((month) =>
        rows
          .filter(({ direction }) => direction === 'received')
          .filter(({ occurredAt }) => new Date(occurredAt).getMonth() === month)
          .reduce((sum, { amountPaise }) => sum + amountPaise, 0)
      );
      expect(chart.bars.map((bar) => bar.amountPaise)).toEqual(expected);
    }),
    { seed: 4, numRuns: 10 }
  );
});

test.each([
  [0.01, ['₹0', '₹50', '₹100']],
  [1400, ['₹0', '₹500', '₹1K', '₹1.5K']],
  [140_000, ['₹0', '₹50K', '₹1L', '₹1.5L']],
  [9_500_000, ['₹0', '₹50L', '₹1Cr']],
])('a bar of ₹%d has the ticks %j', async (rupees, expected) => {
  const { chart } = await loadReport([{ amountPaise: rupees * 100 }]);
  expect(chart.ticks.map((tick) => tick.label)).toEqual(expected);
});

test("a bar's height is its share of the highest tick", async () => {
  const { chart } = await loadReport([
    { amountPaise: 25_000, occurredAt: CURRENT_TIME - DAY_MS },
    { amountPaise: 100_000 },
  ]);
  expect(chart.bars.map((bar) => bar.fraction)).toEqual([0, 0.25, 1]);
});

test.each([
  [400, 500, { trend: 'more', amountPaise: 100, percent: 25 }],
  [400, 100, { trend: 'less', amountPaise: 300, percent: 75 }],
  [400, 400, { trend: 'same', amountPaise: 0, percent: 0 }],
])('the change from %i to %i paise is %j', async (before, after, expected) => {
  const { report } = await loadReport([
    { amountPaise: before, occurredAt: CURRENT_TIME - DAY_MS },
    { amountPaise: after },
  ]);
  expect(getChange(report)).toEqual(expected);
});

test('a change from nothing has no percentage', async () => {
  const { report } = await loadReport([{}]);
  expect(getChange(report).percent).toBeNull();
});

test('the first bar is compared with the period before the chart', async () => {
  const { report } = await loadReport(
    [{ amountPaise: 700, occurredAt: CURRENT_TIME - 3 * DAY_MS }],
    { offset: -2 }
  );
  expect(getChange(report)).toMatchObject({ trend: 'less', amountPaise: 700 });
});

test.each([
  [200, 3, 67],
  [0, 0, 0],
])('%i paise in %i payments average %i', (amountPaise, count, expected) => {
  expect(getAveragePaise({ amountPaise, count })).toBe(expected);
});

test.each([
  ['day', '2026-12-31T23:59', -8],
  ['week', '2027-01-03T23:59', -1],
  ['month', '2025-12-31T10:00', -13],
] as const)('the %s of %s has offset %i', (unit, time, expected) => {
  expect(getPeriodOffset(unit, CURRENT_TIME, parseLocalTime(time))).toBe(
    expected
  );
});

describe('where daylight saving skips midnight', () => {
  setSuiteTimeZone('America/Santiago');

  test('the short day has a whole offset', () => {
    const currentTime = parseLocalTime('2026-09-08T12:00');
    expect(
      getPeriodOffset('day', currentTime, parseLocalTime('2026-09-06T12:00'))
    ).toBe(-2);
  });
});
