import { createContext, useContext, useId, useLayoutEffect, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToastProvider } from '../feedback/ToastProvider';

const UpdateOverlayContext = createContext(null);

function reduceOverlays(overlays, { id, overlay }) {
  const nextOverlays = new Map(overlays);
  if (overlay) {
    nextOverlays.set(id, overlay);
  } else {
    nextOverlays.delete(id);
  }
  return nextOverlays;
}

/**
 * Renders overlays and toasts above `children`. Screen readers reach only the topmost active
 * overlay. Mount it inside the NavigationContainer.
 */
export function OverlayProvider({ children }) {
  const [overlays, updateOverlay] = useReducer(reduceOverlays, new Map());

  const topId = [...overlays.keys()].findLast(id => overlays.get(id).isActive);

  return (
    <UpdateOverlayContext value={updateOverlay}>
      <ToastProvider>
        <View aria-hidden={topId !== undefined} collapsable={false} style={styles.screens}>
          {children}
        </View>
        {[...overlays].map(([id, { content }]) => (
          <View
            key={id}
            aria-hidden={id !== topId}
            collapsable={false}
            style={[StyleSheet.absoluteFill, id !== topId && styles.inactive]}
          >
            {content}
          </View>
        ))}
      </ToastProvider>
    </UpdateOverlayContext>
  );
}

/**
 * Renders `children` in the OverlayProvider. It updates synchronously, whereas the portal of
 * BottomSheetModal lags, which makes a controlled text input drop characters.
 */
export function Overlay({ isActive, children }) {
  const id = useId();
  const updateOverlay = useContext(UpdateOverlayContext);

  useLayoutEffect(() => {
    updateOverlay({ id, overlay: { isActive, content: children } });
  }, [children, id, isActive, updateOverlay]);
  useLayoutEffect(() => () => updateOverlay({ id, overlay: null }), [id, updateOverlay]);

  return null;
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  inactive: { pointerEvents: 'none' },
});
