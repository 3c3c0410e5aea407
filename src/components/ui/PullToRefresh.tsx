import { useState } from 'react';
import { RefreshControl } from 'react-native';
import type { RefreshControlProps } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { colors } from '../../theme';

interface PullToRefreshProps extends Omit<
  RefreshControlProps,
  'refreshing' | 'onRefresh'
> {
  onRefresh: () => Promise<unknown>;
}

/** The `refreshControl` of a scroll view or list. It spins only for the user's own pull. */
export function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  // An offline query pauses instead of failing, so its promise stays pending.
  const isOnline = useIsOnline();

  function handleRefresh() {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
