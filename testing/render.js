import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, userEvent } from '@testing-library/react-native';
import { useEffect, useState } from 'react';

import { AppProviders } from '../src/AppProviders';
import { OverlayProvider } from '../src/components';
import { navigationRef } from '../src/navigation/navigationRef';
import { usePaywallRedirect } from '../src/navigation/usePaywallRedirect';
import { advanceTime } from './advanceTime';
import { startStore } from './startStore';

const Stack = createNativeStackNavigator();

function BlankTabs() {
  usePaywallRedirect();
  return null;
}

/** Shows `children` above blank tabs, and adds a blank screen for each route that they open. */
function TestNavigator({ params, children }) {
  const [blankRouteActions, setBlankRouteActions] = useState([]);

  function addBlankRoute(action) {
    setBlankRouteActions(actions => [...actions, action]);
  }

  useEffect(() => {
    if (blankRouteActions.length > 0) {
      navigationRef.dispatch(blankRouteActions.at(-1));
    }
  }, [blankRouteActions]);

  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={{ routes: [{ name: 'Tabs' }, { name: 'ScreenUnderTest', params }] }}
      onUnhandledAction={addBlankRoute}
    >
      <OverlayProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={BlankTabs} />
          <Stack.Screen name="ScreenUnderTest">{() => children}</Stack.Screen>
          {blankRouteActions.map(({ payload: { name } }) => (
            <Stack.Screen key={name} name={name}>
              {() => null}
            </Stack.Screen>
          ))}
        </Stack.Navigator>
      </OverlayProvider>
    </NavigationContainer>
  );
}

async function renderWithStore(createElement, options) {
  const context = await startStore(options);
  render(createElement(context));
  await advanceTime();
  return {
    ...context,
    user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }),
    getCurrentRoute: () => navigationRef.getCurrentRoute(),
  };
}

/** Renders `element` as a screen with route `params`. The other options are those of startStore. */
export function renderScreen(element, { params, ...options } = {}) {
  return renderWithStore(
    ({ services, store }) => (
      <AppProviders services={services} store={store}>
        <TestNavigator params={params}>{element}</TestNavigator>
      </AppProviders>
    ),
    options,
  );
}

/** Renders the whole app. The options are those of startStore. */
export function renderApp(options) {
  // Not an import, so that a test of one screen does not load every screen.
  const { App } = require('../src/App');
  return renderWithStore(
    ({ services, store }) => <App services={services} store={store} />,
    options,
  );
}
