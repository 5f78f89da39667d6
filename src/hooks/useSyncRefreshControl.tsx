import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '../theme';
import { useSyncRefresh } from './useSyncRefresh';

/** Returns the element for a list's `refreshControl` prop. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const { isRefreshing, refresh } = useSyncRefresh();
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      colors={[colors.accent]}
      progressBackgroundColor={colors.field}
    />
  );
}
