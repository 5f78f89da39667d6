import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Totals } from '../../../services/books/totals';
import { spacing } from '../../../theme';
import { formatAmount } from '../../../utils/money';
import { AppText, HeroCard } from '../../ui';

const METHODS = [
  { method: 'upi', labelKey: 'common.upi' },
  { method: 'cash', labelKey: 'common.cash' },
] as const;

interface ReportTotalProps {
  totals: Totals;
}

export function ReportTotal({ totals }: ReportTotalProps) {
  const { t } = useTranslation();
  return (
    <HeroCard
      label={t('reports.totalReceived')}
      amountPaise={totals.received.amountPaise}
    >
      <View style={styles.methods}>
        {METHODS.map(({ method, labelKey }) => (
          <AppText key={method} variant="small" color="secondary">
            {t(labelKey)}{' '}
            <AppText variant="label">
              {formatAmount(totals[method].amountPaise)}
            </AppText>
          </AppText>
        ))}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  methods: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.large,
  },
});
