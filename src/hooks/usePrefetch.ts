import { useNavigation } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { waitWithTimeout } from '../utils/async';
import type { Loader, PrefetchCache } from '../utils/prefetchCache';

/** When the store is busy for longer, the screen opens in its loading state. */
const PREFETCH_TIMEOUT_MS = 100;

export interface PressProps {
  onPressIn(): void;
  onPress(): void;
}

export const PrefetchCacheContext = createContext<PrefetchCache | null>(null);

export function usePrefetchCache(): PrefetchCache {
  const cache = useContext(PrefetchCacheContext);
  if (!cache) {
    throw new Error('usePrefetchCache was called outside PrefetchCacheContext');
  }
  return cache;
}

/**
 * Returns the props of a control that opens a screen. The screen's query runs while the
 * finger is down, so that the screen's first frame has its content.
 */
export function usePrefetchOnPress<Args extends unknown[]>(
  load: Loader<Args, unknown>,
  args: Args,
  openScreen: () => void
): PressProps {
  const cache = usePrefetchCache();
  const navigation = useNavigation();

  function openIfFocused(): void {
    // A second tap during the wait must not open a second screen.
    if (navigation.isFocused()) {
      openScreen();
    }
  }

  return {
    onPressIn: () => cache.prefetchResult(load, args),
    onPress: () =>
      waitWithTimeout(
        cache.prefetchResult(load, args),
        PREFETCH_TIMEOUT_MS
      ).then(openIfFocused, openIfFocused),
  };
}
