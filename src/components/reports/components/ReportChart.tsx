import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BarChart } from '../../../services/reports/barChart';
import { colors, radii, spacing } from '../../../theme';
import { formatPaymentCount } from '../../../utils/formatPaymentCount';
import { formatAmount } from '../../../utils/money';
import { AppText, Touchable } from '../../ui';
import { AXIS_WIDTH } from '../hooks/useChartSize';
import { ChartPlot, type PlotPalette } from './ChartPlot';

const PLOT_HEIGHT = 110;
// The axes have a fixed size. A bar's accessible name and the hero card carry its values too.
const MAX_AXIS_FONT_SCALE = 1.1;
const PALETTE: PlotPalette = {
  background: colors.page,
  grid: colors.border,
  bar: colors.muted,
  selectedBar: colors.moneyIn,
  selectedSlot: colors.card,
};

interface ReportChartProps {
  chart: BarChart;
  width: number;
  onSelectOffset(offset: number): void;
}

export function ReportChart({
  chart,
  width,
  onSelectOffset,
}: ReportChartProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={chart.title} style={styles.chart}>
      <View aria-hidden style={styles.plot}>
        <ChartPlot
          chart={chart}
          palette={PALETTE}
          width={width}
          height={PLOT_HEIGHT}
          axisWidth={AXIS_WIDTH}
        />
        {chart.ticks.map(({ label, fraction }) => (
          <AppText
            key={label}
            variant="caption"
            color="secondary"
            maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
            style={[styles.tick, { bottom: fraction * PLOT_HEIGHT }]}
          >
            {label}
          </AppText>
        ))}
      </View>
      {chart.bars.map((bar) => {
        const accessibleName = t('reports.barLabel', {
          period: bar.periodLabel,
          amount: formatAmount(bar.amountPaise),
          payments: formatPaymentCount(t, bar.paymentCount),
        });
        return (
          <Touchable
            key={bar.offset}
            role="radio"
            aria-checked={bar.isSelected}
            aria-label={accessibleName}
            onPress={() => onSelectOffset(bar.offset)}
            style={styles.slot}
          >
            <View style={[styles.labels, bar.isSelected && styles.selected]}>
              {bar.axisLabels.map((label) => (
                <AppText
                  key={label}
                  variant="caption"
                  color={bar.isSelected ? 'text' : 'muted'}
                  isCentered
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
                >
                  {label}
                </AppText>
              ))}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The top margin holds the highest tick's label, which sits above its grid line.
  chart: {
    flexDirection: 'row',
    marginTop: spacing.medium,
    paddingLeft: AXIS_WIDTH,
  },
  plot: { position: 'absolute', top: 0, left: 0 },
  tick: {
    position: 'absolute',
    left: 0,
    marginBottom: 1,
    backgroundColor: colors.page,
  },
  slot: { flex: 1, paddingTop: PLOT_HEIGHT },
  labels: {
    paddingVertical: spacing.tiny,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  selected: { backgroundColor: colors.selected },
});
