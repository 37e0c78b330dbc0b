import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';

import { BottomTabBar, ErrorBoundary } from '../components';
import { useGetCoachStatusQuery } from '../data/coach';
import { i18n } from '../i18n';
import { CoachScreen } from '../screens/CoachScreen';
import { FitnessScreen } from '../screens/FitnessScreen';
import { PlanScreen } from '../screens/PlanScreen';
import { PlanWeekScreen } from '../screens/PlanWeekScreen';
import { YouScreen } from '../screens/YouScreen';

const TAB_ICONS = { Plan: CalendarDays, Fitness: ChartLine, Coach: MessageCircle, You: UserRound };

// The week opens inside the tab, so the tab bar stays and pressing Plan returns to today.
const PlanStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: { PlanOverview: { screen: PlanScreen, linking: 'plan' }, PlanWeek: PlanWeekScreen },
});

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
  screens: {
    Plan: { screen: PlanStack },
    Fitness: { screen: FitnessScreen, linking: 'fitness' },
    Coach: { screen: CoachScreen, linking: 'coach' },
    You: { screen: YouScreen, linking: 'you' },
  },
}).with(BadgedTabs);
