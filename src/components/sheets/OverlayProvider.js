import { PortalProvider } from '@gorhom/portal';
import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToastProvider } from '../feedback/ToastProvider';

const SetSheetCountContext = createContext(null);

/** Renders sheets and toasts above `children`. Mount it inside the NavigationContainer. */
export function OverlayProvider({ children }) {
  const [sheetCount, setSheetCount] = useState(0);

  return (
    <SetSheetCountContext value={setSheetCount}>
      <ToastProvider>
        <PortalProvider>
          <View aria-hidden={sheetCount > 0} collapsable={false} style={styles.screens}>
            {children}
          </View>
        </PortalProvider>
      </ToastProvider>
    </SetSheetCountContext>
  );
}

/** Hides the screens from screen readers while `isOpen`, since Android ignores aria-modal. */
export function useModalAccessibility(isOpen) {
  const setSheetCount = useContext(SetSheetCountContext);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    setSheetCount(count => count + 1);
    return () => setSheetCount(count => count - 1);
  }, [isOpen, setSheetCount]);
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
