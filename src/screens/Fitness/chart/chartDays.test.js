import { range } from 'lodash-es';

import { buildFitness } from '../../../../testing/builders/fitness';
import { buildEvent, TODAY } from '../../../../testing/builders/plan';
import { shiftDate } from '../../../format';
import { buildTimeline, RANGES, selectChartDays } from './chartDays';

const FITNESS = buildFitness({ historyDays: 365, forecastDays: 90 });

const buildEventAt = (offset, fields) => buildEvent({ date: shiftDate(TODAY, offset), ...fields });
const findGoal = events => buildTimeline(FITNESS, events).find(day => day.isGoal);

function listOffsets(chartRange, events = []) {
  return selectChartDays(buildTimeline(FITNESS, events), chartRange).map(day => day.offset);
}

test('plots every day of 7 days of history and a 30-day forecast', () => {
  expect(listOffsets(RANGES.week)).toEqual(range(-6, 31));
});

test('plots longer ranges weekly, counting from today', () => {
  expect(listOffsets(RANGES.quarter)).toEqual(range(-84, 85, 7));
});

test('ends the 90-day range on race day', () => {
  expect(listOffsets(RANGES.quarter, [buildEventAt(64)]).slice(-2)).toEqual([56, 64]);
});

test('plots both today and a race tomorrow', () => {
  expect(listOffsets(RANGES.year, [buildEventAt(1)])).toEqual(expect.arrayContaining([0, 1]));
});

test('takes the A event as the goal over an earlier B event', () => {
  expect(findGoal([buildEventAt(10, { priority: 'B' }), buildEventAt(40)]).offset).toBe(40);
});

test('takes no club ride as the goal', () => {
  expect(findGoal([buildEventAt(2, { kind: 'club' })])).toBeUndefined();
});

test('gives race day the Fitness that the rider starts it with', () => {
  expect(findGoal([buildEventAt(41)]).fitness).toBe(54);
});

test('starts today for a rider with no history', () => {
  expect(buildTimeline(buildFitness({ fitness: 0 }), [])[0].date).toBe(TODAY);
});
