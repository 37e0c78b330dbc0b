import { once } from 'lodash-es';
import { AppState, Linking, Platform } from 'react-native';
import { BleManager, ScanMode, State } from 'react-native-ble-plx';

import { createSerialQueue } from '../serialQueue';
import { hasBluetoothPermission, requestBluetoothPermission } from './bluetoothPermission';

const AVAILABILITY_BY_STATE = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

const ANDROID_CONNECT_TIMEOUT_MS = 6000;

const enqueueAndroidAttempt = createSerialQueue();

// Creating the manager shows the iOS permission prompt, so it waits until the player opens.
const getManager = once(() => new BleManager());

const decodeBase64 = text =>
  Uint8Array.from(atob(text ?? ''), character => character.charCodeAt(0));
const encodeBase64 = bytes => btoa(String.fromCharCode(...bytes));

async function readAvailability() {
  if (!(await hasBluetoothPermission())) return 'denied';
  return AVAILABILITY_BY_STATE[await getManager().state()] ?? 'unknown';
}

/** Requests permission and reports availability until the returned function is called. */
function observeAvailability(listener) {
  let isObserving = true;
  const permissionRequest = requestBluetoothPermission();

  async function reportAvailability() {
    await permissionRequest;
    const availability = await readAvailability();
    if (isObserving) listener(availability);
  }

  const subscriptions = [
    getManager().onStateChange(reportAvailability, true),
    // Android sends no event when the rider grants the permission in Settings.
    AppState.addEventListener('change', reportAvailability),
  ];
  return () => {
    isObserving = false;
    subscriptions.forEach(subscription => subscription.remove());
  };
}

function openSettings(availability) {
  return Platform.OS === 'android' && availability === 'off'
    ? Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS')
    : Linking.openSettings();
}

function startScan({ serviceUuids, onDevice, onError }) {
  function handleScanResult(error, device) {
    if (error) {
      onError(error);
      return;
    }
    const name = device.localName ?? device.name;
    onDevice({ id: device.id, name, serviceUuids: device.serviceUUIDs ?? [] });
  }

  // A sensor that iOS has already connected, such as a strap paired in Settings, does not advertise.
  async function reportConnectedDevices(serviceUuid) {
    const devices = await getManager().connectedDevices([serviceUuid]);
    devices.forEach(({ id, name }) => onDevice({ id, name, serviceUuids: [serviceUuid] }));
  }

  Promise.all(serviceUuids.map(reportConnectedDevices)).catch(onError);
  const options = { scanMode: ScanMode.LowLatency };
  getManager().startDeviceScan(serviceUuids, options, handleScanResult).catch(onError);
  return () => {
    getManager().stopDeviceScan().catch(onError);
  };
}

function connectToDevice(deviceId) {
  // Without a timeout, iOS keeps the request pending until the sensor is in range.
  if (Platform.OS === 'ios') return getManager().connectToDevice(deviceId, {});

  // On Android the library runs one attempt at a time, and an absent sensor blocks the others for
  // about 30 s. Its timeout includes that wait, so the attempts are queued here.
  return enqueueAndroidAttempt(() =>
    getManager().connectToDevice(deviceId, { timeout: ANDROID_CONNECT_TIMEOUT_MS }),
  );
}

async function connect(deviceId) {
  const device = await connectToDevice(deviceId);
  const disconnected = new Promise(resolve => {
    const subscription = device.onDisconnected(() => {
      subscription.remove();
      resolve();
    });
  });
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  const characteristicLists = await Promise.all(services.map(service => service.characteristics()));
  const characteristics = new Map(characteristicLists.flat().map(item => [item.uuid, item]));

  return {
    disconnected,
    serviceUuids: services.map(service => service.uuid),
    hasCharacteristic: uuid => characteristics.has(uuid),
    read: async uuid => decodeBase64((await characteristics.get(uuid).read()).value),
    write: (uuid, bytes) => characteristics.get(uuid).writeWithResponse(encodeBase64(bytes)),
    monitor(uuid, listener) {
      // A monitor ends with an error on disconnection, which `disconnected` already reports.
      characteristics.get(uuid).monitor((error, characteristic) => {
        if (!error) listener(decodeBase64(characteristic.value));
      });
    },
  };
}

/** Ends a connection or a pending connection request. */
async function disconnect(deviceId) {
  try {
    await getManager().cancelDeviceConnection(deviceId);
  } catch {
    // The library rejects when the device is already disconnected or Bluetooth is off.
  }
}

export const bluetooth = { observeAvailability, openSettings, startScan, connect, disconnect };
