import { sumBy } from 'lodash-es';

import { createByteReader, hasBit } from './byteReader';

const FLAGS_BYTE_COUNT = 2;
const CADENCE_RESOLUTION_RPM = 0.5;
// Speed is the one field that is present when its flag is clear.
const INVERTED_FLAGS = 0b1;

// In wire order. A field's index is its flag bit.
const FIELDS = [
  { name: 'speed', byteCount: 2 },
  { name: 'averageSpeed', byteCount: 2 },
  { name: 'cadence', byteCount: 2 },
  { name: 'averageCadence', byteCount: 2 },
  { name: 'distance', byteCount: 3 },
  { name: 'resistance', byteCount: 2 },
  { name: 'power', byteCount: 2 },
  { name: 'averagePower', byteCount: 2 },
  { name: 'energy', byteCount: 5 },
  { name: 'heartRate', byteCount: 1 },
  { name: 'metabolicEquivalent', byteCount: 1 },
  { name: 'elapsedTime', byteCount: 2 },
  { name: 'remainingTime', byteCount: 2 },
];

/** Decodes whichever of instantaneous cadence, power and heart rate a 2AD2 packet holds. */
export function decodeIndoorBikeData(bytes) {
  const reader = createByteReader(bytes);
  const flags = reader.readUint16() ^ INVERTED_FLAGS;
  const fields = FIELDS.filter((_, bitIndex) => hasBit(flags, bitIndex));
  // Revisions of the specification disagree on whether resistance takes one byte or two.
  const isOneByteShort = bytes.length === FLAGS_BYTE_COUNT + sumBy(fields, 'byteCount') - 1;

  const values = {};
  for (const { name, byteCount } of fields) {
    if (name === 'cadence') values.cadence = reader.readUint16() * CADENCE_RESOLUTION_RPM;
    else if (name === 'power') values.power = reader.readInt16();
    else if (name === 'heartRate') values.heartRate = reader.readUint8();
    else if (name === 'resistance' && isOneByteShort) reader.skipBytes(1);
    else reader.skipBytes(byteCount);
  }
  return values;
}
