import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatShortBalance } from '../../../services/ledger/balanceText';
import { spacing } from '../../../theme';
import { AppText, Card } from '../../ui';

interface OpeningBalanceCardProps {
  balancePaise: number;
}

export function OpeningBalanceCard({ balancePaise }: OpeningBalanceCardProps) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <AppText>{t('party.openingBalance')}</AppText>
      <AppText variant="label" color="secondary">
        {formatShortBalance(t, balancePaise)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.small,
  },
});
