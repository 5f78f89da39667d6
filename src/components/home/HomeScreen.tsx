import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import { listRowPage } from '../../services/books/rowList';
import { getTotals } from '../../services/books/totals';
import { spacing } from '../../theme';
import { TransactionCard } from '../transactions';
import { AppText, EmptyState, HeroCard, QueryStatus, Screen } from '../ui';

export function HomeScreen() {
  const { t } = useTranslation();
  const { store } = useServices();
  const { shopName } = useSettings();
  const range = useToday();
  const query = useLiveQuery(
    useCallback(
      async () => ({
        totals: await getTotals(store, { range }),
        rows: await listRowPage(store, { range }, { limit: 200, order: 'newestFirst' }).then((page) => page.rows),
      }),
      [store, range]
    )
  );

  return (
    <Screen title={shopName || t('common.appName')} isScrollable={false}>
      {query.data ? (
        <FlashList
          data={query.data.rows}
          keyExtractor={(row) => row.id}
          renderItem={({ item }) => <TransactionCard row={item} />}
          contentContainerStyle={styles.list}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <HeroCard
              label={t('home.receivedToday')}
              amountPaise={query.data.totals.received.amountPaise}
            >
              <AppText color="secondary">
                {t('common.paymentCount', {
                  count: query.data.totals.received.count,
                })}
              </AppText>
            </HeroCard>
          }
          ListEmptyComponent={
            <EmptyState
              title={t('home.emptyTitle')}
              hint={t('home.emptyHint')}
            />
          }
        />
      ) : (
        <QueryStatus query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});
