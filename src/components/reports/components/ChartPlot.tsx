import Svg, { Rect } from 'react-native-svg';
import type { BarChart } from '../../../services/reports/barChart';

const BAR_WIDTH_FRACTION = 0.56;
const BAR_RADIUS = 3;
/** Keeps a small amount distinguishable from none. */
const MIN_BAR_HEIGHT = 3;
const GRID_THICKNESS = 1;

export interface PlotPalette {
  background: string;
  grid: string;
  bar: string;
  selectedBar: string;
  selectedSlot: string;
}

interface ChartPlotProps {
  chart: BarChart;
  palette: PlotPalette;
  width: number;
  height: number;
  /** Space before the first bar. The grid lines run through it. */
  axisWidth?: number;
}

/** The bars and grid, without text: the screen and the PDF each add labels in their own fonts. */
export function ChartPlot({
  chart: { bars, ticks },
  palette,
  width,
  height,
  axisWidth = 0,
}: ChartPlotProps) {
  const slotWidth = (width - axisWidth) / bars.length;
  const barWidth = slotWidth * BAR_WIDTH_FRACTION;
  return (
    <Svg width={width} height={height}>
      <Rect width={width} height={height} fill={palette.background} />
      <Rect
        x={axisWidth + bars.findIndex((bar) => bar.isSelected) * slotWidth}
        width={slotWidth}
        height={height}
        fill={palette.selectedSlot}
      />
      {ticks.map(({ fraction }) => (
        <Rect
          key={fraction}
          y={(1 - fraction) * (height - GRID_THICKNESS)}
          width={width}
          height={GRID_THICKNESS}
          fill={palette.grid}
        />
      ))}
      {bars.map(({ offset, fraction, isSelected }, index) => {
        const barHeight =
          fraction === 0 ? 0 : Math.max(fraction * height, MIN_BAR_HEIGHT);
        return (
          <Rect
            key={offset}
            testID="chart-bar"
            x={axisWidth + (index + 0.5) * slotWidth - barWidth / 2}
            y={height - barHeight}
            width={barWidth}
            height={barHeight}
            rx={BAR_RADIUS}
            fill={isSelected ? palette.selectedBar : palette.bar}
          />
        );
      })}
    </Svg>
  );
}
