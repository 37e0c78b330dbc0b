import { buildMoveItem, buildPlanChange } from '../../../../testing/builders/plan';
import { canUndoChange } from './canUndoChange';

const buildAppliedMove = (fromDate, toDate) =>
  buildPlanChange({
    state: 'applied',
    resolvedAt: '2027-04-16T07:00:00Z',
    diff: { items: [buildMoveItem(fromDate, toDate)] },
  });

test.each([
  ['2027-04-18', true],
  ['2027-04-19', false],
])('on %s, a missed workout that was moved to 18 April gives %p', (today, expected) => {
  expect(canUndoChange(buildAppliedMove('2027-04-15', '2027-04-18'), today)).toBe(expected);
});

test.each([
  ['2027-04-17', true],
  ['2027-04-18', false],
])('on %s, a planned workout that was moved from 17 April gives %p', (today, expected) => {
  expect(canUndoChange(buildAppliedMove('2027-04-17', '2027-04-20'), today)).toBe(expected);
});
