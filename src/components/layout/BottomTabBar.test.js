import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { screen } from '@testing-library/react-native';
import Circle from 'lucide-react-native/icons/circle';

import { renderScreen } from '../../../testing';
import { BottomTabBar } from './BottomTabBar';

const Tabs = createBottomTabNavigator();
const BlankScreen = () => null;

function renderTabs(coachOptions) {
  return renderScreen(
    <Tabs.Navigator
      tabBar={props => <BottomTabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarIcon: Circle }}
    >
      <Tabs.Screen name="Plan" component={BlankScreen} options={{ title: 'Plan' }} />
      <Tabs.Screen
        name="Coach"
        component={BlankScreen}
        options={{ title: 'Coach', ...coachOptions }}
      />
    </Tabs.Navigator>,
  );
}

test('pressing a tab selects it', async () => {
  const { user } = await renderTabs();

  await user.press(screen.getByRole('tab', { name: 'Coach' }));

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Coach');
});

test('a tab with a badge is announced as unread', async () => {
  await renderTabs({ tabBarBadge: 2 });

  expect(screen.getByRole('tab', { name: 'Coach, unread' })).toBeOnTheScreen();
});
