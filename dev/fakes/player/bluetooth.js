import { mapValues, once } from 'lodash-es';

import { CHARACTERISTICS } from '../../../src/bluetooth/uuids';
import { createObservableState } from '../../../src/observableState';
import { createFakeConnection } from './connection';
import { createPeripherals, MACHINE_FEATURES } from './peripherals';
import { createSimulatedRider } from './simulatedRider';

/**
 * Replaces the Bluetooth adapter at the byte level, so that the real codecs and trainer control
 * run against it. Device ids are 'trainer', 'watch', 'powerMeter' and 'cadenceSensor'.
 */
export function createFakeBluetooth(rideClock) {
  const peripherals = createPeripherals();
  const simulateFrame = createSimulatedRider();
  const connections = new Map();
  const store = createObservableState({
    availability: 'on',
    supportsErg: true,
    deviceModes: mapValues(peripherals, () => 'sending'),
    overrides: { power: null, heartRate: null, cadence: null },
  });

  const getDeviceMode = deviceId => store.getState().deviceModes[deviceId];
  const isReachable = deviceId =>
    store.getState().availability === 'on' && getDeviceMode(deviceId) !== 'dropped';

  function emitMeasurements() {
    const sample = simulateFrame(peripherals.trainer.targetPowerW, store.getState().overrides);
    connections.forEach((connection, deviceId) => {
      const { measurementUuid, encodeMeasurement } = peripherals[deviceId];
      if (getDeviceMode(deviceId) === 'sending')
        connection.notify(measurementUuid, encodeMeasurement(sample));
    });
  }

  const startSimulation = once(() => rideClock.subscribeToFrames(emitMeasurements));

  function observeStore(listener) {
    listener();
    return store.subscribe(listener);
  }

  async function disconnect(deviceId) {
    connections.get(deviceId)?.close();
    connections.delete(deviceId);
  }

  function setAvailability(availability) {
    if (availability !== 'on') [...connections.keys()].forEach(disconnect);
    store.updateState({ availability });
  }

  const adapter = {
    observeAvailability: listener => observeStore(() => listener(store.getState().availability)),
    // The rider is assumed to fix the setting and come back.
    openSettings: async () => setAvailability('on'),
    startScan: ({ onDevice }) =>
      observeStore(() => {
        for (const [id, { name, serviceUuids }] of Object.entries(peripherals)) {
          if (isReachable(id)) onDevice({ id, name, serviceUuids });
        }
      }),
    async connect(deviceId) {
      if (!isReachable(deviceId)) throw new Error(`Device ${deviceId} is out of range`);
      startSimulation();
      connections.set(deviceId, createFakeConnection(peripherals[deviceId]));
      return connections.get(deviceId);
    },
    disconnect,
  };

  const controls = {
    store,
    peripherals,
    /** @param {'on' | 'off' | 'denied' | 'unsupported'} availability */
    setAvailability,
    /** @param {'sending' | 'silent' | 'dropped'} mode */
    setDeviceMode(deviceId, mode) {
      store.updateState({ deviceModes: { ...store.getState().deviceModes, [deviceId]: mode } });
      if (mode === 'dropped') {
        peripherals[deviceId].resetState?.();
        disconnect(deviceId);
      }
    },
    /** Drops the trainer's connection, because the app reads its features only on connecting. */
    setErgSupport(supportsErg) {
      const { withErg, withoutErg } = MACHINE_FEATURES;
      const { trainer } = peripherals;
      trainer.values[CHARACTERISTICS.machineFeature] = supportsErg ? withErg : withoutErg;
      trainer.resetState();
      store.updateState({ supportsErg });
      disconnect('trainer');
    },
    /** Fixes any of `{power, heartRate, cadence}`. null returns a value to the simulation. */
    overrideRider: values =>
      store.updateState({ overrides: { ...store.getState().overrides, ...values } }),
    sendPacket: (deviceId, uuid, bytes) => connections.get(deviceId).notify(uuid, bytes),
    isConnected: deviceId => connections.has(deviceId),
  };

  return { ...adapter, ...controls };
}
