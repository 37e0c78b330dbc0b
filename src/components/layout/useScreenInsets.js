import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../theme';

/** Returns the padding that keeps content clear of the status bar, home indicator and notch. */
export function useScreenInsets() {
  const { spacing } = useTheme();
  const safeArea = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return {
    top: safeArea.top + spacing[8],
    bottom: Math.max(isAboveTabBar ? 0 : safeArea.bottom, spacing[12]),
    horizontal: Math.max(safeArea.left, safeArea.right),
  };
}
