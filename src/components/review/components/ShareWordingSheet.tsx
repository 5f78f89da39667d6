import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { maskWording } from '../../../services/review/maskWording';
import type { ReviewItem } from '../../../services/review/reviewTable';
import { ActionButton, AppText, Sheet } from '../../ui';
import { WordingQuote } from './WordingQuote';

interface ShareWordingSheetProps {
  item: ReviewItem;
  onClose(): void;
}

export function ShareWordingSheet({ item, onClose }: ShareWordingSheetProps) {
  const { t } = useTranslation();
  const { device } = useServices();
  const message = maskWording(item.retainedEvent);
  const sharing = useAction(async () => {
    await device.externalApps.openShareSheet({
      title: t('review.share'),
      message,
    });
    onClose();
  });

  return (
    <Sheet
      title={t('review.share')}
      onClose={onClose}
      footer={
        <ActionButton
          icon={Share2}
          label={t('review.shareConfirm')}
          action={sharing}
        />
      }
    >
      <AppText color="secondary">{t('review.shareHint')}</AppText>
      <WordingQuote wording={message} />
    </Sheet>
  );
}
