import type { TFunction } from 'i18next';
import type { TimeRange } from '../../types/records';
import {
  formatDate,
  formatDayAndMonth,
  formatMonthAndYear,
  formatMonthName,
  formatWeekday,
} from '../../utils/dateFormat';
import type { PeriodUnit } from '../../utils/periods';

const RELATIVE_NAME_KEYS = {
  day: ['dates.today', 'dates.yesterday'],
  week: ['reports.thisWeek', 'reports.lastWeek'],
  month: ['reports.thisMonth', 'reports.lastMonth'],
} as const;

/** `Today`, `Last week` and the like. Null for periods further back. */
export function formatRelativePeriod(
  t: TFunction,
  unit: PeriodUnit,
  offset: number
): string | null {
  const key = RELATIVE_NAME_KEYS[unit][Math.abs(offset)];
  return key ? t(key) : null;
}

/** `Fri, 8 Jan 2027`, `4 Jan – 10 Jan 2027` or `Jan 2027`. */
export function formatPeriod(
  t: TFunction,
  unit: PeriodUnit,
  { from, to }: TimeRange
): string {
  switch (unit) {
    case 'day':
      return `${formatWeekday(t, from)}, ${formatDate(t, from)}`;
    case 'week':
      return `${formatDayAndMonth(t, from)} – ${formatDate(t, to - 1)}`;
    case 'month':
      return formatMonthAndYear(t, from);
  }
}

/** The two short lines under a bar: `Fri 8`, `4 Jan` for a week's Monday, or `Jan 2027`. */
export function listAxisLabels(
  t: TFunction,
  unit: PeriodUnit,
  { from }: TimeRange
): [string, string] {
  const start = new Date(from);
  switch (unit) {
    case 'day':
      return [formatWeekday(t, from), String(start.getDate())];
    case 'week':
      return [String(start.getDate()), formatMonthName(t, from)];
    case 'month':
      return [formatMonthName(t, from), String(start.getFullYear())];
  }
}
