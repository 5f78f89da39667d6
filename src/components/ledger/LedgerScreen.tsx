import BookUser from 'lucide-react-native/icons/book-user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServices } from '../../hooks/useServices';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import { useToday } from '../../hooks/useToday';
import { getLedgerTotals } from '../../services/ledger/balances';
import { listParties, type PartySort } from '../../services/ledger/partyList';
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

export function LedgerScreen() {
  const { t } = useTranslation();
  const { store } = useServices();
  const navigation = useRootNavigation();
  const today = useToday();
  const refreshControl = useSyncRefreshControl();
  const [search, setSearch] = useState('');
  const [sort, setSort] = useState<PartySort>('amount');
  const [isAdding, setIsAdding] = useState(false);
  const query = useLiveQuery(
    useCallback(
      async () => ({
        totals: await getLedgerTotals(store),
        parties: await listParties(store, { search, sort }),
      }),
      [store, search, sort]
    )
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
          renderItem={({ item }) => <PartyCard party={item} today={today} />}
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
