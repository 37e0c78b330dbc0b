import { meanBy } from 'lodash-es';

import { buildPlayerStep } from '../../testing/builders/player';
import { advanceSeconds, startSession } from '../../testing/rideSession';

const TWO_STEPS = [
  buildPlayerStep({ durationS: 60, powerW: 200 }),
  buildPlayerStep({ durationS: 60, powerW: 300 }),
];

describe('timing', () => {
  test('catches up with the clock after timers were suspended', async () => {
    const { getState } = await startSession({ steps: TWO_STEPS, deviceIds: [] });

    jest.setSystemTime(Date.now() + 70_000);
    await advanceSeconds(1);

    expect(getState()).toMatchObject({ riddenS: 71, stepIndex: 1, stepRemainingS: 49 });
  });

  test('records from packets alone while timers are suspended', async () => {
    const { recording, rideClock } = await startSession({ rider: { power: 210 } });

    await rideClock.fastForward(30);

    expect(recording.samples.map(sample => sample.power)).toEqual(Array(30).fill(210));
  });

  test('keeps its time when the system clock is set back', async () => {
    const { getState } = await startSession();
    await advanceSeconds(10);

    jest.setSystemTime(Date.now() - 3_600_000);
    await advanceSeconds(5.5);

    expect(getState().riddenS).toBe(15);
  });

  test('records nothing during a pause', async () => {
    const { recording, session } = await startSession();
    await advanceSeconds(10);

    session.pause();
    await advanceSeconds(60);
    session.resume();
    await advanceSeconds(5);

    expect(recording.samples).toHaveLength(15);
  });

  test('does not count a skipped step as ridden', async () => {
    const { getState, session } = await startSession({ steps: TWO_STEPS });
    await advanceSeconds(10);

    session.skipStep();

    expect(getState()).toMatchObject({ stepIndex: 1, riddenS: 10, remainingS: 60 });
  });

  test('finishes with one sample for each second of the workout', async () => {
    const { getState, recording } = await startSession({ steps: TWO_STEPS });

    await advanceSeconds(150);

    expect(getState().status).toBe('finished');
    expect(recording.samples).toHaveLength(120);
  });
});

describe('auto-pause', () => {
  const PEDALLING = { power: 200, cadence: 90 };
  const STOPPED = { power: 0, cadence: 0 };

  async function holdValues({ bluetooth }, values, durationS = 10) {
    bluetooth.overrideRider(values);
    await advanceSeconds(durationS);
  }

  async function startPedalling(options) {
    const ride = await startSession(options);
    await holdValues(ride, PEDALLING);
    return ride;
  }

  async function stopPedalling(options) {
    const ride = await startPedalling(options);
    await holdValues(ride, STOPPED);
    return ride;
  }

  test.each(['trainer', 'powerMeter', 'cadenceSensor'])(
    'pauses when the %s shows that pedalling has stopped',
    async deviceId => {
      const { getState } = await stopPedalling({ deviceIds: [deviceId] });

      expect(getState().status).toBe('paused');
    },
  );

  test('resumes at the target when pedalling starts again', async () => {
    const ride = await stopPedalling();

    await holdValues(ride, PEDALLING);

    expect(ride.getState().status).toBe('running');
    expect(ride.trainer.targetPowerW).toBe(200);
  });

  test('keeps the resistance low while the rider spins up', async () => {
    const ride = await stopPedalling();

    await holdValues(ride, { power: 50, cadence: 45 });

    expect(ride.trainer.targetPowerW).toBe(50);
  });

  test.each([
    ['a stop of two seconds', STOPPED, 2],
    ['0 rpm with power', { power: 200, cadence: 0 }, 10],
    ['0 W with cadence', { power: 0, cadence: 90 }, 10],
  ])('ignores %s', async (_, values, durationS) => {
    const ride = await startPedalling();

    await holdValues(ride, values, durationS);
    await holdValues(ride, PEDALLING);

    expect(ride.cues).not.toContainEqual({ type: 'autoPaused' });
  });

  describe('a rider who coasts in a recovery step', () => {
    const steps = [
      buildPlayerStep({ durationS: 10 }),
      buildPlayerStep({ durationS: 20, powerW: 100, role: 'recovery' }),
      buildPlayerStep(),
    ];

    test('has the rest recorded', async () => {
      const { recording } = await stopPedalling({ steps });

      expect(recording.samples).toHaveLength(20);
    });

    test('is paused three seconds into the next effort', async () => {
      const { getState } = await stopPedalling({ steps });

      await advanceSeconds(20);

      expect(getState()).toMatchObject({ isAutoPaused: true, positionS: 33 });
    });

    test('is not paused after pedalling for its last two seconds', async () => {
      const ride = await stopPedalling({ steps });
      await advanceSeconds(8);

      await holdValues(ride, PEDALLING);

      expect(ride.cues).not.toContainEqual({ type: 'autoPaused' });
    });
  });

  test('announces a watch that goes silent during the pause', async () => {
    const ride = await stopPedalling();

    ride.bluetooth.setDeviceMode('watch', 'silent');
    await advanceSeconds(20);

    expect(ride.cues).toContainEqual(expect.objectContaining({ type: 'heartRateLost' }));
  });

  test('ignores a dropout', async () => {
    const { bluetooth, getState } = await startPedalling();

    bluetooth.setDeviceMode('trainer', 'dropped');
    await advanceSeconds(20);

    expect(getState().status).toBe('running');
  });

  test.each([
    ['pause', 'paused'],
    ['finish', 'finished'],
  ])('does not undo the rider’s %s', async (action, expectedStatus) => {
    const ride = await stopPedalling();
    ride.session[action]();

    await holdValues(ride, PEDALLING);

    expect(ride.getState().status).toBe(expectedStatus);
  });

  test('lets the rider resume without pedalling', async () => {
    const { getState, session } = await stopPedalling();

    session.resume();
    await advanceSeconds(20);

    expect(getState().status).toBe('running');
  });
});

