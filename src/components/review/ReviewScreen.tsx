import ListX from 'lucide-react-native/icons/list-x';
import SearchCheck from 'lucide-react-native/icons/search-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServices } from '../../hooks/useServices';
import { dismissReviewItems } from '../../services/review/reviewActions';
import {
  RETENTION_DAYS,
  type ReviewItem,
} from '../../services/review/reviewTable';
import { spacing } from '../../theme';
import {
  AppText,
  Button,
  ConfirmDialog,
  EmptyState,
  QueryStatus,
  Screen,
  VirtualList,
} from '../ui';
import { AddPaymentSheet } from './components/AddPaymentSheet';
import { ReviewCard } from './components/ReviewCard';
import { ShareWordingSheet } from './components/ShareWordingSheet';
import { useReviewItems } from './hooks/useReviewItems';

export function ReviewScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useRootNavigation();
  const query = useReviewItems();
  const items = query.data;
  const [itemToAdd, setItemToAdd] = useState<ReviewItem | null>(null);
  const [itemToShare, setItemToShare] = useState<ReviewItem | null>(null);
  // Captured at the tap: an item that arrives while the dialog is open has not been seen.
  const [idsToDismiss, setIdsToDismiss] = useState<string[] | null>(null);

  return (
    <Screen
      title={t('review.title')}
      onBack={navigation.goBack}
      isScrollable={false}
    >
      {items ? (
        <VirtualList
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => (
            <ReviewCard
              item={item}
              onAdd={setItemToAdd}
              onShare={setItemToShare}
            />
          )}
          contentContainerStyle={styles.list}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            items.length > 0 ? (
              <AppText color="secondary" style={styles.intro}>
                {t('review.intro')}
              </AppText>
            ) : null
          }
          ListFooterComponent={
            items.length > 1 ? (
              <Button
                isCompact
                variant="dangerLink"
                icon={ListX}
                label={t('review.dismissAll')}
                onPress={() => setIdsToDismiss(items.map((item) => item.id))}
              />
            ) : null
          }
          ListEmptyComponent={
            <EmptyState
              icon={SearchCheck}
              title={t('review.emptyTitle')}
              hint={t('review.emptyHint', { days: RETENTION_DAYS })}
            >
              <Button label={t('common.done')} onPress={navigation.goBack} />
            </EmptyState>
          }
        />
      ) : (
        <QueryStatus query={query} />
      )}
      {itemToAdd && (
        <AddPaymentSheet item={itemToAdd} onClose={() => setItemToAdd(null)} />
      )}
      {itemToShare && (
        <ShareWordingSheet
          item={itemToShare}
          onClose={() => setItemToShare(null)}
        />
      )}
      {idsToDismiss && (
        <ConfirmDialog
          title={t('review.dismissAllTitle')}
          message={t('review.dismissAllMessage')}
          confirmLabel={t('review.dismissAll')}
          onConfirm={async () => {
            await dismissReviewItems(services, idsToDismiss);
            setIdsToDismiss(null);
          }}
          onCancel={() => setIdsToDismiss(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  intro: { marginBottom: spacing.large },
});
