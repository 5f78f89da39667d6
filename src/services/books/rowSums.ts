import { sql, type SQL } from 'drizzle-orm';
import { UPI_APPS } from '../../../protocol/records';
import type { UpiApp } from '../../types/records';
import { DAY_MS } from '../../utils/durations';
import { getRangeDuration, type RowFilter } from './rowFilter';
import { ROWS_BY_APP } from './rowSources';

/** Money received through one app (`none` is cash) or through any UPI app, or credit given. */
export type SumCategory = UpiApp | 'upi' | 'creditGiven';
export type Sum = [category: SumCategory, amountPaise: number, count: number];

export const ROW_CATEGORY = sql`iif(direction = 'given', 'creditGiven', upiApp)`;

const MAX_SUM_SCAN_RANGE_MS = 250 * DAY_MS;
// Listing the apps lets SQLite seek to the range within each.
export const CATEGORY_CONDITIONS: [SumCategory, SQL][] = [
  [
    'upi',
    sql`upiApp IN ${UPI_APPS.filter((upiApp) => upiApp !== 'none')} AND direction = 'received'`,
  ],
  ['none', sql`upiApp = 'none' AND direction = 'received'`],
  ['creditGiven', sql`upiApp IN ${UPI_APPS} AND direction = 'given'`],
];

/** True when scanning the range for a sum costs more than looking the matches up first. */
export function isScanLong(filter: RowFilter): boolean {
  return getRangeDuration(filter) > MAX_SUM_SCAN_RANGE_MS;
}

export function buildRowSum(source: SQL, condition: SQL): SQL {
  return sql`SELECT ${ROW_CATEGORY}, sum(amountPaise), count(*) FROM ${source} WHERE ${condition} GROUP BY 1`;
}

/** Sums one category: GROUP BY would sort the rows, which makes a long sum a third slower. */
export function buildCategorySum(
  category: SumCategory,
  source: SQL,
  condition: SQL
): SQL {
  return sql`SELECT ${category}, coalesce(sum(amountPaise), 0), count(*) FROM ${source} WHERE ${condition}`;
}

export function buildScanSums({ upiApp }: RowFilter, condition: SQL): SQL[] {
  return upiApp
    ? [buildCategorySum(upiApp, ROWS_BY_APP, condition)]
    : CATEGORY_CONDITIONS.map(([category, categoryCondition]) =>
        buildCategorySum(
          category,
          ROWS_BY_APP,
          sql`${categoryCondition} AND ${condition}`
        )
      );
}
