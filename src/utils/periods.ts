import moment from 'moment';
import type { TimeRange } from '../types/records';

export type PeriodUnit = 'day' | 'week' | 'month';

const APRIL = 3;

/** Returns the local period that contains `time`, moved by `offset` periods. Weeks start on Monday. */
export function getPeriodRange(
  unit: PeriodUnit,
  time: number,
  offset = 0
): TimeRange {
  const getStart = (periodOffset: number) =>
    moment(time)
      .add(periodOffset, unit)
      .startOf(unit === 'week' ? 'isoWeek' : unit)
      .valueOf();
  return { from: getStart(offset), to: getStart(offset + 1) };
}

/** Returns the April to March year that contains `time`, moved by `offset` years. */
export function getFinancialYearRange(time: number, offset = 0): TimeRange {
  const date = moment(time);
  const startYear = date.year() - (date.month() < APRIL ? 1 : 0) + offset;
  return {
    from: moment([startYear, APRIL]).valueOf(),
    to: moment([startYear + 1, APRIL]).valueOf(),
  };
}
