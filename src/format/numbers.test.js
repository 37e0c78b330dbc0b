import { formatNumber, formatRange, formatSigned, parseDecimal } from './numbers';

test.each([
  [2250, 0, '2,250'],
  [1234567.891, 2, '1,234,567.89'],
  [999.6, 0, '1,000'],
  [1, 2, '1.00'],
  [-2.4, 0, '−2'],
  [-0.4, 0, '0'],
  [null, 0, '–'],
])('formatNumber(%p, %p) is %p', (value, decimals, expected) => {
  expect(formatNumber(value, decimals)).toBe(expected);
});

test.each([
  [10.14, 1, '+10.1'],
  [-9, 0, '−9'],
  [0.4, 0, '0'],
])('formatSigned(%p, %p) is %p', (value, decimals, expected) => {
  expect(formatSigned(value, decimals)).toBe(expected);
});

test('formatRange joins two values with an en dash', () => {
  expect(formatRange(275, 295)).toBe('275–295');
});

test('formatRange shows one value when both ends round to it', () => {
  expect(formatRange(249.8, 250.2)).toBe('250');
});

describe('parseDecimal', () => {
  test.each([
    ['72.5', 72.5],
    ['72,5', 72.5],
    [' 72 ', 72],
    ['72,', 72],
    [',5', 0.5],
    ['0,125', 0.125],
    ['−3', -3],
  ])('reads %p as %p', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  test('returns null for blank text', () => {
    expect(parseDecimal('  ')).toBeNull();
  });

  test.each(['abc', '7 2', '1e3', '0x10', '1,2,3', '.', 'Infinity'])('rejects %p', text => {
    expect(parseDecimal(text)).toBeNaN();
  });

  test.each(['1,200', '1.200'])('rejects %p, whose separator is ambiguous', text => {
    expect(parseDecimal(text)).toBeNaN();
  });
});
