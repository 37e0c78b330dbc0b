import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';

import { hasBluetoothPermission } from './bluetoothPermission';

const CHANNEL_ID = 'workout';
const {
  FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE: CONNECTED_DEVICE,
  FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK: MEDIA_PLAYBACK,
} = AndroidForegroundServiceType;

let finishHeadlessTask = null;

// React Native runs timers in the background for as long as a headless task is unfinished.
notifee.registerForegroundService(
  () =>
    new Promise(resolve => {
      finishHeadlessTask = resolve;
    }),
);

/** Keeps Android from stopping the app during a workout. iOS uses its background modes instead. */
export const foregroundService = {
  async start({ channelName, title, body }) {
    if (Platform.OS !== 'android') return;
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      importance: AndroidImportance.LOW,
    });
    // Android 14 throws if a connectedDevice service starts without the Bluetooth permission.
    const foregroundServiceTypes = (await hasBluetoothPermission())
      ? [MEDIA_PLAYBACK, CONNECTED_DEVICE]
      : [MEDIA_PLAYBACK];
    await notifee.displayNotification({
      title,
      body,
      android: {
        channelId: CHANNEL_ID,
        asForegroundService: true,
        foregroundServiceTypes,
        ongoing: true,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
    });
  },

  async stop() {
    finishHeadlessTask?.();
    await notifee.stopForegroundService();
  },
};
