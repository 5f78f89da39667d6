import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useContext, useState } from 'react';
import { useObservable } from '../../../hooks/useObservable';
import { useServices } from '../../../hooks/useServices';
import type { TabParamList } from '../../../types/navigation';
import { yieldToEventLoop } from '../../../utils/async';
import { ContentHiddenContext } from '../../ui';

const PRELOADED_TABS = [
  'Transactions',
  'Ledger',
  'Reports',
  'Settings',
] as const;
/** Leaves the thread to start-up and the first tap, and lets one tab finish before the next. */
const PRELOAD_INTERVAL_MS = 1000;

/** Mounts the other tabs, one at a time, while Home is showing and no payment is being stored or announced. */
export function useTabPreload(isHomeLoaded: boolean): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  const { announcer, detector, device } = useServices();
  const isLocked = useContext(ContentHiddenContext);
  // In the background, a paused timer would fire just as a payment starts the task.
  const isInForeground = useObservable(device.visibility) === 'foreground';
  const isEnabled = isHomeLoaded && isInForeground && !isLocked;
  const [pendingTabs] = useState(() => [...PRELOADED_TABS]);

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return;
      }
      let isActive = true;
      let timer = setTimeout(preloadNextTab, PRELOAD_INTERVAL_MS);

      async function preloadNextTab(): Promise<void> {
        await detector.processQueue();
        await announcer.waitUntilIdle();
        await yieldToEventLoop();
        const tab = isActive && pendingTabs.shift();
        if (tab) {
          navigation.preload(tab);
          timer = setTimeout(preloadNextTab, PRELOAD_INTERVAL_MS);
        }
      }

      return () => {
        isActive = false;
        clearTimeout(timer);
      };
    }, [isEnabled, pendingTabs, detector, announcer, navigation])
  );
}
