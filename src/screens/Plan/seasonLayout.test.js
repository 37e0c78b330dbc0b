import { buildPlan, buildWeek, MONDAY } from '../../../testing/builders/plan';
import { shiftDate } from '../../format';
import { layOutBars, layOutLabels, layOutPhases, selectSeasonWeeks } from './seasonLayout';

function buildWeeks(phases) {
  return phases.map((phase, index) =>
    buildWeek({ phase, startDate: shiftDate(MONDAY, index * 7) }),
  );
}

test.each([
  ['2027-04-16', 2],
  ['2027-04-26', 3],
])('on %s a season whose goal is on 24 April has %i weeks', (today, expectedCount) => {
  const plan = buildPlan({ goalEvent: { date: '2027-04-24' } });
  const weeks = buildWeeks(['taper', 'taper', 'transition']);

  expect(selectSeasonWeeks({ plan, weeks }, today)).toHaveLength(expectedCount);
});

test('the bars of a 52-week plan end at the edge of the chart', () => {
  const lastBar = layOutBars(buildWeeks(Array(52).fill('base')), 280, 40).at(-1);

  expect(lastBar.x + lastBar.width).toBeCloseTo(280);
});

test('each phase reports the share of its days that have begun', () => {
  const bars = layOutBars(buildWeeks(['base', 'build', 'build', 'taper']), 350, 40);

  const phases = layOutPhases(bars, '2027-04-25');

  expect(phases.map(phase => phase.progress)).toEqual([1, 0.5, 0]);
});

test('labels of short final phases shift left until they fit', () => {
  const [peak, taper] = layOutLabels(
    [
      { text: 'Peak', x: 260 },
      { text: 'Taper', x: 270 },
    ],
    280,
  );

  expect(taper.x).toBeLessThan(250);
  expect(taper.x - peak.x).toBeGreaterThan(30);
});

test('only the current label remains when the labels cannot all fit', () => {
  const current = { text: 'Build · week 7', x: 10, isCurrent: true };

  expect(layOutLabels([{ text: 'Base', x: 0 }, current], 100)).toEqual([current]);
});
