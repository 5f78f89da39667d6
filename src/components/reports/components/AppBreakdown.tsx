import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Totals } from '../../../services/books/totals';
import { appColors, colors, radii, spacing } from '../../../theme';
import { formatPaymentCount } from '../../../utils/formatPaymentCount';
import { formatAmount } from '../../../utils/money';
import { AppBadge, AppText, Card, Section, SplitRow } from '../../ui';

interface AppBreakdownProps {
  totals: Totals;
}

export function AppBreakdown({ totals }: AppBreakdownProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('reports.byApp')}>
      <Card style={styles.card}>
        {totals.byApp.map(({ upiApp, amountPaise, count }) => {
          const percent = (100 * amountPaise) / totals.received.amountPaise;
          return (
            <View key={upiApp} accessible testID="app-total" style={styles.row}>
              <AppBadge upiApp={upiApp} />
              <View style={styles.details}>
                <SplitRow>
                  <AppText>{t(`apps.${upiApp}`)}</AppText>
                  <AppText variant="strong">
                    {formatAmount(amountPaise)}
                  </AppText>
                </SplitRow>
                <View style={styles.track}>
                  <View
                    style={[
                      styles.share,
                      {
                        width: `${percent}%`,
                        backgroundColor: appColors[upiApp],
                      },
                    ]}
                  />
                </View>
                <AppText variant="caption" color="muted">
                  {t('reports.appShare', {
                    payments: formatPaymentCount(t, count),
                    percent: Math.round(percent),
                  })}
                </AppText>
              </View>
            </View>
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.large },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  details: { flex: 1, gap: spacing.tiny },

  track: { borderRadius: radii.round, backgroundColor: colors.selected },
  share: { height: spacing.tiny, borderRadius: radii.round },
});
