import { Divider } from '..';
import { WorkoutVersions } from '../plan/changes/DiffRow';
import { buildDiffRows } from '../plan/changes/diffRows';
import { PlanChangeDiff } from '../plan/changes/PlanChangeDiff';

// The card's title already names the date and the action of such a change.
function isSingleEdit({ items, conflicts, laterWeeks }) {
  return (
    items.length === 1 &&
    items[0].action !== 'move' &&
    conflicts.length === 0 &&
    laterWeeks.length === 0
  );
}

/** The workouts of a proposal's `diff`. ActionEffects shows its race day. */
export function ActionDiff({ diff }) {
  if (!isSingleEdit(diff)) {
    return <PlanChangeDiff diff={{ ...diff, raceDay: null }} isInline />;
  }
  return (
    <>
      <WorkoutVersions row={buildDiffRows(diff.items)[0]} />
      <Divider />
    </>
  );
}
