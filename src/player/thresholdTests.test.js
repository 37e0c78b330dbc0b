import { buildRampTest, buildThresholdHrTest } from '../../testing/builders/player';
import { startSession } from '../../testing/rideSession';
import { computeTestResult } from './thresholdTests';

const WARMUP = { durationS: 60 };

/** Rides `workout` as consecutive `{durationS, ...riderValues}` segments. */
async function rideSegments(workout, segments, options) {
  const ride = await startSession({ workout, ...options });
  for (const { durationS, ...riderValues } of segments) {
    ride.bluetooth.overrideRider(riderValues);
    await ride.rideClock.fastForward(durationS);
  }
  return ride;
}

describe('ramp test', () => {
  test('FTP is 75% of the best minute of the ramp', async () => {
    const { recording } = await rideSegments(buildRampTest(), [
      { ...WARMUP, power: 500 },
      { durationS: 150, power: 240 },
      { durationS: 62, power: 320 },
      { durationS: 20, power: 250 },
    ]);

    expect(computeTestResult(recording)).toBe(240);
  });

  test('has no result after less than three minutes of the ramp', async () => {
    const { recording } = await rideSegments(buildRampTest(), [WARMUP, { durationS: 170 }]);

    expect(computeTestResult(recording)).toBeNull();
  });

  test('has no result without power', async () => {
    const { recording } = await rideSegments(buildRampTest(), [WARMUP, { durationS: 280 }], {
      deviceIds: ['watch'],
    });

    expect(computeTestResult(recording)).toBeNull();
  });

  test('moves to the cool-down when the rider cannot hold the target', async () => {
    const { getState } = await rideSegments(buildRampTest(), [
      WARMUP,
      { durationS: 190 },
      { durationS: 15, power: 60 },
    ]);

    expect(getState().step.role).toBe('cooldown');
  });

  test('treats a full stop as exhaustion and not as a pause', async () => {
    const { getState } = await rideSegments(buildRampTest(), [
      WARMUP,
      { durationS: 190 },
      { durationS: 15, power: 0, cadence: 0 },
    ]);

    expect(getState()).toMatchObject({ status: 'running', step: { role: 'cooldown' } });
  });

  test('continues after a stop in the first three minutes', async () => {
    const { getState } = await rideSegments(buildRampTest(), [WARMUP, { durationS: 20, power: 0 }]);

    expect(getState().step.role).toBe('work');
  });

  test('keeps rising for a rider who completes the last planned step', async () => {
    const { trainer } = await rideSegments(buildRampTest([200, 220]), [WARMUP, { durationS: 200 }]);

    expect(trainer.targetPowerW).toBe(260);
  });
});

describe('threshold heart rate test', () => {
  test('the result is the mean of the last 20 minutes', async () => {
    const { recording } = await rideSegments(buildThresholdHrTest(), [
      WARMUP,
      { durationS: 600, heartRate: 150 },
      { durationS: 600, heartRate: 164 },
      { durationS: 600, heartRate: 170 },
      { durationS: 60, heartRate: 110 },
    ]);

    expect(computeTestResult(recording)).toBe(167);
  });

  test('has no result when the effort is abandoned', async () => {
    const { recording } = await rideSegments(buildThresholdHrTest(), [WARMUP, { durationS: 1200 }]);

    expect(computeTestResult(recording)).toBeNull();
  });

  test('releases ERG for the effort', async () => {
    const { trainer } = await rideSegments(buildThresholdHrTest(), [WARMUP, { durationS: 20 }]);

    expect(trainer.targetPowerW).toBeNull();
  });
});
