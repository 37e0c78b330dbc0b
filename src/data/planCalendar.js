import { daysInWeek } from 'date-fns/constants';
import { filter, find, keyBy, sortBy, uniqBy } from 'lodash-es';
import { useMemo } from 'react';

import { shiftDate } from '../format';
import { useOutboxItems } from './outbox';
import {
  useGetCalendarQuery,
  useGetEventQuery,
  useGetPlanOverviewQuery,
  useGetWorkoutQuery,
  useListPlansQuery,
} from './plan';

// PlanPrefetch keeps these queries current, so a screen that mounts need not refetch them.
const CACHE_OPTIONS = { refetchOnMountOrArgChange: false };

/**
 * Combines Calendar responses, of which the earlier takes precedence, and gives each day its
 * `workouts` and `movedWorkouts`. The workouts in `completedIds` get the status done.
 */
function mergeCalendars(calendars, completedIds = []) {
  const mergeLists = (name, key) =>
    uniqBy(
      calendars.flatMap(calendar => calendar?.[name] ?? []),
      key,
    );
  const workouts = mergeLists('workouts', 'id').map(workout =>
    completedIds.includes(workout.id) ? { ...workout, status: 'done' } : workout,
  );
  const workoutsById = keyBy(workouts, 'id');
  const days = mergeLists('days', 'date').map(day => ({
    ...day,
    workouts: day.workoutIds.map(id => workoutsById[id]),
    movedWorkouts: day.movedWorkoutIds.map(id => workoutsById[id]),
  }));

  return { weeks: mergeLists('weeks', 'startDate'), days: sortBy(days, 'date'), workoutsById };
}

/** Returns the week that starts on `monday` with its `days`, if `calendar` covers it. */
export function selectWeek(calendar, monday) {
  const nextMonday = shiftDate(monday, daysInWeek);
  const days = calendar.days.filter(({ date }) => date >= monday && date < nextMonday);
  const week = find(calendar.weeks, { startDate: monday });

  return week && days.length === daysInWeek ? { ...week, days } : undefined;
}

export function useCachedOverview() {
  return useGetPlanOverviewQuery(undefined, CACHE_OPTIONS).data;
}

function listCompletedWorkoutIds(outboxItems) {
  return filter(outboxItems, { status: 'queued' }).map(item => item.meta?.completedWorkoutId);
}

/** Returns the part of the calendar that is available offline, with its queued completions. */
export function useCachedCalendar() {
  const overview = useCachedOverview();
  const { data: calendar } = useGetCalendarQuery(undefined, CACHE_OPTIONS);
  const outboxItems = useOutboxItems();

  return useMemo(
    () => mergeCalendars([overview, calendar], listCompletedWorkoutIds(outboxItems)),
    [overview, calendar, outboxItems],
  );
}

function toCachedResult(data) {
  return { data, currentData: data };
}

/** Returns a query result for any week. Only a week outside the cached calendar is requested. */
export function useWeek(monday) {
  const cachedWeek = selectWeek(useCachedCalendar(), monday);
  const range = { from: monday, to: shiftDate(monday, daysInWeek - 1) };
  const query = useGetCalendarQuery(range, { skip: Boolean(cachedWeek) });

  if (cachedWeek) {
    return toCachedResult(cachedWeek);
  }
  return { ...query, ...toCachedResult(selectWeek(mergeCalendars([query.currentData]), monday)) };
}

/** Returns a query result for any workout. Only one outside the cached calendar is requested. */
export function useWorkout(workoutId) {
  const cachedWorkout = useCachedCalendar().workoutsById[workoutId];
  const query = useGetWorkoutQuery(workoutId, { skip: !workoutId || Boolean(cachedWorkout) });

  return cachedWorkout ? toCachedResult(cachedWorkout) : query;
}

/** Returns a query result for any event. Only one outside the cached calendar is requested. */
export function useEvent(eventId) {
  const cachedEvents = useCachedCalendar().days.flatMap(day => day.events);
  const cachedEvent = find(cachedEvents, { id: eventId });
  const query = useGetEventQuery(eventId, { skip: !eventId || Boolean(cachedEvent) });

  return cachedEvent ? toCachedResult(cachedEvent) : query;
}

/** Returns the ids of the events that an active plan builds to. */
export function useTargetEventIds() {
  const plans = useListPlansQuery().data?.items ?? [];

  return plans
    .filter(plan => plan.status === 'active' && plan.goalEventId)
    .map(plan => plan.goalEventId);
}
