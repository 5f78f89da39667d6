import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { spacing } from '../../../theme';
import type { TransactionRow } from '../../../types/records';
import { formatTime } from '../../../utils/dateFormat';
import { formatAmount } from '../../../utils/money';
import { AppBadge, AppText, Card } from '../../ui';

interface TransactionCardProps {
  row: TransactionRow;
}

export function TransactionCard({ row }: TransactionCardProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isReceived = row.direction === 'received';
  const kind = isReceived ? t(`apps.${row.upiApp}`) : t('common.creditGiven');
  return (
    <Card
      onPress={() =>
        navigation.navigate('TransactionDetail', { rowId: row.id })
      }
      style={styles.card}
    >
      <AppBadge upiApp={row.upiApp} />
      <View style={styles.details}>
        <AppText variant="strong" numberOfLines={1}>
          {row.partyName || t('common.unknownPayer')}
        </AppText>
        <AppText variant="caption" color="muted">
          {[formatTime(t, row.occurredAt), kind].join(' · ')}
        </AppText>
      </View>
      <AppText variant="strong" color={isReceived ? 'moneyIn' : 'moneyOut'}>
        {formatAmount(row.amountPaise)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.small,
  },
  details: { flex: 1 },
});