describe('ERG', () => {
  test('follows the steps', async () => {
    const { trainer } = await startSession({ steps: TWO_STEPS });

    await advanceSeconds(60);

    expect(trainer.targetPowerW).toBe(300);
  });

  test('follows the intensity', async () => {
    const { session, trainer } = await startSession({ steps: TWO_STEPS });

    session.adjustIntensity(10);
    await advanceSeconds(0);

    expect(trainer.targetPowerW).toBe(220);
  });

  test.each(['powerMeter', 'trainer'])('holds the power of the %s on target', async sourceId => {
    const { recording } = await startSession({
      steps: [buildPlayerStep({ durationS: 300, powerW: 200 })],
      deviceIds: ['trainer', 'powerMeter'],
      settings: { powerSourceId: sourceId },
    });

    await advanceSeconds(180);

    expect(meanBy(recording.samples.slice(-60), 'power')).toBeCloseTo(200, 0);
  });

  test.each(['pause', 'finish'])('eases on %s', async action => {
    const { session, trainer } = await startSession();
    await advanceSeconds(5);

    session[action]();
    await advanceSeconds(0);

    expect(trainer.targetPowerW).toBe(50);
  });

  test.each(['hr', 'rpe'])('holds the power target in %s mode', async targetKind => {
    const { trainer } = await startSession({ steps: [buildPlayerStep({ targetKind })] });

    await advanceSeconds(5);

    expect(trainer.targetPowerW).toBe(200);
  });

  test('sets no target for a rider without an FTP', async () => {
    const step = buildPlayerStep({ targetKind: 'hr' });
    step.targets.power = null;
    const { trainer } = await startSession({ steps: [step] });

    await advanceSeconds(5);

    expect(trainer.targetPowerW).toBeNull();
  });

  test.each([
    ['eases when cadence collapses', [90, 30], 50],
    ['stays eased until cadence has recovered', [90, 30, 50], 50],
    ['restores the target once cadence has recovered', [90, 30, 70], 200],
    ['ignores a trainer that always reports 0 rpm', [0, 0], 200],
  ])('%s', async (_, cadences, expectedW) => {
    const { bluetooth, trainer } = await startSession({ rider: { power: 200 } });

    for (const cadence of cadences) {
      bluetooth.overrideRider({ cadence });
      await advanceSeconds(5);
    }

    expect(trainer.targetPowerW).toBe(expectedW);
  });
});

test('shows a sensor’s first value without waiting for the next second', async () => {
  const { getState } = await startSession({ rider: { power: 210 } });

  await advanceSeconds(0.5);

  expect(getState().power.value).toBe(210);
});

test('stores a step that is skipped during a pause', async () => {
  const { recordingStorage, session } = await startSession({ steps: TWO_STEPS });
  await advanceSeconds(10);
  session.pause();
  await advanceSeconds(1);

  session.skipStep();
  await advanceSeconds(0);

  expect(await recordingStorage.listRecordings()).toMatchObject([{ progress: { skippedS: 50 } }]);
});

test('closing repeats a save that failed', async () => {
  const { recordingStorage, session, storage } = await startSession();
  const setItem = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await advanceSeconds(10);
  setItem.mockRestore();

  await session.close();

  const [recording] = await recordingStorage.listRecordings();
  expect(recording.samples).toHaveLength(10);
});

test('previews the next step and counts down to it', async () => {
  const { cues } = await startSession({ steps: TWO_STEPS });

  await advanceSeconds(60);

  expect(cues).toMatchObject([
    { type: 'step', step: TWO_STEPS[0] },
    { type: 'preview', step: TWO_STEPS[1] },
    { type: 'countdown', remainingS: 3 },
    { type: 'countdown', remainingS: 2 },
    { type: 'countdown', remainingS: 1 },
    { type: 'step', step: TWO_STEPS[1] },
  ]);
});
