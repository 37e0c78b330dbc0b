import { buildPlayerStep } from '../../testing/builders/player';
import { advanceSeconds, startSession } from '../../testing/rideSession';
import { buildRideUpload, canResume, isWorkoutCompleted } from './recording';

const steps = [buildPlayerStep({ durationS: 300 }), buildPlayerStep({ durationS: 300 })];

test.each([3, 59, 60, 61, 185])('a kill after %i s loses at most one sample', async riddenS => {
  const { recording, recordingStorage } = await startSession({ steps });
  await advanceSeconds(riddenS);

  const [{ samples }] = await recordingStorage.listRecordings();

  expect(samples.length).toBeGreaterThanOrEqual(riddenS - 1);
  expect(samples).toEqual(recording.samples.slice(0, samples.length));
});

test('a stored recording resumes at its position and intensity', async () => {
  const { recordingStorage, session } = await startSession({ steps });
  session.skipStep();
  session.adjustIntensity(-4);
  await advanceSeconds(20);
  const [recording] = await recordingStorage.listRecordings();

  const { getState } = await startSession({ recording });

  expect(getState()).toMatchObject({ stepIndex: 1, stepRemainingS: 280, intensityPct: 96 });
});

test('reports a failed save', async () => {
  const { getState, storage } = await startSession({ steps });
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await advanceSeconds(2);

  expect(getState().hasSaveFailed).toBe(true);
});

test('stores the samples of failed saves once storage recovers', async () => {
  const { recordingStorage, storage } = await startSession({ steps });
  const setItem = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await advanceSeconds(130);

  setItem.mockRestore();
  await advanceSeconds(2);

  const [{ samples }] = await recordingStorage.listRecordings();
  expect(samples).toHaveLength(132);
});

test('deleting a recording leaves no keys', async () => {
  const { recording, recordingStorage, session, storage } = await startSession({ steps });
  await advanceSeconds(131);
  await session.close();

  await recordingStorage.deleteRecording(recording.id);

  expect(await storage.getAllKeys()).toEqual([]);
});

test('an upload has null for each second in which a sensor was stale', async () => {
  const { bluetooth, recording } = await startSession({ rider: { power: 200 } });
  await advanceSeconds(2);
  bluetooth.setDeviceMode('trainer', 'silent');
  await advanceSeconds(4);

  expect(buildRideUpload(recording).samples.power).toEqual([200, 200, 200, 200, null, null]);
});

test('an upload omits the metrics that no sensor supplied', async () => {
  const { recording } = await startSession({ deviceIds: ['watch'], rider: { heartRate: 150 } });
  await advanceSeconds(2);

  expect(buildRideUpload(recording).samples).toEqual({ heartRate: [150, 150] });
});

test('a recording from the previous day cannot be resumed', async () => {
  const { recording } = await startSession();

  expect(canResume(recording, Date.now() + 24 * 60 * 60 * 1000)).toBe(false);
});

test.each([
  [599, null, false],
  [600, null, true],
  [179, 'ramp', false],
  [180, 'ramp', true],
])('%i s of 40 minutes with testKind %s is completed: %s', (riddenS, testKind, expected) => {
  const recording = { workout: { durationS: 2400, testKind }, samples: Array(riddenS).fill({}) };

  expect(isWorkoutCompleted(recording)).toBe(expected);
});
