import notifee, { AlarmType, EventType } from '@notifee/react-native';
import { AppState } from 'react-native';

import { push } from './push';

jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  cancelTriggerNotifications: jest.fn(),
  createChannel: async ({ id }) => id,
  createTriggerNotification: jest.fn(),
  displayNotification: jest.fn(),
  getInitialNotification: async () => null,
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));

const MESSAGE = { title: 'Endurance today', body: '1 h', link: 'leadout://plan' };
const [[emitBackgroundEvent]] = notifee.onBackgroundEvent.mock.calls;

const buildReminder = delayMs => ({ ...MESSAGE, timestamp: Date.now() + delayMs });

let triggers;

beforeEach(() => {
  triggers = [];
  notifee.cancelTriggerNotifications.mockImplementation(async () => (triggers = []));
  notifee.createTriggerNotification.mockImplementation(async (_, trigger) =>
    triggers.push(trigger),
  );
});

test('schedules a reminder as an alarm that fires while Android is idle', async () => {
  await push.schedule([buildReminder(1000)]);

  expect(triggers).toMatchObject([{ alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } }]);
});

test('skips a reminder whose time has passed', async () => {
  await push.schedule([buildReminder(-1000)]);

  expect(triggers).toEqual([]);
});

test('keeps only the reminders of the later of two concurrent updates', async () => {
  const reminder = buildReminder(2000);

  await Promise.all([push.schedule([buildReminder(1000)]), push.schedule([reminder])]);

  expect(triggers).toMatchObject([{ timestamp: reminder.timestamp }]);
});

test('shows a message as a system notification while the app is in the background', async () => {
  AppState.currentState = 'background';

  await push.deliver(MESSAGE);

  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({ title: MESSAGE.title, data: { link: MESSAGE.link } }),
  );
});

test('passes an earlier press to the listener once it subscribes', async () => {
  const { link, ...texts } = MESSAGE;
  const notification = { ...texts, data: { link } };
  await emitBackgroundEvent({ type: EventType.PRESS, detail: { notification } });
  const listener = jest.fn();

  push.onMessage(listener);

  expect(listener).toHaveBeenCalledWith({ ...MESSAGE, isPressed: true });
});
