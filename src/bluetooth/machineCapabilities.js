import { createByteReader, hasBit } from './byteReader';

const MEASUREMENT_FLAGS_BYTE_COUNT = 4;
const TARGET_BITS = { power: 3, simulation: 13 };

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
