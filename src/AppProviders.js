import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider } from 'react-redux';

import { useThemePreference } from './data/preferences';
import { useSessionStage } from './data/session/useSessionStage';
import { i18n } from './i18n';
import { ServicesContext } from './ServicesContext';
import { ThemeProvider } from './theme';

/** Every screen before the tabs is dark, like the launch screen. */
function PreferredThemeProvider({ children }) {
  const [preference] = useThemePreference();

  const isOnboarded = useSessionStage() === 'onboarded';
  return <ThemeProvider preference={isOnboarded ? preference : 'dark'}>{children}</ThemeProvider>;
}

export function AppProviders({ services, store, children }) {
  const { SafeAreaProvider } = services;

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <PreferredThemeProvider>{children}</PreferredThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
