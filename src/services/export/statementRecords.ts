import type { TimeRange } from '../../types/records';
import { getPeriodRange } from '../../utils/periods';
import type { ListedRow } from '../books/rowList';
import { getTotals, type Totals } from '../books/totals';
import { getPartyBalance } from '../ledger/balances';
import type { Store } from '../store/store';
import type { ExportJob } from './exportJob';
import { countRows, findFirstRowTime, forEachRowPage } from './rowPages';

export const MAX_PDF_ROWS = 5000;

export class TooManyRowsError extends Error {
  readonly rowCount: number;

  constructor(rowCount: number) {
    super(`rowCount=${rowCount} exceeds MAX_PDF_ROWS=${MAX_PDF_ROWS}`);
    this.rowCount = rowCount;
  }
}

interface StatementFilter {
  range?: TimeRange;
  partyId?: string;
}

export interface Balances {
  openingPaise: number;
  closingPaise: number;
}

export interface Summary {
  totals: Totals;
  /** Null unless the statement is a party's. */
  balances: Balances | null;
}

export interface DayTotals {
  range: TimeRange;
  totals: Totals;
}

async function readSummary(
  store: Store,
  filter: StatementFilter
): Promise<Summary> {
  const { partyId, range } = filter;
  return {
    totals: await getTotals(store, filter),
    balances: partyId
      ? {
          openingPaise: await getPartyBalance(store, partyId, range?.from ?? 0),
          closingPaise: await getPartyBalance(store, partyId, range?.to),
        }
      : null,
  };
}

/**
 * Reads the summary and the entries that add up to it. A payment can be recorded
 * between two pages, so the read repeats until the summary has not changed across it.
 */
async function readConsistently<Entry>(
  store: Store,
  filter: StatementFilter,
  readEntries: (rowCount: number) => Promise<Entry[]>
): Promise<{ summary: Summary; entries: Entry[] }> {
  const summary = await readSummary(store, filter);
  const entries = await readEntries(countRows(summary.totals));
  const summaryAfter = await readSummary(store, filter);
  return JSON.stringify(summary) === JSON.stringify(summaryAfter)
    ? { summary, entries }
    : readConsistently(store, filter, readEntries);
}

/** Rejects with `TooManyRowsError` above `MAX_PDF_ROWS`. */
export function readRows(
  store: Store,
  filter: StatementFilter,
  job: ExportJob
) {
  return readConsistently(store, filter, async (rowCount) => {
    if (rowCount > MAX_PDF_ROWS) {
      throw new TooManyRowsError(rowCount);
    }
    const rows: ListedRow[] = [];
    await forEachRowPage(store, filter, (page) => {
      rows.push(...page);
      return job.advanceTo(rows.length / rowCount);
    });
    return rows;
  });
}

/** Reads the totals of each local day that has a row. */
export function readDays(
  store: Store,
  filter: StatementFilter,
  job: ExportJob
) {
  const { from = 0, to = Number.MAX_SAFE_INTEGER } = filter.range ?? {};
  const narrowFilter = (range: TimeRange) => ({
    ...filter,
    range: { from: Math.max(range.from, from), to: Math.min(range.to, to) },
  });
  return readConsistently(store, filter, async (rowCount) => {
    const days: DayTotals[] = [];
    let readCount = 0;
    let time = await findFirstRowTime(store, filter);
    while (time !== undefined) {
      const day = getPeriodRange('day', time);
      const totals = await getTotals(store, narrowFilter(day));
      days.push({ range: day, totals });
      readCount += countRows(totals);
      await job.advanceTo(readCount / rowCount);
      time = await findFirstRowTime(store, narrowFilter({ from: day.to, to }));
    }
    return days;
  });
}
