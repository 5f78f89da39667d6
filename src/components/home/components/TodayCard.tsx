import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Total, Totals } from '../../../services/books/totals';
import { colors, spacing, type ColorName } from '../../../theme';
import { formatPaymentCount } from '../../../utils/formatPaymentCount';
import { formatAmount } from '../../../utils/money';
import { AppText, HeroCard } from '../../ui';

interface FigureProps {
  label: string;
  total: Total;
  color?: ColorName;
}

interface TodayCardProps {
  totals: Totals;
}

function Figure({ label, total, color }: FigureProps) {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="caption" color="muted" isCentered>
        {label}
      </AppText>
      <AppText variant="label" color={color} isCentered>
        {formatAmount(total.amountPaise)}
      </AppText>
    </View>
  );
}

export function TodayCard({
  totals: { received, upi, cash, creditGiven },
}: TodayCardProps) {
  const { t } = useTranslation();
  return (
    <HeroCard
      label={t('home.receivedToday')}
      amountPaise={received.amountPaise}
    >
      <AppText color="secondary" isCentered>
        {formatPaymentCount(t, received.count)}
      </AppText>
      {received.count + creditGiven.count > 0 && (
        <View testID="today-figures" style={styles.figures}>
          <Figure label={t('common.upi')} total={upi} />
          <Figure label={t('common.cash')} total={cash} />
          {creditGiven.count > 0 && (
            <Figure
              label={t('common.creditGiven')}
              total={creditGiven}
              color="moneyOut"
            />
          )}
        </View>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  // Reaches into the card's padding, which leaves more of a small screen for the payments.
  figures: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.small,
    marginTop: spacing.small,
    marginHorizontal: -spacing.large,
    marginBottom: -spacing.large,
    paddingTop: spacing.small,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
