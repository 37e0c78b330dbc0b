import { omit, some } from 'lodash-es';

import { createObservableState } from '../observableState';
import { getSensorKind, SENSOR_SERVICE_UUIDS } from './sensorKinds';
import { SensorLink } from './sensorLink';

export const selectHasErgTrainer = state => some(state.connections, 'supportsErg');
export const selectIsUnavailable = state => !['unknown', 'on'].includes(state.availability);

/** Scans for sensors and keeps the paired ones connected whenever Bluetooth is available. */
export class SensorManager {
  store = createObservableState({
    /** 'unknown', 'on', 'off', 'denied' or 'unsupported'. */
    availability: 'unknown',
    /** By sensor id: `{status, kind, batteryPct, supportsErg, hasErgFault}`. */
    connections: {},
    discoveredSensors: [],
    hasScanFailed: false,
  });

  #bluetooth;
  #clock;
  #links = new Map();
  #readingListeners = new Set();
  #pairedSensors = [];
  #targetPowerW = null;
  #stopObserving = null;
  #cancelScan = null;

  constructor({ bluetooth, clock }) {
    this.#bluetooth = bluetooth;
    this.#clock = clock;
  }

  /** Asks for permission, then follows the adapter's state. */
  open() {
    this.#stopObserving = this.#bluetooth.observeAvailability(availability => {
      this.store.updateState({ availability });
      this.#syncLinks();
    });
  }

  close() {
    this.#stopObserving();
    this.store.updateState({ availability: 'unknown' });
    this.#syncLinks();
  }

  /** Lists nearby sensors in `discoveredSensors` until stopScan is called. */
  startScan() {
    this.stopScan();
    this.store.updateState({ hasScanFailed: false });
    this.#cancelScan = this.#bluetooth.startScan({
      serviceUuids: SENSOR_SERVICE_UUIDS,
      onDevice: device => this.#addDiscoveredSensor(device),
      onError: () => this.store.updateState({ hasScanFailed: true }),
    });
  }

  stopScan() {
    this.#cancelScan?.();
    this.#cancelScan = null;
  }

  /** @param {{id: string, name: ?string, kind: string}[]} sensors */
  setPairedSensors(sensors) {
    this.#pairedSensors = sensors;
    this.#syncLinks();
  }

  /** Sets the ERG target of every trainer that supports one, now or once it connects. */
  setTargetPower(watts) {
    this.#targetPowerW = watts;
    this.#links.forEach(link => link.setTargetPower(watts));
  }

  /** Calls `listener({sensorId, kind, metric, value})`. Returns a function that unsubscribes. */
  subscribeToReadings(listener) {
    this.#readingListeners.add(listener);
    return () => this.#readingListeners.delete(listener);
  }

  #addDiscoveredSensor(device) {
    const kind = getSensorKind(device);
    if (!kind) return;
    const sensors = [...this.store.getState().discoveredSensors];
    const sensor = { id: device.id, name: device.name, kind };
    const index = sensors.findIndex(({ id }) => id === device.id);
    // The name can arrive in a later advertisement.
    if (index === -1) sensors.push(sensor);
    else if (device.name) sensors[index] = sensor;
    this.store.updateState({ discoveredSensors: sensors });
  }

  #syncLinks() {
    const sensors = this.store.getState().availability === 'on' ? this.#pairedSensors : [];
    for (const sensorId of this.#links.keys()) {
      if (!sensors.some(({ id }) => id === sensorId)) this.#closeLink(sensorId);
    }
    sensors.filter(({ id }) => !this.#links.has(id)).forEach(sensor => this.#openLink(sensor));
  }

  #openLink(sensor) {
    const link = new SensorLink({
      sensor,
      bluetooth: this.#bluetooth,
      clock: this.#clock,
      onReading: reading => this.#readingListeners.forEach(listener => listener(reading)),
      onChange: changes => {
        if (this.#links.get(sensor.id) === link) this.#updateConnection(sensor.id, changes);
      },
    });
    link.setTargetPower(this.#targetPowerW);
    this.#links.set(sensor.id, link);
    this.#updateConnection(sensor.id, {
      status: 'connecting',
      kind: sensor.kind,
      batteryPct: null,
    });
  }

  #closeLink(sensorId) {
    this.#links.get(sensorId).close();
    this.#links.delete(sensorId);
    this.store.updateState({ connections: omit(this.store.getState().connections, [sensorId]) });
  }

  #updateConnection(sensorId, changes) {
    const { connections } = this.store.getState();
    this.store.updateState({
      connections: { ...connections, [sensorId]: { ...connections[sensorId], ...changes } },
    });
  }
}
