import { clamp, round, sum } from 'lodash-es';

/** Returns one `{load, progress}` for each session of `week`. The actual Load fills them in order. */
export function computeLoadSegments(week) {
  const loads = week.days
    .flatMap(day => [
      ...day.workouts.filter(workout => workout.status !== 'skipped'),
      ...(day.unavailableReason ? [] : day.events),
    ])
    .map(session => session.plannedLoad);
  // The week's total also counts the workouts that the rider's tier hides.
  const hiddenLoad = Math.round(week.plannedLoad - sum(loads));

  return [...loads, hiddenLoad]
    .filter(load => load > 0)
    .map((load, index, segmentLoads) => ({
      load,
      progress: round(clamp((week.actualLoad - sum(segmentLoads.slice(0, index))) / load, 0, 1), 1),
    }));
}
