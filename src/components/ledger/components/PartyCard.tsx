import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePrefetchOnPress } from '../../../hooks/usePrefetch';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useServices } from '../../../hooks/useServices';
import { getBalanceKind } from '../../../services/ledger/balanceText';
import { loadPartyLedger } from '../../../services/ledger/partyLedger';
import type { PartySummary } from '../../../services/ledger/partyList';
import { spacing } from '../../../theme';
import type { TimeRange } from '../../../types/records';
import { formatDate } from '../../../utils/dateFormat';
import { DAY_MS } from '../../../utils/durations';
import { formatAmount } from '../../../utils/money';
import { getPeriodRange } from '../../../utils/periods';
import { AppText, PressableCard } from '../../ui';
import { BALANCE_COLORS } from '../balanceColors';

const MAX_RELATIVE_DAYS = 90;

interface PartyCardProps {
  party: PartySummary;
  today: TimeRange;
}

function formatAge(t: TFunction, time: number, today: TimeRange): string {
  // Rounding absorbs the hour that daylight saving adds or removes.
  const dayCount = Math.round(
    (today.from - getPeriodRange('day', time).from) / DAY_MS
  );
  if (dayCount <= 1) {
    return t(dayCount === 1 ? 'dates.yesterday' : 'dates.today');
  }
  return dayCount <= MAX_RELATIVE_DAYS
    ? t('ledger.daysAgo', { count: dayCount })
    : formatDate(t, time);
}

export function PartyCard({ party, today }: PartyCardProps) {
  const { t } = useTranslation();
  const { store } = useServices();
  const navigation = useRootNavigation();
  const pressProps = usePrefetchOnPress(
    loadPartyLedger,
    [store, party.id],
    () => navigation.navigate('PartyDetail', { partyId: party.id })
  );
  const kind = getBalanceKind(party.balancePaise);
  const details = [formatAge(t, party.lastActivityAt, today), party.phone]
    .filter(Boolean)
    .join(' · ');
  return (
    <PressableCard {...pressProps} style={styles.card}>
      <View style={styles.details}>
        <AppText variant="strong" numberOfLines={2}>
          {party.name}
        </AppText>
        <AppText variant="caption" color="muted" numberOfLines={1}>
          {details}
        </AppText>
      </View>
      <View style={styles.balance}>
        <AppText variant="caption" color="secondary">
          {t(`balance.label.${kind}`)}
        </AppText>
        {kind !== 'settled' && (
          <AppText variant="strong" color={BALANCE_COLORS[kind]}>
            {formatAmount(Math.abs(party.balancePaise))}
          </AppText>
        )}
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.small,
  },
  details: { flex: 1 },
  balance: { alignItems: 'flex-end', maxWidth: '60%' },
});
