import { AvailabilityScreen } from '../screens/AvailabilityScreen';
import { CallRecapScreen } from '../screens/CallRecapScreen';
import { ConnectionsScreen } from '../screens/ConnectionsScreen';
import { CreatePlanScreen } from '../screens/CreatePlanScreen';
import { EventEditorScreen } from '../screens/EventEditorScreen';
import { EventsScreen } from '../screens/EventsScreen';
import { ManualRideScreen } from '../screens/ManualRideScreen';
import { MemoryScreen } from '../screens/MemoryScreen';
import { NotificationsScreen } from '../screens/NotificationsScreen';
import { OutboxScreen } from '../screens/OutboxScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PlanHistoryScreen } from '../screens/PlanHistoryScreen';
import { PlansScreen } from '../screens/PlansScreen';
import { PlayerScreen } from '../screens/PlayerScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { RideArchiveScreen } from '../screens/RideArchiveScreen';
import { RideDetailScreen } from '../screens/RideDetailScreen';
import { RidesScreen } from '../screens/RidesScreen';
import { RouteStrategyScreen } from '../screens/RouteStrategyScreen';
import { SubscriptionScreen } from '../screens/SubscriptionScreen';
import { TermsScreen } from '../screens/TermsScreen';
import { TestResultScreen } from '../screens/TestResultScreen';
import { UnavailablePeriodsScreen } from '../screens/UnavailablePeriodsScreen';
import { VoiceCallScreen } from '../screens/VoiceCallScreen';
import { WorkoutDetailScreen } from '../screens/WorkoutDetailScreen';
import { ZonesScreen } from '../screens/ZonesScreen';

const SLIDE_UP_OPTIONS = { animation: 'slide_from_bottom' };

/** The screens that open above the tabs. `linking` is the path of a screen's deep link. */
export const MAIN_SCREENS = {
  // Plan
  Availability: AvailabilityScreen,
  CreatePlan: { screen: CreatePlanScreen, options: SLIDE_UP_OPTIONS },
  EventEditor: { screen: EventEditorScreen, options: SLIDE_UP_OPTIONS },
  Events: EventsScreen,
  PlanHistory: PlanHistoryScreen,
  Plans: PlansScreen,
  RouteStrategy: { screen: RouteStrategyScreen, linking: 'events/:eventId/route' },
  UnavailablePeriods: UnavailablePeriodsScreen,
  WorkoutDetail: { screen: WorkoutDetailScreen, linking: 'workouts/:workoutId' },

  // Player
  Player: { screen: PlayerScreen, options: { ...SLIDE_UP_OPTIONS, gestureEnabled: false } },
  TestResult: { screen: TestResultScreen, options: { animation: 'fade', gestureEnabled: false } },

  // Rides
  ManualRide: ManualRideScreen,
  RideArchive: { screen: RideArchiveScreen, linking: 'ride-archives/:archiveId' },
  RideDetail: { screen: RideDetailScreen, linking: 'rides/:rideId' },
  Rides: { screen: RidesScreen, linking: 'rides' },

  // Coach
  CallRecap: { screen: CallRecapScreen, options: { animation: 'fade' } },
  Memory: { screen: MemoryScreen, linking: 'memory' },
  VoiceCall: {
    screen: VoiceCallScreen,
    linking: 'voice-call',
    options: { ...SLIDE_UP_OPTIONS, gestureEnabled: false },
  },

  // Account
  Connections: { screen: ConnectionsScreen, linking: 'connections' },
  Notifications: { screen: NotificationsScreen, linking: 'notifications' },
  Outbox: { screen: OutboxScreen, linking: 'outbox' },
  Profile: { screen: ProfileScreen, linking: 'profile' },
  Zones: { screen: ZonesScreen, linking: 'zones' },

  // Billing
  Paywall: { screen: PaywallScreen, linking: 'premium', options: SLIDE_UP_OPTIONS },
  Privacy: { screen: PrivacyScreen, linking: 'privacy' },
  Subscription: { screen: SubscriptionScreen, linking: 'subscription' },
  Terms: { screen: TermsScreen, linking: 'terms' },
};
