import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Totals } from '../../../services/books/totals';
import { colors, radii, spacing } from '../../../theme';
import { formatPaymentCount } from '../../../utils/formatPaymentCount';
import { formatAmount } from '../../../utils/money';
import { AppText } from '../../ui';

interface MatchTotalCardProps {
  totals: Totals;
}

/** Lower than `HeroCard`, so that results stay in view above the keyboard. */
export function MatchTotalCard({
  totals: { received, creditGiven },
}: MatchTotalCardProps) {
  const { t } = useTranslation();
  return (
    <View testID="match-total" aria-live="polite" style={styles.card}>
      <AppText variant="small" color="muted" isCentered>
        {[t('transactions.total'), formatPaymentCount(t, received.count)].join(
          ' · '
        )}
      </AppText>
      <AppText variant="title" isCentered maxFontSizeMultiplier={1.3}>
        {formatAmount(received.amountPaise)}
      </AppText>
      {creditGiven.count > 0 && (
        <AppText variant="small" color="moneyOut" isCentered>
          {t('transactions.creditTotal', {
            amount: formatAmount(creditGiven.amountPaise),
          })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.medium,
    borderRadius: radii.hero,
    backgroundColor: colors.card,
  },
});
