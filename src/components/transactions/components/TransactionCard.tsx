import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePrefetchOnPress } from '../../../hooks/usePrefetch';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useServices } from '../../../hooks/useServices';
import { getRowDetail } from '../../../services/books/rowDetail';
import type { ListedRow } from '../../../services/books/rowList';
import { getRowName } from '../../../services/books/rowName';
import { colors, radii, sizes, spacing } from '../../../theme';
import { formatTime } from '../../../utils/dateFormat';
import { formatAmount } from '../../../utils/money';
import { AppBadge, AppText, Icon, PressableCard } from '../../ui';

interface TransactionCardProps {
  row: ListedRow & { isPossibleRepeat?: boolean };
  isReferenceShown?: boolean;
  /** Releasing a swipe is not a tap. */
  isSwiping?: boolean;
  /** Offered to screen readers, which cannot swipe. */
  onDelete?(): void;
}

export function TransactionCard({
  row,
  isReferenceShown = false,
  isSwiping = false,
  onDelete,
}: TransactionCardProps) {
  const { t } = useTranslation();
  const { store } = useServices();
  const navigation = useRootNavigation();
  const isReceived = row.direction === 'received';
  const kind = isReceived ? t(`apps.${row.upiApp}`) : t('common.creditGiven');
  const remarks = [
    isReferenceShown &&
      row.upiRef &&
      t('transactions.reference', { reference: row.upiRef }),
    row.source !== 'manual' &&
      row.linkedPartyName &&
      t('transactions.linkedParty', { name: row.linkedPartyName }),
    row.note,
  ].filter(Boolean);

  const pressProps = usePrefetchOnPress(getRowDetail, [store, row.id], () => {
    if (!isSwiping) {
      navigation.navigate('TransactionDetail', { rowId: row.id });
    }
  });

  return (
    <PressableCard
      testID="transaction-card"
      {...pressProps}
      accessibilityActions={
        onDelete && [{ name: 'delete', label: t('common.delete') }]
      }
      onAccessibilityAction={onDelete}
      style={styles.card}
    >
      {isReceived ? (
        <AppBadge upiApp={row.upiApp} />
      ) : (
        <View style={styles.creditBadge}>
          <Icon glyph={ArrowUpRight} color="onBright" />
        </View>
      )}
      <View style={styles.fill}>
        <View style={styles.headline}>
          <AppText variant="strong" numberOfLines={2} style={styles.name}>
            {getRowName(t, row)}
          </AppText>
          <AppText variant="strong" color={isReceived ? 'moneyIn' : 'moneyOut'}>
            {formatAmount(row.amountPaise)}
          </AppText>
        </View>
        <AppText variant="caption" color="muted">
          {[formatTime(t, row.occurredAt), kind].join(' · ')}
        </AppText>
        {remarks.length > 0 && (
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            {remarks.join(' · ')}
          </AppText>
        )}
        {row.isPossibleRepeat && (
          <View style={styles.mark}>
            <Icon
              glyph={TriangleAlert}
              color="moneyOut"
              size={sizes.smallIcon}
            />
            <AppText variant="label" color="moneyOut" style={styles.fill}>
              {t('transactions.possibleRepeat')}
            </AppText>
          </View>
        )}
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  creditBadge: {
    width: sizes.badge,
    height: sizes.badge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.moneyOut,
  },
  fill: { flex: 1 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.small,
  },
  name: { flex: 1, minWidth: '40%' },
  mark: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
});
