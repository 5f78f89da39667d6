import SearchCheck from 'lucide-react-native/icons/search-check';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { Banner } from '../ui';
import { useReviewItems } from './hooks/useReviewItems';

export function ReviewBanner() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const count = useReviewItems().data?.length ?? 0;
  return count === 0 ? null : (
    <Banner
      tone="info"
      icon={SearchCheck}
      title={t('review.banner', { count })}
      message={t('review.bannerHint')}
      onPress={() => navigation.navigate('Review')}
    />
  );
}
