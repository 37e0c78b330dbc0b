import { createByteReader, hasBit } from './byteReader';
import { readCrankData, WHEEL_DATA_BYTE_COUNT } from './crankCadence';

const FLAG_BITS = { pedalBalance: 0, torque: 2, wheel: 4, crank: 5 };

/** Decodes characteristic 2A63 into watts and, where present, crank data. */
export function decodeCyclingPowerMeasurement(bytes) {
  const reader = createByteReader(bytes);
  const flags = reader.readUint16();
  const power = reader.readInt16();
  if (hasBit(flags, FLAG_BITS.pedalBalance)) reader.skipBytes(1);
  if (hasBit(flags, FLAG_BITS.torque)) reader.skipBytes(2);
  if (hasBit(flags, FLAG_BITS.wheel)) reader.skipBytes(WHEEL_DATA_BYTE_COUNT);
  return hasBit(flags, FLAG_BITS.crank) ? { power, crank: readCrankData(reader) } : { power };
}
