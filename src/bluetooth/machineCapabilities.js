import { createByteReader, decodeOrNull, hasBit } from './byteReader';
import { CHARACTERISTICS } from './uuids';

const MEASUREMENT_FLAGS_BYTE_COUNT = 4;
const TARGET_BITS = { power: 3, simulation: 13 };
const DEFAULT_POWER_RANGE = { minW: 0, maxW: 2000, incrementW: 1 };

/** Decodes the targets that characteristic 2ACC advertises. */
export function decodeMachineFeature(bytes) {
  const reader = createByteReader(bytes);
  reader.skipBytes(MEASUREMENT_FLAGS_BYTE_COUNT);
  const targetFlags = reader.readUint32();
  return {
    supportsTargetPower: hasBit(targetFlags, TARGET_BITS.power),
    supportsSimulation: hasBit(targetFlags, TARGET_BITS.simulation),
  };
}

/** Decodes characteristic 2AD8. */
export function decodeSupportedPowerRange(bytes) {
  const reader = createByteReader(bytes);
  return { minW: reader.readInt16(), maxW: reader.readInt16(), incrementW: reader.readUint16() };
}

async function readPowerRange(connection) {
  const { supportedPowerRange } = CHARACTERISTICS;
  if (!connection.hasCharacteristic(supportedPowerRange)) return DEFAULT_POWER_RANGE;
  const range = decodeOrNull(decodeSupportedPowerRange, await connection.read(supportedPowerRange));
  return range && range.maxW > range.minW ? range : DEFAULT_POWER_RANGE;
}

/** Resolves to what TrainerControl needs, or to null unless the device advertises target power. */
export async function readErgCapabilities(connection) {
  const { machineFeature, controlPoint } = CHARACTERISTICS;
  if (![machineFeature, controlPoint].every(connection.hasCharacteristic)) return null;
  const feature = decodeOrNull(decodeMachineFeature, await connection.read(machineFeature));
  if (!feature?.supportsTargetPower) return null;
  const powerRange = await readPowerRange(connection);
  return { powerRange, supportsSimulation: feature.supportsSimulation };
}
