import moment from 'moment';
import type { TimeRange } from '../../types/records';
import { getPeriodRange, type PeriodUnit } from '../../utils/periods';
import { selectTotals, type Total, type Totals } from '../books/totals';
import type { Store } from '../store/store';

export interface ReportRequest {
  unit: PeriodUnit;
  /** Any time within the current period. */
  currentTime: number;
  /** The selected period: 0 is the current one, -1 the one before. */
  offset: number;
  barCount: number;
}

export interface ReportPeriod {
  offset: number;
  range: TimeRange;
  totals: Totals;
}

export interface Report {
  unit: PeriodUnit;
  selected: ReportPeriod;
  /** The period before `selected`. */
  previous: ReportPeriod;
  /** The chart's periods, oldest first. */
  periods: ReportPeriod[];
}

/** `amountPaise` and `percent` are magnitudes; `trend` is their sign. */
export interface Change {
  trend: 'more' | 'less' | 'same';
  amountPaise: number;
  /** Null when nothing was received in the period before. */
  percent: number | null;
}

/** The chart moves back `barCount` periods at a time, so selecting a bar never shifts the bars. */
export function getReport(
  store: Store,
  { unit, currentTime, offset, barCount }: ReportRequest
): Promise<Report> {
  const firstOffset = (Math.ceil(offset / barCount) - 1) * barCount + 1;
  return store.read(async (database) => {
    async function loadPeriod(periodOffset: number): Promise<ReportPeriod> {
      const range = getPeriodRange(unit, currentTime, periodOffset);
      const totals = await selectTotals(database, { range });
      return { offset: periodOffset, range, totals };
    }

    const periods = await Promise.all(
      Array.from({ length: barCount }, (_value, index) =>
        loadPeriod(firstOffset + index)
      )
    );
    const getPeriod = (periodOffset: number) =>
      periods[periodOffset - firstOffset] ?? loadPeriod(periodOffset);
    return {
      unit,
      selected: await getPeriod(offset),
      previous: await getPeriod(offset - 1),
      periods,
    };
  });
}

export function getAveragePaise({ amountPaise, count }: Total): number {
  return count === 0 ? 0 : Math.round(amountPaise / count);
}

/** Compares the money received in the selected period with the period before. */
export function getChange({ selected, previous }: Report): Change {
  const previousPaise = previous.totals.received.amountPaise;
  const differencePaise = selected.totals.received.amountPaise - previousPaise;
  const amountPaise = Math.abs(differencePaise);
  const trend = differencePaise > 0 ? 'more' : 'less';
  return {
    trend: differencePaise === 0 ? 'same' : trend,
    amountPaise,
    percent:
      previousPaise === 0
        ? null
        : Math.round((100 * amountPaise) / previousPaise),
  };
}

/** Returns the offset of the period that contains `time`. */
export function getPeriodOffset(
  unit: PeriodUnit,
  currentTime: number,
  time: number
): number {
  const start = moment(getPeriodRange(unit, time).from);
  // Rounded, because daylight saving can move a period's start off midnight.
  return Math.round(
    start.diff(getPeriodRange(unit, currentTime).from, unit, true)
  );
}
