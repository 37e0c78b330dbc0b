import { createRangeTracker } from './rangeStatus';

/** Returns the status after each of `values`, read one second apart. */
function listStatuses(values) {
  const getRangeStatus = createRangeTracker();
  return values.map((value, index) => getRangeStatus(value, { low: 85, high: 95 }, index * 1000));
}

test.each([
  [84, 'low'],
  [85, 'inRange'],
  [95, 'inRange'],
  [96, 'high'],
  [null, null],
])('rates %s against 85-95 as %s', (value, expected) => {
  expect(listStatuses([value])).toEqual([expected]);
});

test('leaves the range after two seconds outside it', () => {
  expect(listStatuses([90, 78, 78, 78])).toEqual(['inRange', 'inRange', 'inRange', 'low']);
});

test('ignores brief excursions from the range', () => {
  expect(listStatuses([90, 84, 90, 84, 84, 90])).toEqual(Array(6).fill('inRange'));
});

test('returns to the range at once', () => {
  expect(listStatuses([78, 90])).toEqual(['low', 'inRange']);
});

test('never rates a value above the range as low', () => {
  expect(listStatuses([78, 110])).toEqual(['low', 'high']);
});
