import { OPCODES, RESULTS } from '../../../src/bluetooth/controlPoint';
import { CHARACTERISTICS, SERVICES } from '../../../src/bluetooth/uuids';
import { FRAME_MS } from './rideClock';

// The sensors disagree slightly, as real ones do, which shows the source that is in use.
const TRAINER_HEART_RATE_OFFSET = -3;
const POWER_METER_OFFSET_W = 4;

// Both measure cadence and power. The second advertises only a resistance target.
export const MACHINE_FEATURES = {
  withErg: [0x02, 0x44, 0, 0, 0x0c, 0x20, 0, 0],
  withoutErg: [0x02, 0x44, 0, 0, 0x04, 0, 0, 0],
};

const encodeUint16 = value => [value & 0xff, (value >> 8) & 0xff];

/** Returns a function that advances a crank by one frame and encodes its latest revolution. */
function createCrankEncoder() {
  let elapsedS = 0;
  let revolutions = 0;
  let lastRevolutionS = 0;

  return function encodeCrankData(cadence) {
    const revolutionsPerS = cadence / 60;
    const previousCount = Math.floor(revolutions);
    elapsedS += FRAME_MS / 1000;
    revolutions += (revolutionsPerS * FRAME_MS) / 1000;
    if (Math.floor(revolutions) > previousCount)
      lastRevolutionS = elapsedS - (revolutions % 1) / revolutionsPerS;
    return [
      ...encodeUint16(Math.floor(revolutions)),
      ...encodeUint16(Math.round(lastRevolutionS * 1024)),
    ];
  };
}

function createTrainer() {
  return {
    name: 'KICKR CORE 5D21',
    serviceUuids: [SERVICES.fitnessMachine],
    values: {
      [CHARACTERISTICS.machineFeature]: MACHINE_FEATURES.withErg,
      [CHARACTERISTICS.supportedPowerRange]: [25, 2000, 1].flatMap(encodeUint16),
      [CHARACTERISTICS.controlPoint]: [],
      [CHARACTERISTICS.machineStatus]: [],
    },
    measurementUuid: CHARACTERISTICS.indoorBikeData,
    encodeMeasurement: ({ power, cadence, heartRate }) => [
      ...[0x0245, cadence * 2, power].flatMap(encodeUint16),
      heartRate + TRAINER_HEART_RATE_OFFSET,
    ],
    hasController: false,
    targetPowerW: null,

    /** Executes a control point command and returns the bytes of its response. */
    executeCommand([opcode, lowByte, highByte]) {
      this.hasController ||= opcode === OPCODES.requestControl;
      if (!this.hasController) return [OPCODES.response, opcode, RESULTS.notPermitted];
      if (opcode === OPCODES.setTargetPower) this.targetPowerW = lowByte | (highByte << 8);
      if (opcode === OPCODES.setSimulation) this.targetPowerW = null;
      if (opcode === OPCODES.reset) this.resetState();
      return [OPCODES.response, opcode, RESULTS.success];
    },

    resetState() {
      this.hasController = false;
      this.targetPowerW = null;
    },
  };
}

function createBatterySensor({ serviceUuid, batteryPct, ...sensor }) {
  return {
    ...sensor,
    serviceUuids: [serviceUuid, SERVICES.battery],
    values: { [CHARACTERISTICS.batteryLevel]: [batteryPct] },
  };
}

/** Returns the fake sensors by device id. */
export function createPeripherals() {
  const encodePowerMeterCrank = createCrankEncoder();
  const encodeCadenceSensorCrank = createCrankEncoder();

  return {
    trainer: createTrainer(),
    watch: createBatterySensor({
      name: 'Forerunner 965',
      serviceUuid: SERVICES.heartRate,
      batteryPct: 76,
      measurementUuid: CHARACTERISTICS.heartRateMeasurement,
      encodeMeasurement: ({ heartRate }) => [0x06, heartRate],
    }),
    powerMeter: createBatterySensor({
      name: 'Assioma 41877',
      serviceUuid: SERVICES.cyclingPower,
      batteryPct: 54,
      measurementUuid: CHARACTERISTICS.cyclingPowerMeasurement,
      encodeMeasurement: ({ power, cadence }) => [
        ...[0x0020, power + POWER_METER_OFFSET_W].flatMap(encodeUint16),
        ...encodePowerMeterCrank(cadence),
      ],
    }),
    cadenceSensor: createBatterySensor({
      name: 'Cadence 8C0E',
      serviceUuid: SERVICES.speedCadence,
      batteryPct: 12,
      measurementUuid: CHARACTERISTICS.speedCadenceMeasurement,
      encodeMeasurement: ({ cadence }) => [0x02, ...encodeCadenceSensorCrank(cadence)],
    }),
  };
}
