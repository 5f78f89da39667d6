import type { TFunction } from 'i18next';
import type { TimeRange } from '../types/records';

// Date words come from the app's translations: moment's Indian locales print
// native digits, and shops write amounts and dates in ASCII digits.

const MONTH_KEYS = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
] as const;
const WEEKDAY_KEYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

export function formatMonthName(t: TFunction, time: number): string {
  return t(`dates.months.${MONTH_KEYS[new Date(time).getMonth()] ?? 'jan'}`);
}

export function formatWeekday(t: TFunction, time: number): string {
  return t(`dates.weekdays.${WEEKDAY_KEYS[new Date(time).getDay()] ?? 'sun'}`);
}

/** `8 Jan` */
export function formatDayAndMonth(t: TFunction, time: number): string {
  return `${new Date(time).getDate()} ${formatMonthName(t, time)}`;
}

/** `Jan 2027` */
export function formatMonthAndYear(t: TFunction, time: number): string {
  return `${formatMonthName(t, time)} ${new Date(time).getFullYear()}`;
}

/** `8 Jan 2027` */
export function formatDate(t: TFunction, time: number): string {
  return `${new Date(time).getDate()} ${formatMonthAndYear(t, time)}`;
}

/** `3:05 PM` */
export function formatTime(t: TFunction, time: number): string {
  const date = new Date(time);
  const hours = date.getHours();
  const minutes = String(date.getMinutes()).padStart(2, '0');
  return t(hours < 12 ? 'dates.timeAm' : 'dates.timePm', {
    time: `${hours % 12 || 12}:${minutes}`,
  });
}

/** `8 Jan 2027, 3:05 PM` */
export function formatDateAndTime(t: TFunction, time: number): string {
  return `${formatDate(t, time)}, ${formatTime(t, time)}`;
}

/** `4 Jan 2027 – 10 Jan 2027`, or one date for a range within a day. */
export function formatDateRange(t: TFunction, range: TimeRange): string {
  const firstDay = formatDate(t, range.from);
  const lastDay = formatDate(t, range.to - 1);
  return firstDay === lastDay ? firstDay : `${firstDay} – ${lastDay}`;
}
