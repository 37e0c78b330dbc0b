import { createByteReader, hasBit } from './byteReader';
import { readCrankData, WHEEL_DATA_BYTE_COUNT } from './crankCadence';

const FLAG_BITS = { wheel: 0, crank: 1 };

/** Decodes the crank data of characteristic 2A5B. A speed-only sensor has none. */
export function decodeSpeedCadenceMeasurement(bytes) {
  const reader = createByteReader(bytes);
  const flags = reader.readUint8();
  if (hasBit(flags, FLAG_BITS.wheel)) reader.skipBytes(WHEEL_DATA_BYTE_COUNT);
  return hasBit(flags, FLAG_BITS.crank) ? { crank: readCrankData(reader) } : {};
}
