import { formatCountdown } from './formatCountdown';

test.each([
  ['2027-04-16', '<accent>9 weeks</accent> to go'],
  ['2027-06-08', '<accent>2 weeks</accent> to go'],
  ['2027-06-09', '<accent>10 days</accent> to go'],
  ['2027-06-18', '<accent>1 day</accent> to go'],
  ['2027-06-19', 'It’s <accent>race day</accent>'],
  ['2027-06-20', 'Now <accent>recover</accent>'],
])('on %s the countdown to 19 June is "%s"', (today, expectedTitle) => {
  expect(formatCountdown('2027-06-19', today)).toBe(expectedTitle);
});
