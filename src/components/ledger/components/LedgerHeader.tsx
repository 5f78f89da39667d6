import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LedgerTotals } from '../../../services/ledger/balances';
import {
  PARTY_SORTS,
  type PartySort,
} from '../../../services/ledger/partyList';
import { spacing } from '../../../theme';
import { formatAmount } from '../../../utils/money';
import { AppText, HeroCard, SearchField, SegmentedControl } from '../../ui';
import { BALANCE_COLORS } from '../balanceColors';

interface LedgerHeaderProps {
  totals: LedgerTotals;
  search: string;
  onChangeSearch(search: string): void;
  sort: PartySort;
  onChangeSort(sort: PartySort): void;
}

export function LedgerHeader({
  totals,
  search,
  onChangeSearch,
  sort,
  onChangeSort,
}: LedgerHeaderProps) {
  const { t } = useTranslation();
  // While searching, only the field shows, so the results fit above the keyboard.
  const isSearching = search !== '';
  return (
    <View style={styles.header}>
      {!isSearching && (
        <HeroCard
          label={t('ledger.toCollect')}
          amountPaise={totals.toCollectPaise}
          color={
            BALANCE_COLORS[totals.toCollectPaise > 0 ? 'toCollect' : 'settled']
          }
        >
          <AppText
            variant="strong"
            color={BALANCE_COLORS[totals.toPayPaise > 0 ? 'toPay' : 'settled']}
            isCentered
          >
            {t('ledger.toPay', { amount: formatAmount(totals.toPayPaise) })}
          </AppText>
        </HeroCard>
      )}
      <SearchField
        label={t('ledger.search')}
        value={search}
        onChangeText={onChangeSearch}
      />
      {!isSearching && (
        <SegmentedControl
          label={t('ledger.sort')}
          options={PARTY_SORTS.map((value) => ({
            value,
            label: t(`ledger.sorts.${value}`),
          }))}
          selected={sort}
          onSelect={onChangeSort}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.small, paddingTop: spacing.tiny },
});
