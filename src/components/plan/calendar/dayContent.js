import { find, sortBy } from 'lodash-es';

import { isPending } from '../workoutTraits';

// Each `day` comes from mergeCalendars.

export function listUnplannedRides(day) {
  return day.rides.filter(ride => !day.workoutIds.includes(ride.workoutId));
}

export function findWorkoutRide(day, workout) {
  return find(day.rides, { workoutId: workout.id });
}

export function hasEntries(day) {
  return [day.workouts, day.movedWorkouts, day.events, day.rides].some(list => list.length > 0);
}

/**
 * Returns what matters most about `day`, as `{kind, workout, event, ride}`. A ride takes
 * precedence over a strength session.
 */
export function selectDayHighlight(day) {
  const workouts = sortBy(day.workouts, workout => workout.type === 'strength');
  const pendingWorkout = workouts.find(isPending);
  const doneWorkout = find(workouts, { status: 'done' });
  const [event] = sortBy(day.events, [({ kind }) => kind === 'club', 'priority']);
  const [longestRide] = sortBy(day.rides, ride => -ride.durationS);
  // A warm-up or a commute on the day of an event does not complete it.
  const isEventAhead = event && (longestRide?.durationS ?? 0) < event.durationS / 2;

  if (isEventAhead && !day.unavailableReason) return { kind: 'event', event };
  if (pendingWorkout) return { kind: 'planned', workout: pendingWorkout };
  if (doneWorkout) {
    return { kind: 'done', workout: doneWorkout, ride: findWorkoutRide(day, doneWorkout) };
  }
  if (longestRide) return { kind: 'done', event, ride: longestRide };
  if (day.unavailableReason) return { kind: 'unavailable' };
  if (day.unlocksOn) return { kind: 'locked' };
  if (find(workouts, { status: 'missed' })) return { kind: 'missed' };
  return { kind: day.movedWorkouts.length > 0 ? 'moved' : 'rest' };
}

/** Returns `day` without the entries of its highlight. */
export function omitHighlight(day) {
  const { event, ride, workout } = selectDayHighlight(day);
  return {
    ...day,
    workouts: day.workouts.filter(other => other !== workout),
    events: day.events.filter(other => other !== event),
    rides: day.rides.filter(other => other !== ride),
    unavailableReason: null,
  };
}
