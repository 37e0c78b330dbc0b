import { ReminderScheduler } from '../../screens/Notifications/ReminderScheduler';
import { NotificationsScreen } from '../../screens/NotificationsScreen';
import { RejectionNotifier } from '../../screens/Outbox/RejectionNotifier';
import { OutboxScreen } from '../../screens/OutboxScreen';
import { ProfileScreen } from '../../screens/ProfileScreen';
import { YouScreen } from '../../screens/YouScreen';
import { ZonesScreen } from '../../screens/ZonesScreen';
import { PushMessageHandler } from '../PushMessageHandler';

export const accountNavigation = {
  tabs: { You: { screen: YouScreen, linking: 'you' } },
  screens: {
    Profile: { screen: ProfileScreen, linking: 'profile' },
    Zones: { screen: ZonesScreen, linking: 'zones' },
    Notifications: { screen: NotificationsScreen, linking: 'notifications' },
    Outbox: { screen: OutboxScreen, linking: 'outbox' },
  },
  sessionComponents: [PushMessageHandler, RejectionNotifier, ReminderScheduler],
};
