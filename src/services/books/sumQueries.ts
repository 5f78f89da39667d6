import { sql, type SQL } from 'drizzle-orm';
import { UPI_APPS } from '../../../protocol/records';
import type { UpiApp } from '../../types/records';
import { DAY_MS } from '../../utils/durations';
import type { Database } from '../store/store';
import {
  buildFilterCondition,
  getRangeDuration,
  joinConditions,
  type RowFilter,
} from './rowFilter';
import { ROWS_BY_APP, ROWS_BY_PARTY, ROWS_BY_TIME } from './rowSources';
import {
  buildNameCondition,
  buildSearchCondition,
  findRareMatches,
} from './searchQueries';
import { parseSearchTerms, type SearchTerms } from './searchTerms';

/** Money received through one app (`none` is cash) or through any UPI app, or credit given. */
export type SumCategory = UpiApp | 'upi' | 'creditGiven';
export type Sum = [category: SumCategory, amountPaise: number, count: number];

export const ROW_CATEGORY = sql`iif(direction = 'given', 'creditGiven', upiApp)`;

/** Up to this duration, scanning the range costs less than looking matches up first. */
const MAX_SCANNED_RANGE_MS = 400 * DAY_MS;
// Listing the apps lets SQLite seek to the range within each.
const CATEGORY_CONDITIONS: [SumCategory, SQL][] = [
  [
    'upi',
    sql`upiApp IN ${UPI_APPS.filter((upiApp) => upiApp !== 'none')} AND direction = 'received'`,
  ],
  ['none', sql`upiApp = 'none' AND direction = 'received'`],
  ['creditGiven', sql`upiApp IN ${UPI_APPS} AND direction = 'given'`],
];

function buildRowSum(source: SQL, condition: SQL): SQL {
  return sql`SELECT ${ROW_CATEGORY}, sum(amountPaise), count(*) FROM ${source} WHERE ${condition} GROUP BY 1`;
}

/** One ungrouped sum per category: GROUP BY makes a long scan a third slower. */
function buildScanSums({ upiApp }: RowFilter, condition: SQL): SQL[] {
  const categories = upiApp ? [[upiApp, sql`true`]] : CATEGORY_CONDITIONS;
  return categories.map(
    ([category, categoryCondition]) =>
      sql`SELECT ${category}, coalesce(sum(amountPaise), 0), count(*) FROM ${ROWS_BY_APP}
          WHERE ${categoryCondition} AND ${condition}`
  );
}

/** Takes whole UTC days from `day_totals`, and the partial day at each end from the rows. */
function buildRangeSums({ range, upiApp }: RowFilter): SQL[] {
  const buildDaySum = (dayCondition?: SQL) =>
    sql`SELECT ${ROW_CATEGORY}, sum(amountPaise), sum(rowCount) FROM day_totals
        WHERE ${joinConditions(dayCondition, buildFilterCondition({ upiApp }))} GROUP BY 1`;
  if (!range) {
    return [buildDaySum()];
  }
  const firstDay = Math.ceil(range.from / DAY_MS);
  const endDay = Math.max(firstDay, Math.floor(range.to / DAY_MS));
  const partialDays = [
    { from: range.from, to: Math.min(firstDay * DAY_MS, range.to) },
    { from: endDay * DAY_MS, to: range.to },
  ];
  return [
    buildDaySum(sql`utcDay >= ${firstDay} AND utcDay < ${endDay}`),
    ...partialDays.map((day) =>
      buildRowSum(ROWS_BY_TIME, buildFilterCondition({ range: day, upiApp }))
    ),
  ];
}

/** Sums the rows that match `terms`: by id when they are few, otherwise in a scan. */
async function buildMatchSums(
  database: Database,
  filter: RowFilter,
  terms: SearchTerms,
  extraCondition?: SQL
): Promise<SQL[]> {
  const condition = joinConditions(
    buildFilterCondition(filter),
    buildSearchCondition(terms),
    extraCondition
  );
  const shouldLookUp =
    terms.reference !== null || getRangeDuration(filter) > MAX_SCANNED_RANGE_MS;
  const rareMatches = shouldLookUp
    ? await findRareMatches(database, terms)
    : null;
  return rareMatches
    ? [buildRowSum(rareMatches, condition)]
    : buildScanSums(filter, condition);
}

/** Sums a search of all dates and apps, from the summary tables where it can. */
async function buildUnfilteredSearchSums(
  database: Database,
  terms: SearchTerms
): Promise<SQL[]> {
  const { amountPaise, reference } = terms;
  if (amountPaise !== null) {
    return [
      sql`SELECT category, amountPaise * rowCount, rowCount FROM amount_counts WHERE amountPaise = ${amountPaise}`,
      ...(await buildMatchSums(
        database,
        {},
        { ...terms, amountPaise: null },
        sql`amountPaise <> ${amountPaise}`
      )),
    ];
  }
  if (reference !== null) {
    return buildMatchSums(database, {}, terms);
  }
  return [
    sql`SELECT category, sum(amountPaise), sum(rowCount) FROM payer_totals
        WHERE ${buildNameCondition(terms)} GROUP BY category`,
  ];
}

/** Returns queries of `Sum`s over disjoint sets of rows, which together are the rows that match `filter`. */
export async function buildSumQueries(
  database: Database,
  filter: RowFilter
): Promise<SQL[]> {
  const terms = parseSearchTerms(filter.search);
  if (filter.partyId !== undefined) {
    const condition = joinConditions(
      buildFilterCondition(filter),
      terms && buildSearchCondition(terms)
    );
    return [buildRowSum(ROWS_BY_PARTY, condition)];
  }
  if (!terms) {
    return buildRangeSums(filter);
  }
  return filter.range || filter.upiApp
    ? buildMatchSums(database, filter, terms)
    : buildUnfilteredSearchSums(database, terms);
}
