import { FlashList } from '@shopify/flash-list';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { spacing } from '../../theme';
import type { RootScreenProps } from '../../types/navigation';
import type { Direction } from '../../types/records';
import { DirectionButtons, EntrySheet } from '../entries';
import { EmptyState, IconButton, QueryStatus, Screen } from '../ui';
import { DeletePartyDialog } from './components/DeletePartyDialog';
import { LedgerEntryCard } from './components/LedgerEntryCard';
import { OpeningBalanceCard } from './components/OpeningBalanceCard';
import { PartyHeader } from './components/PartyHeader';
import { PartySheet } from './components/PartySheet';
import { usePartyLedger } from './hooks/usePartyLedger';

type Overlay = Direction | 'edit' | 'delete';

export function PartyDetailScreen({
  route,
  navigation,
}: RootScreenProps<'PartyDetail'>) {
  const { t } = useTranslation();
  const { ledger, query, loadMore, loadPrevious } = usePartyLedger(
    route.params.partyId
  );
  const { isRefreshing, refresh } = useSyncRefresh();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const closeOverlay = () => setOverlay(null);

  if (!ledger) {
    return (
      <Screen title={t('party.title')} onBack={navigation.goBack}>
        {ledger === null ? (
          <EmptyState
            title={t('party.missingTitle')}
            hint={t('party.missingHint')}
          />
        ) : (
          <QueryStatus query={query} />
        )}
      </Screen>
    );
  }

  const { party, balancePaise, entries, offeredRows } = ledger;
  const hasOpeningBalance = party.openingBalancePaise !== 0;
  return (
    <Screen
      title={party.name}
      onBack={navigation.goBack}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon={Pencil}
            label={t('party.editTitle')}
            onPress={() => setOverlay('edit')}
          />
          <IconButton
            icon={Trash}
            label={t('party.delete')}
            onPress={() => setOverlay('delete')}
          />
        </>
      }
      footer={<DirectionButtons onPress={setOverlay} />}
    >
      <FlashList
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <LedgerEntryCard entry={item} />}
        contentContainerStyle={styles.list}
        keyboardShouldPersistTaps="handled"
        onEndReached={loadMore}
        onStartReached={loadPrevious}
        refreshing={isRefreshing}
        onRefresh={refresh}
        ListHeaderComponent={
          <PartyHeader
            party={party}
            balancePaise={balancePaise}
            offeredRows={offeredRows}
          />
        }
        ListEmptyComponent={
          hasOpeningBalance ? null : (
            <EmptyState
              title={t('party.emptyTitle')}
              hint={t('party.emptyHint')}
            />
          )
        }
        ListFooterComponent={
          hasOpeningBalance ? (
            <OpeningBalanceCard balancePaise={party.openingBalancePaise} />
          ) : null
        }
      />
      {(overlay === 'received' || overlay === 'given') && (
        <EntrySheet party={party} direction={overlay} onClose={closeOverlay} />
      )}
      {overlay === 'edit' && (
        <PartySheet party={party} onClose={closeOverlay} />
      )}
      {overlay === 'delete' && (
        <DeletePartyDialog
          party={party}
          balancePaise={balancePaise}
          onDeleted={navigation.goBack}
          onCancel={closeOverlay}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.small },
});
