import { useCallback } from 'react';
import { useLiveQuery, type LiveQuery } from '../../../hooks/useLiveQuery';
import { useServices } from '../../../hooks/useServices';
import { listReviewItems } from '../../../services/review/listReviewItems';
import type { ReviewItem } from '../../../services/review/reviewTable';

export function useReviewItems(): LiveQuery<ReviewItem[]> {
  const services = useServices();
  return useLiveQuery(useCallback(() => listReviewItems(services), [services]));
}
