import { preventUnitBreaks } from './preventUnitBreaks';

test.each([
  ['from 2 h 30 to 45 min', 'from 2\u00A0h\u00A030 to 45\u00A0min'],
  ['250 W, Load 86', '250\u00A0W, Load\u00A086'],
  ['3 hard days', '3 hard days'],
])('joins only the quantities in "%s"', (text, expectedText) => {
  expect(preventUnitBreaks(text)).toBe(expectedText);
});
