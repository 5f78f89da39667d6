import {
  usePrefetchOnPress,
  type PressProps,
} from '../../../hooks/usePrefetch';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useServices } from '../../../hooks/useServices';
import { findLastHeardPayment } from '../../../services/health/lastHeardPayment';

/** Returns the props of a control that opens Health. */
export function useHealthLink(): PressProps {
  const services = useServices();
  const navigation = useRootNavigation();
  return usePrefetchOnPress(findLastHeardPayment, [services], () =>
    navigation.navigate('Health')
  );
}
