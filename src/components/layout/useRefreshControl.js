import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../../theme';

/** Returns a RefreshControl that spins until the promise from `onRefresh` settles. */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  if (!onRefresh) {
    return undefined;
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.foregroundMuted}
      colors={[colors.brandForeground]}
      progressBackgroundColor={colors.backgroundRaised}
    />
  );
}
