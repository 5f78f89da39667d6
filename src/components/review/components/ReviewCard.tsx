import Check from 'lucide-react-native/icons/check';
import Share2 from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import {
  getWording,
  hasUnreadWording,
} from '../../../services/review/itemWording';
import {
  dismissReviewItems,
  restoreReviewItem,
} from '../../../services/review/reviewActions';
import type { ReviewItem } from '../../../services/review/reviewTable';
import { spacing } from '../../../theme';
import { formatDateAndTime } from '../../../utils/dateFormat';
import { formatAmount, MAX_PAYMENT_PAISE } from '../../../utils/money';
import {
  AppBadge,
  AppText,
  Button,
  ButtonRow,
  Card,
  ErrorText,
  useShowToast,
} from '../../ui';
import { WordingQuote } from './WordingQuote';

interface ReviewCardProps {
  item: ReviewItem;
  onAdd(item: ReviewItem): void;
  onShare(item: ReviewItem): void;
}

export function ReviewCard({ item, onAdd, onShare }: ReviewCardProps) {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const dismissal = useAction(async () => {
    await dismissReviewItems(services, [item.id]);
    showToast({
      message: t('review.dismissed'),
      action: {
        label: t('common.undo'),
        onPress: () => restoreReviewItem(services, item),
      },
    });
  });

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <AppBadge upiApp={item.upiApp} />
        <View style={styles.facts}>
          {item.amountPaise === null ? (
            <AppText variant="heading">{t('review.unknownAmount')}</AppText>
          ) : (
            <AppText variant="title">{formatAmount(item.amountPaise)}</AppText>
          )}
          {item.partyName ? <AppText>{item.partyName}</AppText> : null}
          <AppText variant="small" color="muted">
            {[
              formatDateAndTime(t, item.occurredAt),
              t(`apps.${item.upiApp}`),
            ].join(' · ')}
          </AppText>
        </View>
      </View>
      <AppText variant="small" color="secondary">
        {t(`review.reasons.${item.reason}`, {
          limit: formatAmount(MAX_PAYMENT_PAISE),
        })}
      </AppText>
      {hasUnreadWording(item) && <WordingQuote wording={getWording(item)} />}
      <ErrorText message={dismissal.errorMessage} />
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          icon={X}
          label={t('review.dismiss')}
          onPress={dismissal.runAction}
          isBusy={dismissal.isRunning}
        />
        <Button
          isCompact
          variant="moneyIn"
          icon={Check}
          label={t('review.add')}
          onPress={() => onAdd(item)}
        />
      </ButtonRow>
      {hasUnreadWording(item) && (
        <Button
          isCompact
          variant="link"
          icon={Share2}
          label={t('review.share')}
          onPress={() => onShare(item)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.medium },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  facts: { flex: 1 },
});
