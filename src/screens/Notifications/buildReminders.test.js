import { buildReminders } from './buildReminders';

const NOW = Date.parse('2027-04-16T09:00:00Z');
const WORKOUT = {
  id: 'w1',
  date: '2027-04-17',
  status: 'planned',
  name: 'Endurance',
  durationS: 5400,
  plannedLoad: 66.4,
};

test('names the workout and links to it at the chosen time of its day', () => {
  expect(buildReminders([WORKOUT], '07:30', NOW)).toEqual([
    {
      timestamp: Date.parse('2027-04-17T07:30:00Z'),
      title: 'Today: Endurance',
      body: expect.stringMatching(/^1\sh\s30 · Load 66$/),
      link: 'leadout://workouts/w1',
    },
  ]);
});

test.each([
  ['moved', 1],
  ['done', 0],
  ['skipped', 0],
])('a %s workout has %i reminders', (status, expectedCount) => {
  expect(buildReminders([{ ...WORKOUT, status }], '07:30', NOW)).toHaveLength(expectedCount);
});

test('omits a reminder whose time has passed', () => {
  expect(buildReminders([{ ...WORKOUT, date: '2027-04-16' }], '07:30', NOW)).toEqual([]);
});

test('keeps the earliest reminders of a plan that exceeds the system limit', () => {
  const laterWorkouts = Array(100).fill({ ...WORKOUT, id: 'later', date: '2027-06-01' });

  const reminders = buildReminders([...laterWorkouts, WORKOUT], '07:30', NOW);

  expect(reminders).toHaveLength(40);
  expect(reminders[0].link).toBe('leadout://workouts/w1');
});
