import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AvailabilityScreen } from '../../screens/AvailabilityScreen';
import { CreatePlanScreen } from '../../screens/CreatePlanScreen';
import { EventEditorScreen } from '../../screens/EventEditorScreen';
import { EventsScreen } from '../../screens/EventsScreen';
import { PlanPrefetch } from '../../screens/Plan/PlanPrefetch';
import { PlanHistoryScreen } from '../../screens/PlanHistoryScreen';
import { PlanScreen } from '../../screens/PlanScreen';
import { PlansScreen } from '../../screens/PlansScreen';
import { PlanWeekScreen } from '../../screens/PlanWeekScreen';
import { UnavailablePeriodsScreen } from '../../screens/UnavailablePeriodsScreen';
import { WorkoutDetailScreen } from '../../screens/WorkoutDetailScreen';

// The week opens inside the tab, so the tab bar stays and pressing Plan returns to today.
const PlanStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    PlanOverview: { screen: PlanScreen, linking: 'plan' },
    PlanWeek: { screen: PlanWeekScreen },
  },
});

export const planNavigation = {
  tabs: { Plan: { screen: PlanStack } },
  screens: {
    Availability: { screen: AvailabilityScreen },
    CreatePlan: { screen: CreatePlanScreen, options: { animation: 'slide_from_bottom' } },
    EventEditor: { screen: EventEditorScreen, options: { animation: 'slide_from_bottom' } },
    Events: { screen: EventsScreen },
    PlanHistory: { screen: PlanHistoryScreen },
    Plans: { screen: PlansScreen },
    UnavailablePeriods: { screen: UnavailablePeriodsScreen },
    WorkoutDetail: { screen: WorkoutDetailScreen, linking: 'workouts/:workoutId' },
  },
  sessionComponents: [PlanPrefetch],
};
