import { readErgCapabilities } from './machineCapabilities';
import { getSensorKind } from './sensorKinds';
import { monitorReadings } from './sensorReadings';
import { EASY_POWER_W, TrainerControl } from './trainerControl';
import { CHARACTERISTICS } from './uuids';

const RECONNECT_DELAY_MS = 2000;
const BATTERY_POLL_INTERVAL_MS = 5 * 60 * 1000;

/** Connects to one paired sensor, and reconnects until it is closed. */
export class SensorLink {
  #options;
  #trainerControl = null;
  #targetPowerW = null;
  #isClosed = false;
  #reconnectTimer;
  #batteryTimer;

  /** @param {{sensor, bluetooth, clock, onChange, onReading}} options */
  constructor(options) {
    this.#options = options;
    this.#connect();
  }

  setTargetPower(watts) {
    this.#targetPowerW = watts;
    this.#trainerControl?.setTargetPower(watts);
  }

  /** Eases a trainer that holds a target, then disconnects. */
  async close() {
    if (this.#targetPowerW !== null) this.setTargetPower(EASY_POWER_W);
    this.#isClosed = true;
    clearTimeout(this.#reconnectTimer);
    await this.#stopMonitoring();
    await this.#options.bluetooth.disconnect(this.#options.sensor.id);
  }

  async #connect() {
    const { sensor, bluetooth, onChange } = this.#options;
    try {
      const connection = await bluetooth.connect(sensor.id);
      const capabilities = await readErgCapabilities(connection);
      if (this.#isClosed) {
        // close() cannot cancel a request that is still queued.
        await bluetooth.disconnect(sensor.id);
        return;
      }
      this.#startMonitoring(connection, capabilities);
      await connection.disconnected;
      this.#stopMonitoring();
      if (this.#isClosed) return;
      onChange({ status: 'reconnecting' });
      // No delay: iOS suspends timers once packets stop, but wakes the app for a pending connection.
      this.#connect();
    } catch {
      // A sensor that is asleep or out of range is expected, and its status already shows it.
      if (this.#isClosed) return;
      bluetooth.disconnect(sensor.id);
      this.#reconnectTimer = setTimeout(() => this.#connect(), RECONNECT_DELAY_MS);
    }
  }

  #startMonitoring(connection, capabilities) {
    const { sensor, clock, onChange, onReading } = this.#options;
    // An advertisement may list only some services, so the kind can change on connecting.
    const kind = getSensorKind({ ...sensor, serviceUuids: connection.serviceUuids }) ?? sensor.kind;
    onChange({ status: 'connected', kind, supportsErg: capabilities !== null, hasErgFault: false });
    monitorReadings({
      connection,
      clock,
      onReading: (metric, value) => onReading({ sensorId: sensor.id, kind, metric, value }),
    });
    if (capabilities) {
      const onFaultChange = hasErgFault => onChange({ hasErgFault });
      this.#trainerControl = new TrainerControl({ connection, capabilities, onFaultChange });
      this.#trainerControl.setTargetPower(this.#targetPowerW);
    }
    if (connection.hasCharacteristic(CHARACTERISTICS.batteryLevel)) {
      this.#readBattery(connection);
      this.#batteryTimer = setInterval(
        () => this.#readBattery(connection),
        BATTERY_POLL_INTERVAL_MS,
      );
    }
  }

  async #readBattery(connection) {
    // A failed read leaves the level unknown until the next poll.
    const [level] = await connection.read(CHARACTERISTICS.batteryLevel).catch(() => []);
    this.#options.onChange({ batteryPct: level <= 100 ? level : null });
  }

  async #stopMonitoring() {
    clearInterval(this.#batteryTimer);
    const trainerControl = this.#trainerControl;
    this.#trainerControl = null;
    await trainerControl?.close();
  }
}
