import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getAveragePaise,
  getChange,
  type Report,
} from '../../../services/reports/report';
import { spacing, type ColorName } from '../../../theme';
import { formatCount } from '../../../utils/formatCount';
import { formatAmount } from '../../../utils/money';
import { AppText, Card, Icon, SplitRow } from '../../ui';

const TRENDS = {
  more: { icon: TrendingUp, color: 'moneyIn', sign: '+' },
  less: { icon: TrendingDown, color: 'moneyOut', sign: '−' },
  same: { icon: Equal, color: 'muted', sign: '' },
} as const;

interface FigureRowProps {
  label: string;
  value: string;
  color?: ColorName;
}

interface ReportFiguresProps {
  report: Report;
}

function FigureRow({ label, value, color }: FigureRowProps) {
  return (
    <SplitRow accessible testID="report-figure">
      <AppText color="secondary">{label}</AppText>
      <AppText variant="heading" color={color}>
        {value}
      </AppText>
    </SplitRow>
  );
}

export function ReportFigures({ report }: ReportFiguresProps) {
  const { t } = useTranslation();
  const { received, creditGiven } = report.selected.totals;
  const { trend, amountPaise, percent } = getChange(report);
  const { icon, color, sign } = TRENDS[trend];
  const percentText = percent ? `${sign}${formatCount(percent)}%` : null;
  return (
    <>
      <Card>
        <FigureRow
          label={t('reports.paymentCount')}
          value={formatCount(received.count)}
        />
        <FigureRow
          label={t('reports.average')}
          value={formatAmount(getAveragePaise(received))}
        />
        <FigureRow
          label={t('common.creditGiven')}
          value={formatAmount(creditGiven.amountPaise)}
          color="moneyOut"
        />
      </Card>
      <Card>
        <View accessible style={styles.change}>
          <Icon glyph={icon} color={color} />
          <View style={styles.changeText}>
            <AppText variant="small">
              {t(`reports.change.${trend}.${report.unit}`, {
                amount: formatAmount(amountPaise),
              })}
            </AppText>
            {report.selected.offset === 0 && (
              <AppText variant="caption" color="muted">
                {t(`reports.inProgress.${report.unit}`)}
              </AppText>
            )}
          </View>
          {percentText !== null && (
            <AppText variant="strong" color={color}>
              {percentText}
            </AppText>
          )}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  change: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  changeText: { flex: 1 },
});
