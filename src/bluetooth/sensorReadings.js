import { createPacketListener } from './byteReader';
import { createCadenceCalculator } from './crankCadence';
import { decodeCyclingPowerMeasurement } from './cyclingPowerMeasurement';
import { decodeHeartRateMeasurement } from './heartRateMeasurement';
import { decodeIndoorBikeData } from './indoorBikeData';
import { decodeSpeedCadenceMeasurement } from './speedCadenceMeasurement';
import { CHARACTERISTICS } from './uuids';

const DECODERS = {
  [CHARACTERISTICS.indoorBikeData]: decodeIndoorBikeData,
  [CHARACTERISTICS.cyclingPowerMeasurement]: decodeCyclingPowerMeasurement,
  [CHARACTERISTICS.speedCadenceMeasurement]: decodeSpeedCadenceMeasurement,
  [CHARACTERISTICS.heartRateMeasurement]: decodeHeartRateMeasurement,
};

// Trainers send 0 or 255 bpm without a strap, and power meters go slightly negative on a backpedal.
const PLAUSIBLE_RANGES = {
  power: { min: -100, max: 2500 },
  heartRate: { min: 25, max: 240 },
  cadence: { min: 0, max: 220 },
};

function isPlausible(metric, value) {
  const { min, max } = PLAUSIBLE_RANGES[metric];
  return value >= min && value <= max;
}

/** Calls `onReading(metric, value)` for each plausible value that the connection sends. */
export function monitorReadings({ connection, clock, onReading }) {
  // A trainer can send a metric on several characteristics, and one of them may be a constant 0.
  // The first to send a positive value is the only source from then on.
  const sourceUuids = {};

  function emitReading(uuid, metric, value) {
    if (!isPlausible(metric, value)) return;
    if (value > 0) sourceUuids[metric] ??= uuid;
    const sourceUuid = sourceUuids[metric] ?? uuid;
    if (uuid === sourceUuid) onReading(metric, Math.max(value, 0));
  }

  for (const [uuid, decodePacket] of Object.entries(DECODERS)) {
    if (!connection.hasCharacteristic(uuid)) continue;
    const computeCadence = createCadenceCalculator();
    const listener = createPacketListener(decodePacket, ({ crank, ...values }) => {
      if (crank) values.cadence = computeCadence(crank, clock.getTimeMs());
      for (const [metric, value] of Object.entries(values)) emitReading(uuid, metric, value);
    });
    connection.monitor(uuid, listener);
  }
}
