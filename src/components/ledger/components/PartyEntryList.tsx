import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSyncRefreshControl } from '../../../hooks/useSyncRefreshControl';
import type { LedgerEntry } from '../../../services/ledger/balances';
import type { PartyLedger } from '../../../services/ledger/partyLedger';
import { spacing } from '../../../theme';
import { EmptyState, VirtualList } from '../../ui';
import { LedgerEntryCard } from './LedgerEntryCard';
import { OpeningBalanceCard } from './OpeningBalanceCard';
import { PartyHeader } from './PartyHeader';

type ListItem = 'header' | LedgerEntry;

interface PartyEntryListProps {
  ledger: PartyLedger;
  onEndReached(): void;
  onStartReached(): void;
}

const getItemKey = (item: ListItem) => (item === 'header' ? item : item.id);
const getItemType = (item: ListItem) => (item === 'header' ? item : 'entry');

export function PartyEntryList({
  ledger,
  onEndReached,
  onStartReached,
}: PartyEntryListProps) {
  const { t } = useTranslation();
  const refreshControl = useSyncRefreshControl();
  const {
    party,
    balancePaise,
    rows: entries,
    hasPrevious,
    offeredRows,
  } = ledger;
  // FlashList holds the first visible item in place. As `ListHeaderComponent`,
  // the balance would scroll away with each new entry.
  const items = useMemo(
    (): ListItem[] => (hasPrevious ? entries : ['header', ...entries]),
    [entries, hasPrevious]
  );

  function renderFooter() {
    if (party.openingBalancePaise !== 0) {
      return <OpeningBalanceCard balancePaise={party.openingBalancePaise} />;
    }
    return entries.length === 0 ? (
      <EmptyState title={t('party.emptyTitle')} hint={t('party.emptyHint')} />
    ) : null;
  }

  return (
    <VirtualList
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={({ item }) =>
        item === 'header' ? (
          <PartyHeader
            party={party}
            balancePaise={balancePaise}
            offeredRows={offeredRows}
          />
        ) : (
          <LedgerEntryCard entry={item} />
        )
      }
      contentContainerStyle={styles.list}
      onEndReached={onEndReached}
      onStartReached={onStartReached}
      refreshControl={refreshControl}
      ListFooterComponent={renderFooter()}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.small },
});
