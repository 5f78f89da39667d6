import BookUser from 'lucide-react-native/icons/book-user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import { useToday } from '../../hooks/useToday';
import type { PartySummary } from '../../services/ledger/partyList';
import { spacing } from '../../theme';
import {
  Button,
  EmptyState,
  QueryStatus,
  Screen,
  TitleBarAction,
  VirtualList,
} from '../ui';
import { LedgerHeader } from './components/LedgerHeader';
import { PartyCard } from './components/PartyCard';
import { PartySheet } from './components/PartySheet';
import { usePartyList } from './hooks/usePartyList';

export function LedgerScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const today = useToday();
  const refreshControl = useSyncRefreshControl();
  const { query, search, setSearch, sort, setSort, loadMore } = usePartyList();
  const [isAdding, setIsAdding] = useState(false);
  const renderItem = useCallback(
    ({ item }: { item: PartySummary }) => (
      <PartyCard party={item} today={today} />
    ),
    [today]
  );

  function showAddedParty(partyId: string): void {
    setSearch('');
    navigation.navigate('PartyDetail', { partyId });
  }

  const addButtonProps = {
    icon: UserPlus,
    label: t('ledger.addParty'),
    onPress: () => setIsAdding(true),
  };
  const hasParties = Boolean(query.data?.totals.partyCount);

  return (
    <Screen
      title={t('tabs.ledger')}
      isScrollable={false}
      actions={
        hasParties && (
          <TitleBarAction>
            <Button isCompact {...addButtonProps} />
          </TitleBarAction>
        )
      }
    >
      {query.data ? (
        <VirtualList
          data={query.data.parties}
          keyExtractor={(party) => party.id}
          renderItem={renderItem}
          onEndReached={loadMore}
          contentContainerStyle={styles.list}
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={refreshControl}
          ListHeaderComponent={
            hasParties ? (
              <LedgerHeader
                totals={query.data.totals}
                search={search}
                onChangeSearch={setSearch}
                sort={sort}
                onChangeSort={setSort}
              />
            ) : null
          }
          ListEmptyComponent={
            hasParties ? (
              <EmptyState
                title={t('ledger.noMatchTitle')}
                hint={t('ledger.noMatchHint')}
              />
            ) : (
              <EmptyState
                icon={BookUser}
                title={t('ledger.emptyTitle')}
                hint={t('ledger.emptyHint')}
              >
                <Button {...addButtonProps} />
              </EmptyState>
            )
          }
        />
      ) : (
        <QueryStatus query={query} />
      )}
      {isAdding && (
        <PartySheet
          initialName={query.data?.parties.length === 0 ? search : ''}
          onAdded={showAddedParty}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});
