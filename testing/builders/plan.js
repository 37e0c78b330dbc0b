import { randomUUID } from 'node:crypto';

import { range } from 'lodash-es';

import { shiftDate } from '../../src/format';
import { buildPlayerWorkout } from './player';

export const MONDAY = '2027-04-12';
export const TODAY = '2027-04-16';

export function buildWorkout(overrides) {
  return buildPlayerWorkout({
    id: randomUUID(),
    date: TODAY,
    type: 'vo2',
    name: 'VO2 Max 5 × 4',
    durationS: 3900,
    plannedLoad: 83,
    ...overrides,
  });
}

export function buildEvent(overrides) {
  return {
    id: randomUUID(),
    userId: randomUUID(),
    name: 'Three Passes Fondo',
    date: '2027-06-19',
    priority: 'A',
    kind: 'event',
    discipline: 'gran_fondo',
    durationS: 18000,
    effort: null,
    startTime: null,
    repeatsWeekly: false,
    repeatUntil: null,
    plannedLoad: 280,
    ...overrides,
  };
}

export function buildPlan({ goalEvent = buildEvent(), ...overrides } = {}) {
  return {
    id: randomUUID(),
    userId: randomUUID(),
    goalEventId: goalEvent?.id ?? null,
    goalEvent,
    startDate: '2027-03-01',
    endDate: '2027-06-26',
    status: 'active',
    ...overrides,
  };
}

export function buildWeek(overrides) {
  return {
    startDate: MONDAY,
    planId: null,
    number: 7,
    weekCount: 16,
    phase: 'build',
    isRecovery: false,
    hasGoalEvent: false,
    isLocked: false,
    plannedLoad: 449,
    actualLoad: 150,
    durationS: 27000,
    workoutCount: 5,
    ...overrides,
  };
}

export function buildCalendarRide(overrides) {
  return {
    id: randomUUID(),
    name: null,
    durationS: 4620,
    load: 106,
    needsRating: false,
    workoutId: null,
    ...overrides,
  };
}

/** `days` maps a date to the fields in which that day differs from a rest day. */
export function buildCalendar({ monday = MONDAY, weekCount = 3, workouts = [], days = {} } = {}) {
  const listIds = (field, date) =>
    workouts.filter(workout => workout[field] === date).map(workout => workout.id);

  return {
    weeks: range(weekCount).map(index =>
      buildWeek({ startDate: shiftDate(monday, index * 7), number: 7 + index }),
    ),
    days: range(weekCount * 7)
      .map(index => shiftDate(monday, index))
      .map(date => ({
        date,
        workoutIds: listIds('date', date),
        movedWorkoutIds: listIds('movedFrom', date),
        events: [],
        rides: [],
        availableMinutes: 90,
        hasOverride: false,
        unavailableReason: null,
        unlocksOn: null,
        ...days[date],
      })),
    workouts,
  };
}

export function buildOverview({ workouts, days, ...overrides } = {}) {
  return {
    ...buildCalendar({ workouts, days }),
    today: TODAY,
    visibleUntil: null,
    externalPlan: false,
    plan: buildPlan(),
    countdown: null,
    pendingChange: null,
    nextGoalPrompt: null,
    ...overrides,
  };
}

export function buildWorkoutSummary(overrides) {
  const { id, date, type, name, durationS, plannedLoad } = buildWorkout(overrides);
  const profile = [{ durationS, height: 0.7, zoneIndex: 1 }];
  return { id, date, type, name, durationS, plannedLoad, profile };
}

export function buildMoveItem(fromDate = '2027-04-15', toDate = TODAY) {
  const before = buildWorkoutSummary({ date: fromDate });
  const reason = 'Saves your key session of the week.';
  return { action: 'move', before, after: { ...before, date: toDate }, reason };
}

const RESOLVED_AT = '2027-04-16T07:05:00Z';

export function buildPlanChange({ diff, state = 'proposed', ...overrides } = {}) {
  return {
    id: randomUUID(),
    planId: null,
    eventId: null,
    origin: 'repair',
    kind: 'repair',
    state,
    title: 'Repair your week',
    cause: 'Missed Thursday’s VO2 Max',
    diff: { items: [buildMoveItem()], laterWeeks: [], conflicts: [], raceDay: null, ...diff },
    supersededById: null,
    createdAt: '2027-04-16T07:00:00Z',
    resolvedAt: state === 'proposed' ? null : RESOLVED_AT,
    ...overrides,
  };
}

/** Returns the routes that resolve `change`. */
export function buildDecisionRoutes(change) {
  const resolveChange = state => ({ ...change, state, resolvedAt: RESOLVED_AT });
  return {
    [`POST /plan-changes/${change.id}/apply`]: resolveChange('applied'),
    [`POST /plan-changes/${change.id}/decline`]: resolveChange('declined'),
    [`POST /plan-changes/${change.id}/undo`]: resolveChange('undone'),
    [`POST /plan-changes/${change.id}/acknowledge`]: null,
  };
}
