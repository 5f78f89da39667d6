import { sql, type SQL } from 'drizzle-orm';
import { UPI_APPS } from '../../../protocol/records';
import type { TimeRange } from '../../types/records';
import { MINUTE_MS } from '../../utils/durations';
import type { Database } from '../store/store';
import {
  buildFilterCondition,
  joinConditions,
  type RowFilter,
} from './rowFilter';
import {
  buildCategorySum,
  buildScanSums,
  CATEGORY_CONDITIONS,
  isScanLong,
} from './rowSums';
import { buildNameCondition, findFewPayers } from './searchQueries';
import type { SearchTerms } from './searchTerms';

// The years of `payer_year_totals` start on 1 April in Indian time, whatever the phone's time zone.
const APRIL = 3;
const INDIA_UTC_OFFSET_MS = 330 * MINUTE_MS;

const getYearStart = (year: number) =>
  Date.UTC(year, APRIL) - INDIA_UTC_OFFSET_MS;

function getYearAt(time: number): number {
  const year = new Date(time).getUTCFullYear();
  return time < getYearStart(year) ? year - 1 : year;
}

/** Splits `range` into the whole years from `firstYear` up to `endYear`, and the parts outside them. */
function splitIntoYears(range: TimeRange) {
  const firstYear = getYearAt(range.from - 1) + 1;
  const endYear = getYearAt(range.to);
  if (firstYear < endYear) {
    const remainders = [
      { from: range.from, to: getYearStart(firstYear) },
      { from: getYearStart(endYear), to: range.to },
    ].filter(({ from, to }) => from < to);
    return { firstYear, endYear, remainders };
  }
  return { firstYear: 0, endYear: 0, remainders: [range] };
}

function buildSummarySum(table: SQL, condition: SQL): SQL {
  return sql`SELECT category, sum(amountPaise), sum(rowCount) FROM ${table} WHERE ${condition} GROUP BY category`;
}

function buildYearSum({ upiApp }: RowFilter, condition: SQL): SQL {
  // Listing the categories lets SQLite seek to the years within each.
  const categories = upiApp ? [upiApp] : [...UPI_APPS, 'creditGiven'];
  return buildSummarySum(
    sql`payer_year_totals`,
    sql`category IN ${categories} AND ${condition}`
  );
}

/** Seeks to the rows of each of `payers`, a result of `findFewPayers`. */
function buildPayerSums(filter: RowFilter, payers: string): SQL[] {
  return CATEGORY_CONDITIONS.map(([category, categoryCondition]) =>
    buildCategorySum(
      category,
      sql`jsonb_each(${payers}) AS payer CROSS JOIN transaction_rows INDEXED BY rows_by_name`,
      joinConditions(
        sql`payer.value ->> '$[0]' = ${category}`,
        sql`nameKey = payer.value ->> '$[1]' AND partyId IS payer.value ->> '$[2]'`,
        categoryCondition,
        buildFilterCondition(filter)
      )
    )
  );
}

/** Sums a search that can only be a name, from the payer summaries where it can. */
export async function buildNameSums(
  database: Database,
  filter: RowFilter,
  terms: SearchTerms
): Promise<SQL[]> {
  const { range, upiApp } = filter;
  const nameCondition = buildNameCondition(terms);
  if (!range) {
    return [
      upiApp
        ? buildYearSum(filter, nameCondition)
        : buildSummarySum(sql`payer_totals`, nameCondition),
    ];
  }
  const { firstYear, endYear, remainders } = splitIntoYears(range);
  const isOneYear = endYear === firstYear + 1 && remainders.length === 0;
  const payers =
    isScanLong(filter) && !isOneYear
      ? await findFewPayers(database, terms)
      : null;
  if (payers) {
    return buildPayerSums(filter, payers);
  }
  const scanSums = remainders.flatMap((remainder) =>
    buildScanSums(
      filter,
      joinConditions(
        buildFilterCondition({ range: remainder, upiApp }),
        nameCondition
      )
    )
  );
  const yearCondition = sql`financialYear >= ${firstYear} AND financialYear < ${endYear}`;
  return [
    ...scanSums,
    buildYearSum(filter, joinConditions(yearCondition, nameCondition)),
  ];
}
