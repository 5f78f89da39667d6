import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatShortBalance } from '../../../services/ledger/balanceText';
import { spacing } from '../../../theme';
import { AppText, Card, SplitRow } from '../../ui';

interface OpeningBalanceCardProps {
  balancePaise: number;
}

export function OpeningBalanceCard({ balancePaise }: OpeningBalanceCardProps) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <SplitRow>
        <AppText>{t('party.openingBalance')}</AppText>
        <AppText variant="label" color="secondary">
          {formatShortBalance(t, balancePaise)}
        </AppText>
      </SplitRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.small },
});
