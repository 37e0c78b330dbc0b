import {
  formatDate,
  formatDateRange,
  formatRelativeDate,
  formatWeekday,
  parseLocalDate,
  toIsoDate,
} from './dates';

test('parseLocalDate reads a date as local midnight', () => {
  expect(parseLocalDate('2027-06-19')).toEqual(new Date(2027, 5, 19));
});

test('toIsoDate returns the local day of a time just before midnight', () => {
  expect(toIsoDate(new Date(2027, 5, 19, 23, 59))).toBe('2027-06-19');
});

test.each([
  [undefined, 'Tue 13 April'],
  ['full', '13 April 2027'],
  ['dateTime', 'Tue 13 April, 17:40'],
])('formatDate with style %p is %p', (style, expected) => {
  expect(formatDate(new Date(2027, 3, 13, 17, 40), style)).toBe(expected);
});

test.each([
  ['2027-04-15', 'Yesterday, Thu 15 April'],
  ['2027-04-16', 'Today, Fri 16 April'],
  ['2027-04-17', 'Tomorrow, Sat 17 April'],
  ['2027-04-18', 'Sun 18 April'],
])('on 16 April, formatRelativeDate(%p) is %p', (date, expected) => {
  expect(formatRelativeDate(date, '2027-04-16')).toBe(expected);
});

test.each([
  ['2027-04-12', '2027-04-12', '12 April'],
  ['2027-04-12', '2027-04-18', '12–18 April'],
  ['2027-04-26', '2027-05-02', '26 Apr – 2 May'],
  ['2027-12-27', '2028-01-02', '27 Dec – 2 Jan'],
])('formatDateRange(%p, %p) is %p', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});

test.each([
  [0, 'Monday'],
  [6, 'Sunday'],
])('formatWeekday(%p) is %p', (weekday, expected) => {
  expect(formatWeekday(weekday)).toBe(expected);
});
