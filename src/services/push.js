import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { AppState, Linking } from 'react-native';

import { i18n } from '../i18n';
import { createSerialQueue } from '../serialQueue';

/**
 * @typedef {object} PushMessage
 * @property {string} title
 * @property {string} body
 * @property {string} link The leadout:// link of the screen that the message opens.
 * @property {boolean} [isPressed] True if the rider pressed its system notification.
 */

// Android defers notifee's default, a WorkManager job, for as long as the phone is idle. An inexact
// alarm needs no permission.
const TRIGGER_OPTIONS = {
  type: TriggerType.TIMESTAMP,
  alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
};

// Interleaved updates of the schedule would leave duplicates.
const enqueueScheduleUpdate = createSerialQueue();

let messageListener = null;
let unhandledMessage = null;

function emitMessage(message) {
  unhandledMessage = messageListener ? null : message;
  messageListener?.(message);
}

function emitPress({ title, body, data }) {
  // The player's ongoing notification has no link.
  if (data?.link) {
    emitMessage({ title, body, link: data.link, isPressed: true });
  }
}

async function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) {
    emitPress(detail.notification);
  }
}

async function createNotification({ title, body, link }) {
  const channelId = await notifee.createChannel({
    id: 'training',
    name: i18n.t('app:push.channelName'),
    importance: AndroidImportance.DEFAULT,
  });
  return {
    title,
    body,
    data: { link },
    android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
    ios: { sound: 'default' },
  };
}

async function replaceReminders(reminders) {
  await notifee.cancelTriggerNotifications();
  for (const { timestamp, ...message } of reminders) {
    const notification = await createNotification(message);
    // notifee rejects a timestamp in the past.
    if (timestamp > Date.now()) {
      await notifee.createTriggerNotification(notification, { ...TRIGGER_OPTIONS, timestamp });
    }
  }
}

const isAuthorized = settings => settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;

notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);
notifee.getInitialNotification().then(launch => launch && emitPress(launch.notification));

export const push = {
  /** Asks for permission to notify, and resolves to whether it is granted. */
  register: () => notifee.requestPermission().then(isAuthorized),

  hasPermission: () => notifee.getNotificationSettings().then(isAuthorized),

  openSettings: () => Linking.openSettings(),

  /** Sets the listener for foreground and pressed messages, and returns a function to remove it. */
  onMessage(listener) {
    messageListener = listener;
    if (unhandledMessage) {
      emitMessage(unhandledMessage);
    }
    return () => {
      messageListener = null;
    };
  },

  /** Passes a WebSocket message to the listener or, in the background, to the system. */
  async deliver(message) {
    if (AppState.currentState === 'active') {
      messageListener?.(message);
    } else {
      await notifee.displayNotification(await createNotification(message));
    }
  },

  /** Replaces every scheduled reminder. A reminder is a PushMessage with a `timestamp`. */
  schedule: reminders => enqueueScheduleUpdate(() => replaceReminders(reminders)),

  /** Removes the scheduled and the displayed notifications. */
  async clear() {
    await push.schedule([]);
    await notifee.cancelDisplayedNotifications();
  },
};
