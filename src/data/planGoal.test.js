import { NEW_EVENT_CHOICE, toPlanRequest } from './planGoal';

test.each([
  ['criterium', 'race'],
  ['gran_fondo', 'event'],
])('makes a new %s goal an A %s', (discipline, kind) => {
  const event = { name: 'Spring Classic', date: '2027-06-13', discipline };

  expect(toPlanRequest({ choice: NEW_EVENT_CHOICE, event })).toEqual({
    goalEvent: { ...event, kind, priority: 'A' },
  });
});
