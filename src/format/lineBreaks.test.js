import { preventUnitBreaks } from './lineBreaks';

test.each([
  ['from 2 h 30 to 45 min', 'from 2\u00A0h\u00A030 to 45\u00A0min'],
  ['250 W, Load 86', '250\u00A0W, Load\u00A086'],
  ['Sweet Spot 3 × 12', 'Sweet Spot 3\u00A0×\u00A012'],
  ['3 hard days', '3 hard days'],
])('joins only the quantities in "%s"', (text, expectedText) => {
  expect(preventUnitBreaks(text)).toBe(expectedText);
});
