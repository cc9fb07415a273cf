import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { theme } from '../constants/theme';

/** Returns a list's `refreshControl`. It spins only for a pull, not for background refetches. */
export function useRefreshControl(refetchData) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refetchData();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={theme.colors.textMuted}
      colors={[theme.colors.accent]}
      progressBackgroundColor={theme.colors.surfaceRaised}
    />
  );
}
