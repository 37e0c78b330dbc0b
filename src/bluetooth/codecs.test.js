import { parseHex } from '../../testing/rideSession';
import { MalformedPacketError } from './byteReader';
import { decodeControlResponse, encodeFlatRoad, encodeTargetPower } from './controlPoint';
import { decodeCyclingPowerMeasurement } from './cyclingPowerMeasurement';
import { decodeHeartRateMeasurement } from './heartRateMeasurement';
import { decodeIndoorBikeData } from './indoorBikeData';
import { decodeMachineFeature, decodeSupportedPowerRange } from './machineCapabilities';
import { decodeMachineStatus } from './machineStatus';
import { decodeSpeedCadenceMeasurement } from './speedCadenceMeasurement';

const CRANK = { revolutionCount: 100, eventTicks: 2048 };

function describeDecoder(decodePacket, { validPackets, malformedHex }) {
  describe(decodePacket.name, () => {
    test.each(validPackets)('decodes %s', (_, hex, expected) => {
      expect(decodePacket(parseHex(hex))).toEqual(expected);
    });

    test.each(['', malformedHex])('rejects the malformed packet "%s"', hex => {
      expect(() => decodePacket(parseHex(hex))).toThrow(MalformedPacketError);
    });
  });
}

describeDecoder(decodeHeartRateMeasurement, {
  validPackets: [
    ['an 8-bit rate', '06 90', { heartRate: 144 }],
    ['a rate without contact detection', '00 90', { heartRate: 144 }],
    ['a 16-bit rate before energy and RR intervals', '1F 9600 F401 9001 A001', { heartRate: 150 }],
    ['both bytes of a 16-bit rate', '01 2C01', { heartRate: 300 }],
    ['no rate without skin contact', '04 00', {}],
    ['no rate from a strap that repeats its last one off the skin', '04 90', {}],
  ],
  malformedHex: '01 96',
});

describeDecoder(decodeCyclingPowerMeasurement, {
  validPackets: [
    ['signed power', '0000 FBFF', { power: -5 }],
    [
      'crank data after balance, torque and wheel data',
      '3500 FA00 68 4001 70110100 0010 6400 0008',
      { power: 250, crank: CRANK },
    ],
    ['crank data after torque alone', '2C00 FA00 4001 6400 0008', { power: 250, crank: CRANK }],
  ],
  malformedHex: '2000 C800 6400',
});

describeDecoder(decodeSpeedCadenceMeasurement, {
  validPackets: [
    ['crank data after wheel data', '03 70110100 0010 6400 0008', { crank: CRANK }],
    ['nothing from a speed sensor', '01 70110100 0010', {}],
  ],
  malformedHex: '02 0A00',
});

describeDecoder(decodeIndoorBikeData, {
  validPackets: [
    ['cadence and power after speed', '4400 B80B B500 FA00', { cadence: 90.5, power: 250 }],
    ['a packet without speed', '4502 9C00 C800 90', { cadence: 78, power: 200, heartRate: 144 }],
    ['nothing from a speed-only packet', '0000 C409', {}],
    [
      'instantaneous values among all fields',
      'FE1F B80B F00A B400 AA00 701101 1400 FA00 DC00 F401 2003 0D 96 5F 100E 5802',
      { cadence: 90, power: 250, heartRate: 150 },
    ],
    ['power after a one-byte resistance', '6100 14 FA00', { power: 250 }],
    ['no power from average power alone', '8100 DC00', {}],
  ],
  malformedHex: '4400 B80B B500 FA',
});

describeDecoder(decodeMachineFeature, {
  validPackets: [
    [
      'an ERG trainer',
      '02440000 0C200000',
      { supportsTargetPower: true, supportsSimulation: true },
    ],
    [
      'a resistance-only trainer',
      '02400000 04000000',
      { supportsTargetPower: false, supportsSimulation: false },
    ],
  ],
  malformedHex: '02440000',
});

describeDecoder(decodeSupportedPowerRange, {
  validPackets: [['a range', '1900 D007 0500', { minW: 25, maxW: 2000, incrementW: 5 }]],
  malformedHex: '1900 D007',
});

describeDecoder(decodeControlResponse, {
  validPackets: [
    ['granted control', '80 00 01', { opcode: 0, result: 1 }],
    ['a refused target', '80 05 05', { opcode: 5, result: 5 }],
  ],
  malformedHex: '05 FA00',
});

describeDecoder(decodeMachineStatus, {
  validPackets: [
    ['a new target', '08 FA00', { type: 'targetPowerChanged', targetW: 250 }],
    ['lost control', 'FF', { type: 'controlLost' }],
  ],
  malformedHex: '08 FA',
});

// The decoders skip the fields that the player does not use, so length is what verifies their widths.
test.each([
  ['speed', decodeIndoorBikeData, '0000 C409'],
  ['distance', decodeIndoorBikeData, '1100 701101'],
  ['energy', decodeIndoorBikeData, '0101 F401 2003 0D'],
  ['metabolic equivalent and times', decodeIndoorBikeData, '011C 5F 100E 5802'],
  ['wheel data', decodeSpeedCadenceMeasurement, '01 70110100 0010'],
  ['balance and torque', decodeCyclingPowerMeasurement, '0500 FA00 68 4001'],
])('skips exactly the bytes of %s', (_, decodePacket, hex) => {
  const bytes = parseHex(hex);

  expect(() => decodePacket(bytes)).not.toThrow();
  expect(() => decodePacket(bytes.slice(0, -1))).toThrow(MalformedPacketError);
});

test('encodes a target power', () => {
  expect(encodeTargetPower(250)).toEqual(parseHex('05 FA00'));
});

test('encodes a flat road', () => {
  expect(encodeFlatRoad()).toEqual(parseHex('11 0000 0000 28 33'));
});
