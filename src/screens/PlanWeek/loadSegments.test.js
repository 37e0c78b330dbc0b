import { computeLoadSegments } from './loadSegments';

const DAYS = [100, 50].map(plannedLoad => ({ workouts: [{ plannedLoad }], events: [] }));

test('the actual Load fills the sessions in order', () => {
  expect(computeLoadSegments({ days: DAYS, plannedLoad: 150, actualLoad: 125 })).toEqual([
    { load: 100, progress: 1 },
    { load: 50, progress: 0.5 },
  ]);
});

test('the Load of hidden workouts is one last segment', () => {
  const segments = computeLoadSegments({ days: DAYS, plannedLoad: 400, actualLoad: 0 });

  expect(segments.at(-1).load).toBe(250);
});
