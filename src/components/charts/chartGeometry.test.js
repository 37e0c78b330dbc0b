import { scaleLinear } from 'd3-scale';

import { buildAreaPath, buildLinePath, computeGridValues, getScrubIndex } from './chartGeometry';

const toPoints = values => values.map((y, x) => ({ x, y }));

test('a null value splits a line into two segments', () => {
  expect(buildLinePath(toPoints([5, 6, null, 7, 8]))).toBe('M0,5L1,6M3,7L4,8');
});

test('a line without points has an empty path', () => {
  expect(buildLinePath([])).toBe('');
});

test('an area closes along its baseline', () => {
  expect(buildAreaPath(toPoints([5, 6]), 10)).toBe('M0,5L1,6L1,10L0,10Z');
});

test.each([
  [
    [35, 76],
    [40, 50, 60, 70],
  ],
  [
    [0, 100],
    [0, 50, 100],
  ],
])('the grid values of domain %p are %p', (domain, expected) => {
  expect(computeGridValues(scaleLinear(domain, [0, 1]))).toEqual(expected);
});

test('a scrub at the right edge selects the last column', () => {
  expect(getScrubIndex(350, 350, 72)).toBe(71);
});
