// Runs the JavaScript of react-native-ble-plx on a stand-in for its native module.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { checkMultiple } from 'react-native-permissions';

import { CHARACTERISTICS, SERVICES } from '../bluetooth/uuids';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const DEVICE = { id: 'device-1', name: 'Trainer' };
const { controlPoint } = CHARACTERISTICS;

const nativeModule = {
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createClient: jest.fn(),
  state: async () => 'PoweredOff',
  isDeviceConnected: async () => false,
  connectToDevice: (deviceId, { timeout = 30_000 }) =>
    new Promise((resolve, reject) => {
      if (deviceId === DEVICE.id) resolve(DEVICE);
      else setTimeout(() => reject(new Error('Connection timed out')), timeout);
    }),
  discoverAllServicesAndCharacteristicsForDevice: async () => DEVICE,
  servicesForDevice: async () => [{ id: 1, uuid: SERVICES.fitnessMachine }],
  characteristicsForService: async () => [{ id: 2, uuid: controlPoint }],
  writeCharacteristic: jest.fn(async () => ({})),
  monitorCharacteristic: jest.fn(() => new Promise(() => {})),
};
NativeModules.BlePlx = nativeModule;

// Not an import: the library reads NativeModules as it loads.
const { bluetooth } = require('./bluetooth');

afterEach(() => {
  Platform.OS = 'ios';
});

test.each([
  ['granted', 'off'],
  ['blocked', 'denied'],
])('with the permission %s and the adapter off, availability is %s', async (status, expected) => {
  checkMultiple.mockResolvedValue({ bluetooth: status });
  const listener = jest.fn();

  bluetooth.observeAvailability(listener);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenLastCalledWith(expected);
});

test('writes bytes as Base64, with a response', async () => {
  const connection = await bluetooth.connect(DEVICE.id);

  await connection.write(controlPoint, Uint8Array.of(0x05, 0xfa, 0x00));

  expect(nativeModule.writeCharacteristic).toHaveBeenCalledWith(
    2,
    'BfoA',
    true,
    expect.any(String),
  );
});

test('delivers a notification as bytes', async () => {
  const listener = jest.fn();
  (await bluetooth.connect(DEVICE.id)).monitor(controlPoint, listener);
  const [, transactionId] = nativeModule.monitorCharacteristic.mock.lastCall;

  DeviceEventEmitter.emit('ReadEvent', [null, { value: 'gAAB' }, transactionId]);

  expect(listener).toHaveBeenCalledWith(Uint8Array.of(0x80, 0x00, 0x01));
});

test('reports a disconnection', async () => {
  const { disconnected } = await bluetooth.connect(DEVICE.id);

  DeviceEventEmitter.emit('DisconnectionEvent', [null, DEVICE]);

  await expect(disconnected).resolves.toBeUndefined();
});

test.each([
  ['android', 6000],
  ['ios', 0],
])('on %s an absent sensor delays the next connection by %i ms', async (os, expectedDelayMs) => {
  Platform.OS = os;
  const startMs = Date.now();
  const attempts = Promise.allSettled([
    bluetooth.connect('absent-device'),
    bluetooth.connect(DEVICE.id).then(() => Date.now() - startMs),
  ]);

  await jest.advanceTimersByTimeAsync(30_000);

  expect((await attempts)[1].value).toBe(expectedDelayMs);
});
