import { toIsoDate } from '../../../format';

/**
 * Returns false once the day of a workout in `change` has passed since it was applied. The server
 * also refuses an undo whose workouts have changed since, which the app cannot know.
 */
export function canUndoChange({ state, diff, resolvedAt }, today) {
  if (state !== 'applied') return false;
  const appliedDate = toIsoDate(resolvedAt);
  const hasPassed = workout => workout && workout.date >= appliedDate && workout.date < today;
  return !diff.items.some(({ before, after }) => hasPassed(before) || hasPassed(after));
}
