import { getAdviceKey } from './getAdviceKey';

const FRESH_DAY = { date: '2027-04-16', form: 12, load: 0 };

test.each([
  ['without a plan', undefined, 'form.fresh.advice'],
  ['when ill', { days: [{ date: FRESH_DAY.date, unavailableReason: 'ill' }] }, 'advice.unwell'],
  ['11 days before the goal', { countdown: { dayCount: 11 } }, 'form.fresh.advice'],
  ['10 days before the goal', { countdown: { dayCount: 10 } }, 'advice.taper'],
  ['on race day', { countdown: { dayCount: 0 } }, 'advice.raceDay'],
])('advises a fresh rider %s', (_, overview, expectedKey) => {
  expect(getAdviceKey(FRESH_DAY, overview)).toBe(expectedKey);
});

test('suggests no hard effort after a ride on the same day', () => {
  expect(getAdviceKey({ ...FRESH_DAY, load: 120 })).toBe('advice.ridden');
});
