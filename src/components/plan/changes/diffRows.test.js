import { buildMoveItem, buildWorkoutSummary } from '../../../../testing/builders/plan';
import { buildDiffRows } from './diffRows';

function buildRemoval(overrides) {
  return {
    action: 'remove',
    before: buildWorkoutSummary(overrides),
    after: null,
    reason: 'Makes room.',
  };
}

test('a move shares a row with the removal on its target date', () => {
  const rows = buildDiffRows([buildRemoval({ name: 'Recovery' }), buildMoveItem()]);

  expect(rows).toMatchObject([
    {
      kind: 'moved',
      before: { name: 'Recovery' },
      after: { name: 'VO2 Max 5 × 4' },
      reason: 'Saves your key session of the week.',
    },
  ]);
});

test('a removal on another date has its own row, in date order', () => {
  const rows = buildDiffRows([buildRemoval({ date: '2027-04-18' }), buildMoveItem()]);

  expect(rows.map(row => row.kind)).toEqual(['moved', 'removed']);
});

test('a skip leaves no workout on its date', () => {
  const workout = buildWorkoutSummary();

  const [row] = buildDiffRows([{ action: 'skip', before: workout, after: workout, reason: '' }]);

  expect(row).toMatchObject({ kind: 'skipped', before: workout, after: null });
});

test('a skip comes after a later move', () => {
  const workout = buildWorkoutSummary({ date: '2027-04-01' });
  const skip = { action: 'skip', before: workout, after: workout, reason: '' };

  expect(buildDiffRows([skip, buildMoveItem()]).map(row => row.kind)).toEqual(['moved', 'skipped']);
});

test.each([
  [{ durationS: 2700, plannedLoad: 60 }, 'shortened'],
  [{ durationS: 5400, plannedLoad: 100 }, 'lengthened'],
  [{ type: 'endurance', plannedLoad: 50 }, 'eased'],
  [{ type: 'threshold', plannedLoad: 90 }, 'changed'],
  [{ type: 'anaerobic', plannedLoad: 70 }, 'changed'],
])('a modification to %j is classified as %s', (changes, expectedKind) => {
  const before = buildWorkoutSummary();

  const [row] = buildDiffRows([{ action: 'modify', before, after: { ...before, ...changes } }]);

  expect(row.kind).toBe(expectedKind);
});
