import { StyleSheet, View } from 'react-native';
import { useViewCapture } from '../../../hooks/useViewCapture';
import { paperColors, type CapturedChart } from '../../../services/export';
import type { BarChart } from '../../../services/reports/barChart';
import type { TimeRange } from '../../../types/records';
import { ReportPdfButton } from '../../export';
import { ChartPlot, type PlotPalette } from './ChartPlot';

// The aspect ratio of the plot in the PDF.
const PLOT_WIDTH = 475;
const PLOT_HEIGHT = 95;
const PALETTE: PlotPalette = {
  background: paperColors.paper,
  grid: paperColors.rule,
  bar: paperColors.bar,
  selectedBar: paperColors.moneyIn,
  selectedSlot: paperColors.paper,
};

interface ReportExportProps {
  range: TimeRange;
  chart: BarChart;
}

/** Export PDF, with an off-screen copy of the plot in paper colours for it to capture. */
export function ReportExport({ range, chart }: ReportExportProps) {
  const { captureImage, viewProps } = useViewCapture('jpg');

  async function captureChart(): Promise<CapturedChart> {
    return { ...chart, jpegBase64: await captureImage() };
  }

  return (
    <>
      {viewProps && (
        <View {...viewProps} aria-hidden style={styles.offScreen}>
          <ChartPlot
            chart={chart}
            palette={PALETTE}
            width={PLOT_WIDTH}
            height={PLOT_HEIGHT}
          />
        </View>
      )}
      <ReportPdfButton range={range} captureChart={captureChart} />
    </>
  );
}

const styles = StyleSheet.create({
  offScreen: {
    position: 'absolute',
    left: -2 * PLOT_WIDTH,
    width: PLOT_WIDTH,
    height: PLOT_HEIGHT,
    // A JPEG has no alpha: an edge pixel that the SVG leaves uncovered would turn black.
    backgroundColor: paperColors.paper,
  },
});
