import { NavigationContext, NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { ThemeContext, useTheme } from '../../theme';
import { Overlay } from './OverlayProvider';
import { SheetPanel } from './SheetPanel';

/** `isPresent` stays true for `exitMs` after `isVisible` ends. `openCount` counts the openings. */
function usePresence(isVisible, exitMs) {
  const [phase, setPhase] = useState('closed');
  const [openCount, setOpenCount] = useState(0);
  if (isVisible && phase !== 'open') {
    setPhase('open');
    setOpenCount(openCount + 1);
  } else if (!isVisible && phase === 'open') {
    setPhase('closing');
  }

  useEffect(() => {
    if (phase !== 'closing') {
      return undefined;
    }
    const timer = setTimeout(() => setPhase('closed'), exitMs);
    return () => clearTimeout(timer);
  }, [exitMs, phase]);

  return { isPresent: phase !== 'closed', openCount };
}

/**
 * A bottom sheet with `overline`, `title`, scrolling `children` and a pinned `footer`.
 * `onClose` must set `isOpen` to false. The sheet hides while its screen is not focused, and its
 * children mount anew each time it opens.
 */
export function Sheet({ isOpen, ...panelProps }) {
  const theme = useTheme();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isVisible = useIsFocused() && Boolean(isOpen);
  const { isPresent, openCount } = usePresence(isVisible, theme.motion.sheetMs);

  // A layout effect runs before the content mounts, so an input with autoFocus keeps its focus.
  useLayoutEffect(() => {
    if (isPresent) {
      Keyboard.dismiss();
    }
  }, [isPresent, isVisible]);

  if (!isPresent) {
    return null;
  }

  // The overlay renders outside the screen, so the screen's contexts are provided again.
  return (
    <Overlay key={openCount} isActive={isVisible}>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <ThemeContext value={theme}>
            <SheetPanel isOpen={isVisible} {...panelProps} />
          </ThemeContext>
        </NavigationRouteContext>
      </NavigationContext>
    </Overlay>
  );
}
