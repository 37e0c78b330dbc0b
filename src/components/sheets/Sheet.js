import { Portal } from '@gorhom/portal';
import { NavigationContext, NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';

import { ThemeContext, useTheme } from '../../theme';
import { useModalAccessibility } from './OverlayProvider';
import { SheetPanel } from './SheetPanel';

/** Returns true while `isVisible`, and for `exitMs` afterwards. */
function useIsPresent(isVisible, exitMs) {
  const [isPresent, setIsPresent] = useState(isVisible);
  if (isVisible && !isPresent) {
    setIsPresent(true);
  }

  useEffect(() => {
    if (isVisible || !isPresent) {
      return undefined;
    }
    const timer = setTimeout(() => setIsPresent(false), exitMs);
    return () => clearTimeout(timer);
  }, [exitMs, isPresent, isVisible]);

  return isPresent;
}

/**
 * A bottom sheet with `overline`, `title`, scrolling `children` and a pinned `footer`.
 * `onClose` must set `isOpen` to false. The sheet hides while its screen is not focused.
 */
export function Sheet({ isOpen, ...panelProps }) {
  const theme = useTheme();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isVisible = useIsFocused() && Boolean(isOpen);
  const isPresent = useIsPresent(isVisible, theme.motion.sheetMs);
  useModalAccessibility(isVisible);

  if (!isPresent) {
    return null;
  }

  // The portal renders outside the screen, so the screen's contexts are provided again.
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <ThemeContext value={theme}>
            <SheetPanel isOpen={isVisible} {...panelProps} />
          </ThemeContext>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
