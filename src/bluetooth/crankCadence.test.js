import { parseHex } from '../../testing/rideSession';
import { createCadenceCalculator } from './crankCadence';
import { decodeCyclingPowerMeasurement } from './cyclingPowerMeasurement';
import { decodeSpeedCadenceMeasurement } from './speedCadenceMeasurement';

const BASELINE = '2000 C800 6400 0004';
const AT_90_RPM = '2000 C800 6700 000C';

/** Returns the cadence after each of `packets`, received one second apart. */
function computeCadences(packets, decodePacket = decodeCyclingPowerMeasurement) {
  const computeCadence = createCadenceCalculator();
  return packets.map((hex, index) =>
    computeCadence(decodePacket(parseHex(hex)).crank, index * 1000),
  );
}

test('keeps the cadence when an event is repeated', () => {
  expect(computeCadences([BASELINE, AT_90_RPM, AT_90_RPM])).toEqual([undefined, 90, 90]);
});

test('handles a revolution count that rolls over', () => {
  expect(computeCadences(['2000 C800 FFFF 0004', '2000 C800 0200 000C']).at(-1)).toBe(90);
});

test('handles an event time that rolls over', () => {
  const packets = ['02 0A00 00FE', '02 0C00 0004'];

  expect(computeCadences(packets, decodeSpeedCadenceMeasurement).at(-1)).toBe(80);
});

test('reports 0 rpm after three seconds without a revolution', () => {
  expect(computeCadences([BASELINE, ...Array(4).fill(AT_90_RPM)]).slice(-2)).toEqual([90, 0]);
});
