import {
  usePrefetchOnPress,
  type PressProps,
} from '../../../hooks/usePrefetch';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useServices } from '../../../hooks/useServices';
import { listReviewItems } from '../../../services/review/listReviewItems';

/** Returns the props of a control that opens Review. */
export function useReviewLink(): PressProps {
  const services = useServices();
  const navigation = useRootNavigation();
  return usePrefetchOnPress(listReviewItems, [services], () =>
    navigation.navigate('Review')
  );
}
