import { createStaticNavigation, DarkTheme, DefaultTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { View } from 'react-native';

import { ErrorBoundary, OverlayProvider } from '../components';
import { useSessionStage } from '../data/session/useSessionStage';
import { AgeBlockScreen } from '../screens/AgeBlockScreen';
import { CodeEntryScreen } from '../screens/CodeEntryScreen';
import { OnboardingConnectionsScreen } from '../screens/OnboardingConnectionsScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { TermsScreen } from '../screens/TermsScreen';
import { useStyles, useTheme } from '../theme';
import { MAIN_SCREENS } from './mainScreens';
import { LINK_PREFIX, navigationRef } from './navigationRef';
import { SessionLayout } from './SessionLayout';
import { Tabs } from './Tabs';

// A linked screen opens above the tabs, so that Back has a destination.
const LINKING = { prefixes: [LINK_PREFIX], config: { initialRouteName: 'Tabs' } };

const useIsSignedOut = () => useSessionStage() === 'signedOut';
const useIsAgeBlocked = () => useSessionStage() === 'ageBlocked';
const useIsOnboarding = () => useSessionStage() === 'onboarding';
const useIsConnecting = () => useSessionStage() === 'connecting';
const useIsOnboarded = () => useSessionStage() === 'onboarded';

const RootStack = createNativeStackNavigator({
  layout: ({ children }) => <OverlayProvider>{children}</OverlayProvider>,
  screenOptions: { headerShown: false, orientation: 'portrait' },
  groups: {
    SignedOut: {
      if: useIsSignedOut,
      screens: {
        SignIn: SignInScreen,
        CodeEntry: CodeEntryScreen,
        SignInTerms: TermsScreen,
        SignInPrivacy: PrivacyScreen,
      },
    },
    AgeBlocked: { if: useIsAgeBlocked, screens: { AgeBlock: AgeBlockScreen } },
    Onboarding: {
      if: useIsOnboarding,
      screens: {
        OnboardingStep: {
          screen: OnboardingScreen,
          getId: ({ params }) => String(params?.stepIndex),
        },
      },
    },
    Connecting: {
      if: useIsConnecting,
      screens: { OnboardingConnections: OnboardingConnectionsScreen },
    },
    Main: {
      if: useIsOnboarded,
      screenLayout: ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>,
      screens: {
        Tabs: { screen: Tabs, layout: ({ children }) => <SessionLayout>{children}</SessionLayout> },
        ...MAIN_SCREENS,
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
  const styles = useStyles(createStyles);
  const stage = useSessionStage();

  return (
    <View style={styles.root}>
      {stage !== 'restoring' && (
        <Navigation ref={navigationRef} linking={LINKING} theme={createNavigationTheme(theme)} />
      )}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  // Native transitions show what lies behind the screens.
  root: { flex: 1, backgroundColor: colors.backgroundBase },
});
