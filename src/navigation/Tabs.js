import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';

import { BottomTabBar, ErrorBoundary } from '../components';
import { useGetCoachStatusQuery } from '../data/coach';
import { i18n } from '../i18n';
import { tabs } from './features';

const TAB_ICONS = { Plan: CalendarDays, Fitness: ChartLine, Coach: MessageCircle, You: UserRound };

function BadgedTabs({ Navigator }) {
  const { data: coachStatus } = useGetCoachStatusQuery();

  const badges = { Coach: coachStatus?.unreadCount };

  return <Navigator screenOptions={({ route }) => ({ tabBarBadge: badges[route.name] })} />;
}

export const Tabs = createBottomTabNavigator({
  tabBar: props => <BottomTabBar {...props} />,
  screenLayout: ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>,
  screenOptions: ({ route }) => ({
    headerShown: false,
    title: i18n.t(`app:tabs.${route.name}`),
    tabBarIcon: TAB_ICONS[route.name],
  }),
  screens: tabs,
}).with(BadgedTabs);
