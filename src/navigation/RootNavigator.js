import { createStaticNavigation, DarkTheme, DefaultTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { OverlayProvider } from '../components';
import { useSessionStage } from '../data/useSessionStage';
import { SignInScreen } from '../screens/SignInScreen';
import { useTheme } from '../theme';
import { screens } from './features';
import { navigationRef } from './navigationRef';
import { SessionLayout } from './SessionLayout';
import { Tabs } from './Tabs';

// A linked screen opens above the tabs, so that Back has a destination.
const LINKING = { prefixes: ['leadout://'], config: { initialRouteName: 'Tabs' } };

const useIsSignedOut = () => useSessionStage() === 'signedOut';
const useIsOnboarded = () => useSessionStage() !== 'signedOut';

const RootStack = createNativeStackNavigator({
  layout: ({ children }) => <OverlayProvider>{children}</OverlayProvider>,
  screenOptions: { headerShown: false, orientation: 'portrait' },
  groups: {
    SignedOut: { if: useIsSignedOut, screens: { SignIn: SignInScreen } },
    Main: {
      if: useIsOnboarded,
      screens: {
        Tabs: { screen: Tabs, layout: ({ children }) => <SessionLayout>{children}</SessionLayout> },
        ...screens,
      },
    },
  },
});

const Navigation = createStaticNavigation(RootStack);

function createNavigationTheme({ colors, isDark }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.backgroundBase } };
}

export function RootNavigator() {
  const theme = useTheme();
  const stage = useSessionStage();

  if (stage === 'restoring') {
    return null;
  }
  return <Navigation ref={navigationRef} linking={LINKING} theme={createNavigationTheme(theme)} />;
}
