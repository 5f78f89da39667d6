import { sql, type SQL } from 'drizzle-orm';
import { UPI_APPS } from '../../../protocol/records';
import type { TimeRange, TransactionRow, UpiApp } from '../../types/records';
import { groupByKey } from '../../utils/collections';
import type { Database, Store } from '../store/store';
import {
  buildFilterCondition,
  joinConditions,
  type RowFilter,
} from './rowFilter';
import { chooseTimeOrderedSource } from './rowSources';
import { ROW_CATEGORY, type Sum, type SumCategory } from './rowSums';
import { buildSearchCondition } from './searchQueries';
import { parseSearchTerms } from './searchTerms';
import { buildSumQueries } from './sumQueries';

export interface Total {
  amountPaise: number;
  count: number;
}

/** The figures behind Home, Transactions, Reports and the exports. */
export interface Totals {
  /** UPI plus cash. */
  received: Total;
  upi: Total;
  cash: Total;
  creditGiven: Total;
  /** Money received per app, largest first. `none` is cash. Empty when the filter has a search. */
  byApp: (Total & { upiApp: UpiApp })[];
}

function buildTotals(sums: readonly Sum[], { search }: RowFilter): Totals {
  const sumCategories = (isIncluded: (category: SumCategory) => boolean) =>
    sums
      .filter(([category]) => isIncluded(category))
      .reduce<Total>(
        (total, [, amountPaise, count]) => ({
          amountPaise: total.amountPaise + amountPaise,
          count: total.count + count,
        }),
        { amountPaise: 0, count: 0 }
      );
  return {
    received: sumCategories((category) => category !== 'creditGiven'),
    upi: sumCategories(
      (category) => category !== 'creditGiven' && category !== 'none'
    ),
    cash: sumCategories((category) => category === 'none'),
    creditGiven: sumCategories((category) => category === 'creditGiven'),
    byApp: (search ? [] : UPI_APPS)
      .map((upiApp) => ({
        upiApp,
        ...sumCategories((category) => category === upiApp),
      }))
      .filter((total) => total.count > 0)
      .sort((left, right) => right.amountPaise - left.amountPaise),
  };
}

/** Returns the totals of `rows`, which are already loaded and match `filter`. */
export function sumRows(
  rows: readonly TransactionRow[],
  filter: RowFilter
): Totals {
  const sums = rows.map(({ direction, upiApp, amountPaise }): Sum => [
    direction === 'given' ? 'creditGiven' : upiApp,
    amountPaise,
    1,
  ]);
  return buildTotals(sums, filter);
}

/** `matchSource`, the result of `findMatchSource`, saves looking the matches up again. */
export async function selectTotals(
  database: Database,
  filter: RowFilter,
  matchSource: SQL | null = null
): Promise<Totals> {
  const queries = await buildSumQueries(database, filter, matchSource);
  return buildTotals(
    await database.orm.values<Sum>(sql.join(queries, sql` UNION ALL `)),
    filter
  );
}

export function getTotals(store: Store, filter: RowFilter): Promise<Totals> {
  return store.read((database) => selectTotals(database, filter));
}

/** Returns the totals of the rows that match `filter` in each of `days`, keyed by the day's `from`. */
export async function getTotalsByDay(
  store: Store,
  { range, ...filter }: RowFilter,
  days: readonly TimeRange[]
): Promise<Map<number, Totals>> {
  const terms = parseSearchTerms(filter.search);
  const bounds = days.map(({ from, to }) => [
    Math.max(from, range?.from ?? from),
    Math.min(to, range?.to ?? to),
  ]);
  const condition = joinConditions(
    sql`occurredAt >= day.value ->> 0 AND occurredAt < day.value ->> 1`,
    buildFilterCondition(filter),
    terms && buildSearchCondition(terms)
  );
  const sums = await store.read(({ orm }) =>
    orm.values<[dayIndex: number, ...Sum]>(
      sql`SELECT day.key, ${ROW_CATEGORY}, sum(amountPaise), count(*)
          FROM json_each(${JSON.stringify(bounds)}) AS day CROSS JOIN ${chooseTimeOrderedSource(filter)}
          WHERE ${condition} GROUP BY 1, 2`
    )
  );
  const sumsByDayIndex = groupByKey(sums, ([dayIndex]) => dayIndex);
  return new Map(
    days.map((day, dayIndex) => [
      day.from,
      buildTotals(
        sumsByDayIndex.get(dayIndex)?.map(([, ...sum]) => sum) ?? [],
        filter
      ),
    ])
  );
}
