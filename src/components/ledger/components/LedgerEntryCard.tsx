import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePrefetchOnPress } from '../../../hooks/usePrefetch';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useServices } from '../../../hooks/useServices';
import { getRowDetail } from '../../../services/books/rowDetail';
import type { LedgerEntry } from '../../../services/ledger/balances';
import { formatShortBalance } from '../../../services/ledger/balanceText';
import { spacing } from '../../../theme';
import { formatDateAndTime } from '../../../utils/dateFormat';
import { formatAmount } from '../../../utils/money';
import { AppText, Card, SplitRow, Touchable } from '../../ui';
import { AutoLinkBar } from './AutoLinkBar';

interface LedgerEntryCardProps {
  entry: LedgerEntry;
}

export function LedgerEntryCard({ entry }: LedgerEntryCardProps) {
  const { t } = useTranslation();
  const { store } = useServices();
  const navigation = useRootNavigation();
  const pressProps = usePrefetchOnPress(getRowDetail, [store, entry.id], () =>
    navigation.push('TransactionDetail', { rowId: entry.id })
  );
  const isReceived = entry.direction === 'received';
  const kind = isReceived
    ? [t('common.received'), t(`apps.${entry.upiApp}`)].join(' · ')
    : t('common.creditGiven');
  return (
    <Card style={styles.card}>
      <Touchable {...pressProps} style={styles.content}>
        <SplitRow>
          <AppText>{kind}</AppText>
          <AppText variant="strong" color={isReceived ? 'moneyIn' : 'moneyOut'}>
            {formatAmount(entry.amountPaise)}
          </AppText>
        </SplitRow>
        <SplitRow>
          <AppText variant="caption" color="muted">
            {formatDateAndTime(t, entry.occurredAt)}
          </AppText>
          <AppText variant="caption" color="secondary">
            {formatShortBalance(t, entry.runningBalancePaise)}
          </AppText>
        </SplitRow>
        {entry.note ? (
          <AppText variant="small" color="secondary" numberOfLines={2}>
            {entry.note}
          </AppText>
        ) : null}
      </Touchable>
      {/* The key resets the bar's state when the list recycles this card. */}
      {entry.isAutoLinked && <AutoLinkBar key={entry.id} row={entry} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, marginTop: spacing.small },
  content: { padding: spacing.medium },
});
