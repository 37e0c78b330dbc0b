import { buildEvent, TODAY } from '../../../testing/builders/plan';
import { createEventSchema, toEventRequest, toEventValues } from './eventValues';

const WEEKLY_RIDE = { kind: 'club', repeatsWeekly: true };

function listInvalidFields(overrides, { isSaved = false } = {}) {
  const values = toEventValues(buildEvent(overrides));
  const { error } = createEventSchema({ today: TODAY, isSaved }).safeParse(values);
  return error?.issues.map(issue => issue.path[0]) ?? [];
}

test('a blank name is invalid', () => {
  expect(listInvalidFields({ name: '  ' })).toEqual(['name']);
});

test('a date in the past is invalid', () => {
  expect(listInvalidFields({ date: '2027-04-15' })).toEqual(['date']);
});

test('a saved weekly ride keeps its first date in the past', () => {
  expect(listInvalidFields({ ...WEEKLY_RIDE, date: '2027-03-07' }, { isSaved: true })).toEqual([]);
});

test('a weekly ride cannot end before it begins', () => {
  expect(listInvalidFields({ ...WEEKLY_RIDE, repeatUntil: '2027-05-01' })).toEqual(['repeatUntil']);
});

test('the request for a race omits the repetition of a club ride', () => {
  const values = toEventValues(buildEvent({ kind: 'race', repeatsWeekly: true }));

  expect(toEventRequest(values)).not.toHaveProperty('repeatsWeekly');
});

test('the request for a club ride has priority C', () => {
  const values = toEventValues(buildEvent({ kind: 'club', priority: 'A' }));

  expect(toEventRequest(values).priority).toBe('C');
});
