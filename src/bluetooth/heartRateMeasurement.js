import { createByteReader, hasBit } from './byteReader';

const FLAG_BITS = { isUint16: 0, hasContact: 1, detectsContact: 2 };

/** Decodes characteristic 2A37. `heartRate` is undefined while the sensor reads no pulse. */
export function decodeHeartRateMeasurement(bytes) {
  const reader = createByteReader(bytes);
  const flags = reader.readUint8();
  const heartRate = hasBit(flags, FLAG_BITS.isUint16) ? reader.readUint16() : reader.readUint8();
  const isOffSkin = hasBit(flags, FLAG_BITS.detectsContact) && !hasBit(flags, FLAG_BITS.hasContact);
  return isOffSkin ? {} : { heartRate };
}
