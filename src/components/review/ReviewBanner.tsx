import SearchCheck from 'lucide-react-native/icons/search-check';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { usePeriodicReload } from '../../hooks/usePeriodicReload';
import { useServices } from '../../hooks/useServices';
import { countReviewItems } from '../../services/review/listReviewItems';
import { Banner } from '../ui';
import { useReviewLink } from './hooks/useReviewLink';

export function ReviewBanner() {
  const { t } = useTranslation();
  const reviewLink = useReviewLink();
  const services = useServices();
  const { data: count = 0, reload } = useLiveQuery(
    useCallback(() => countReviewItems(services), [services])
  );
  usePeriodicReload(reload, count > 0);
  return count === 0 ? null : (
    <Banner
      tone="info"
      icon={SearchCheck}
      title={t('review.banner', { count })}
      message={t('review.bannerHint')}
      {...reviewLink}
    />
  );
}
