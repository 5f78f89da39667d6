import { sql, type SQL } from 'drizzle-orm';
import { DAY_MS } from '../../utils/durations';
import type { Database } from '../store/store';
import { buildNameSums } from './nameSums';
import {
  buildFilterCondition,
  joinConditions,
  type RowFilter,
} from './rowFilter';
import { ROWS_BY_PARTY, ROWS_BY_TIME } from './rowSources';
import {
  buildRowSum,
  buildScanSums,
  isScanLong,
  ROW_CATEGORY,
} from './rowSums';
import { buildSearchCondition, findRareMatches } from './searchQueries';
import { parseSearchTerms, type SearchTerms } from './searchTerms';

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
  const shouldLookUp = terms.reference !== null || isScanLong(filter);
  const rareMatches = shouldLookUp
    ? await findRareMatches(database, terms)
    : null;
  return rareMatches
    ? [buildRowSum(rareMatches, condition)]
    : buildScanSums(filter, condition);
}

/** Sums a search of all dates that can be an amount: that amount from `amount_counts`, then the other matches. */
async function buildAmountSums(
  database: Database,
  filter: RowFilter,
  terms: SearchTerms
): Promise<SQL[]> {
  const { amountPaise } = terms;
  const condition = joinConditions(
    sql`amountPaise = ${amountPaise}`,
    filter.upiApp && sql`category = ${filter.upiApp}`
  );
  return [
    sql`SELECT category, amountPaise * rowCount, rowCount FROM amount_counts WHERE ${condition}`,
    ...(await buildMatchSums(
      database,
      filter,
      { ...terms, amountPaise: null },
      sql`amountPaise <> ${amountPaise}`
    )),
  ];
}

/** Returns queries of `Sum`s over disjoint sets of rows, which together are the rows that match `filter`. */
export async function buildSumQueries(
  database: Database,
  filter: RowFilter,
  matchSource: SQL | null
): Promise<SQL[]> {
  const terms = parseSearchTerms(filter.search);
  if (matchSource || filter.partyId !== undefined) {
    const condition = joinConditions(
      buildFilterCondition(filter),
      terms && buildSearchCondition(terms)
    );
    return [buildRowSum(matchSource ?? ROWS_BY_PARTY, condition)];
  }
  if (!terms) {
    return buildRangeSums(filter);
  }
  if (terms.amountPaise === null && terms.reference === null) {
    return buildNameSums(database, filter, terms);
  }
  return terms.amountPaise === null || filter.range
    ? buildMatchSums(database, filter, terms)
    : buildAmountSums(database, filter, terms);
}
