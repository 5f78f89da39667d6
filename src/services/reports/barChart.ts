import { scaleLinear } from 'd3-scale';
import type { TFunction } from 'i18next';
import { formatPeriod, listAxisLabels } from './periodLabels';
import type { Report } from './report';

const TICK_COUNT = 3;
/** Keeps every tick a whole number of rupees, also when nothing was received. */
const MIN_AXIS_RUPEES = 100;
const AXIS_UNITS = [
  { rupees: 10_000_000, key: 'reports.axis.crore' },
  { rupees: 100_000, key: 'reports.axis.lakh' },
  { rupees: 1000, key: 'reports.axis.thousand' },
] as const;

export interface Bar {
  /** The period's offset from the current one. */
  offset: number;
  periodLabel: string;
  axisLabels: [string, string];
  amountPaise: number;
  paymentCount: number;
  /** The bar's share of the plot's height. */
  fraction: number;
  isSelected: boolean;
}

/** What the screen and the PDF both draw. */
export interface BarChart {
  title: string;
  bars: Bar[];
  ticks: { label: string; fraction: number }[];
}

/** Formats 150000 as `₹1.5L`. */
function formatTick(t: TFunction, rupees: number): string {
  const unit = AXIS_UNITS.find((candidate) => rupees >= candidate.rupees);
  return unit ? t(unit.key, { value: rupees / unit.rupees }) : `₹${rupees}`;
}

export function buildBarChart(
  t: TFunction,
  { unit, periods, selected }: Report
): BarChart {
  const maxRupees = Math.max(
    MIN_AXIS_RUPEES,
    ...periods.map(({ totals }) => totals.received.amountPaise / 100)
  );
  const scale = scaleLinear().domain([0, maxRupees]).nice(TICK_COUNT);
  return {
    title: t(`reports.chartTitles.${unit}`),
    bars: periods.map(({ offset, range, totals: { received } }) => ({
      offset,
      periodLabel: formatPeriod(t, unit, range),
      axisLabels: listAxisLabels(t, unit, range),
      amountPaise: received.amountPaise,
      paymentCount: received.count,
      fraction: scale(received.amountPaise / 100),
      isSelected: offset === selected.offset,
    })),
    ticks: scale.ticks(TICK_COUNT).map((rupees) => ({
      label: formatTick(t, rupees),
      fraction: scale(rupees),
    })),
  };
}
