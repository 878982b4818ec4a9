import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useColors } from './theme';

/** Returns a pull-to-refresh control that spins until `refreshContent` settles. */
export function useRefreshControl(refreshContent: () => Promise<void>) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh() {
    setIsRefreshing(true);
    void refreshContent().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
