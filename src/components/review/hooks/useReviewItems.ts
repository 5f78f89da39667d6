import { useCallback } from 'react';
import { useLiveQuery, type LiveQuery } from '../../../hooks/useLiveQuery';
import { usePeriodicReload } from '../../../hooks/usePeriodicReload';
import { usePrefetchCache } from '../../../hooks/usePrefetch';
import { useServices } from '../../../hooks/useServices';
import { listReviewItems } from '../../../services/review/listReviewItems';
import type { ReviewItem } from '../../../services/review/reviewTable';

export function useReviewItems(): LiveQuery<ReviewItem[]> {
  const services = useServices();
  const query = useLiveQuery(
    useCallback(() => listReviewItems(services), [services]),
    usePrefetchCache().getResult(listReviewItems, [services])
  );
  usePeriodicReload(query.reload, Boolean(query.data?.length));
  return query;
}
