import type { TimeRange } from '../types/records';
import { getFinancialYearRange, getPeriodRange } from './periods';

const RANGE_FACTORIES = {
  all: () => undefined,
  today: (now) => getPeriodRange('day', now),
  yesterday: (now) => getPeriodRange('day', now, -1),
  thisWeek: (now) => getPeriodRange('week', now),
  thisMonth: (now) => getPeriodRange('month', now),
  lastMonth: (now) => getPeriodRange('month', now, -1),
  thisYear: (now) => getFinancialYearRange(now),
  lastYear: (now) => getFinancialYearRange(now, -1),
} satisfies Record<string, (now: number) => TimeRange | undefined>;

export type RangePreset = keyof typeof RANGE_FACTORIES;

export const RANGE_PRESETS = Object.keys(RANGE_FACTORIES) as RangePreset[];

export function getPresetRange(
  preset: RangePreset,
  now: number
): TimeRange | undefined {
  return RANGE_FACTORIES[preset](now);
}

/** Returns null for a custom range. */
export function findRangePreset(
  range: TimeRange | undefined,
  now: number
): RangePreset | null {
  const preset = RANGE_PRESETS.find((candidate) => {
    const presetRange = getPresetRange(candidate, now);
    return presetRange?.from === range?.from && presetRange?.to === range?.to;
  });
  return preset ?? null;
}
