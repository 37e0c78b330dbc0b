import { sortBy } from 'lodash-es';

import { hasHarderType } from '../workoutTraits';

const KINDS_BY_ACTION = { add: 'added', remove: 'removed', move: 'moved', skip: 'skipped' };

function classifyModification({ before, after }) {
  if (after.type === before.type && after.durationS !== before.durationS) {
    return after.durationS < before.durationS ? 'shortened' : 'lengthened';
  }
  const isEasier = after.plannedLoad < before.plannedLoad && !hasHarderType(after, before);
  return isEasier ? 'eased' : 'changed';
}

function isDisplacedBy(item, move) {
  return (
    move.action === 'move' &&
    item.action === 'remove' &&
    item.before.date === move.after.date &&
    (item.before.type === 'strength') === (move.after.type === 'strength')
  );
}

function buildRow(item, displacedItem) {
  const isMove = item.action === 'move';
  const { id, date } = item.after ?? item.before;
  return {
    id,
    date,
    kind: KINDS_BY_ACTION[item.action] ?? classifyModification(item),
    movedFrom: isMove ? item.before.date : null,
    before: isMove ? (displacedItem?.before ?? null) : item.before,
    after: item.action === 'skip' ? null : item.after,
    reason: item.reason,
  };
}

/**
 * Converts a diff's `items` to rows that compare one date before and after the change. A move
 * and the removal that makes room for it share a row. Skips come last, so that a repair opens on
 * the workout that it saves.
 */
export function buildDiffRows(items) {
  const displacedItems = items.map(move => items.find(item => isDisplacedBy(item, move)));
  const rows = items.flatMap((item, index) =>
    displacedItems.includes(item) ? [] : buildRow(item, displacedItems[index]),
  );
  return sortBy(rows, [row => row.kind === 'skipped', 'date']);
}
