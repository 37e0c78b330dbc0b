import { computeTimeTicks, selectMarkedEffort } from './effortLayout';

const BEST_EFFORTS = [{ durationS: 60 }, { durationS: 1200 }, { durationS: 3600 }];

test.each([
  [77 * 60, ['0', '20', '40', '60', '77 min']],
  [5.5 * 3600, ['0', '1', '2', '3', '4', '5 h 30']],
  [40, ['0', '40 s']],
])('labels the time axis of a %d s ride', (recordedS, expectedLabels) => {
  expect(computeTimeTicks(recordedS).map(tick => tick.label)).toEqual(expectedLabels);
});

test('marks the longest new best', () => {
  const ride = { ftpPrompt: null, personalBests: BEST_EFFORTS };

  expect(selectMarkedEffort(ride, BEST_EFFORTS).durationS).toBe(3600);
});

test('marks the 20 minutes behind an FTP prompt', () => {
  const ride = { ftpPrompt: {}, personalBests: BEST_EFFORTS };

  expect(selectMarkedEffort(ride, BEST_EFFORTS).durationS).toBe(1200);
});
