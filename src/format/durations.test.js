import {
  formatDuration,
  formatHoursMinutes,
  formatSpokenDuration,
  formatStepDuration,
  formatTimer,
} from './durations';

test.each([
  [0, '0 min'],
  [30, '30 s'],
  [59.6, '1 min'],
  [2700, '45 min'],
  [3590, '1 h'],
  [3900, '1 h 05'],
  [93600, '26 h'],
])('formatDuration(%p) is %p', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

test.each([
  [15, '15 s'],
  [90, '1 min 30 s'],
  [240, '4 min'],
  [3910, '1 h 05'],
])('formatStepDuration(%p) is %p', (durationS, expected) => {
  expect(formatStepDuration(durationS)).toBe(expected);
});

test.each([
  [2700, '0:45'],
  [3900, '1:05'],
  [7190, '2:00'],
])('formatHoursMinutes(%p) is %p', (durationS, expected) => {
  expect(formatHoursMinutes(durationS)).toBe(expected);
});

test.each([
  [-3, '0:00'],
  [59.6, '1:00'],
  [134, '2:14'],
  [3734, '1:02:14'],
])('formatTimer(%p) is %p', (durationS, expected) => {
  expect(formatTimer(durationS)).toBe(expected);
});

test.each([
  [0, '0 minutes'],
  [90, '1 minute 30 seconds'],
  [3910, '1 hour 5 minutes'],
  [7200, '2 hours'],
])('formatSpokenDuration(%p) is %p', (durationS, expected) => {
  expect(formatSpokenDuration(durationS)).toBe(expected);
});
