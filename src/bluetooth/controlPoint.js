import { createByteReader, MalformedPacketError } from './byteReader';

export const OPCODES = {
  requestControl: 0x00,
  reset: 0x01,
  setTargetPower: 0x05,
  start: 0x07,
  setSimulation: 0x11,
  response: 0x80,
};

export const RESULTS = { success: 1, notPermitted: 5 };

const ROLLING_RESISTANCE_TEN_THOUSANDTHS = 40;
const WIND_RESISTANCE_HUNDREDTHS_KG_PER_M = 51;

const encodeInt16 = value => [value & 0xff, (value >> 8) & 0xff];

export const encodeTargetPower = watts =>
  Uint8Array.of(OPCODES.setTargetPower, ...encodeInt16(watts));

/** Encodes a simulated road with no wind and no gradient, on which the gears set the effort. */
export function encodeFlatRoad() {
  const windSpeed = encodeInt16(0);
  const gradient = encodeInt16(0);
  return Uint8Array.of(
    OPCODES.setSimulation,
    ...windSpeed,
    ...gradient,
    ROLLING_RESISTANCE_TEN_THOUSANDTHS,
    WIND_RESISTANCE_HUNDREDTHS_KG_PER_M,
  );
}

/** Decodes an indication of characteristic 2AD9. */
export function decodeControlResponse(bytes) {
  const reader = createByteReader(bytes);
  if (reader.readUint8() !== OPCODES.response) {
    throw new MalformedPacketError(`Expected the response opcode, got ${bytes[0]}`);
  }
  return { opcode: reader.readUint8(), result: reader.readUint8() };
}
