import { daysInWeek } from 'date-fns/constants';
import { clamp, sumBy } from 'lodash-es';

import { countDaysBetween } from '../../format';

const MAX_BAR_GAP = 3;
const MAX_GAP_SHARE = 0.22;
const MIN_BAR_HEIGHT = 4;
const LABEL_GAP = 8;
// SVG text cannot be measured before it is drawn, so a label's width is estimated.
const LABEL_CHARACTER_WIDTH = 6.2;

/** Returns the weeks of the overview's plan, up to the goal event while that is still ahead. */
export function selectSeasonWeeks({ plan, weeks }, today) {
  const lastDate = plan.goalEvent?.date >= today ? plan.goalEvent.date : plan.endDate;
  return weeks.filter(week => week.phase !== null && week.startDate <= lastDate);
}

/** Returns one `{week, x, width, height}` for each week, as high as its planned Load. */
export function layOutBars(weeks, width, height) {
  const gap = Math.min(MAX_BAR_GAP, (width / weeks.length) * MAX_GAP_SHARE);
  const pitch = (width + gap) / weeks.length;
  const maxLoad = Math.max(1, ...weeks.map(week => week.plannedLoad));

  return weeks.map((week, index) => ({
    week,
    x: index * pitch,
    width: pitch - gap,
    height: Math.max(MIN_BAR_HEIGHT, (week.plannedLoad / maxLoad) * height),
  }));
}

/** Splits `items` into runs of neighbours for which `getKey` returns the same value. */
export function groupAdjacent(items, getKey) {
  const runs = [];
  for (const [index, item] of items.entries()) {
    if (index > 0 && getKey(items[index - 1]) === getKey(item)) {
      runs.at(-1).push(item);
    } else {
      runs.push([item]);
    }
  }
  return runs;
}

/** Returns one `{weeks, x, width, progress}` for each run of `bars` in the same phase. */
export function layOutPhases(bars, today) {
  return groupAdjacent(bars, bar => bar.week.phase).map(run => {
    const elapsedDayCount = countDaysBetween(run[0].week.startDate, today) + 1;
    return {
      weeks: run.map(bar => bar.week),
      x: run[0].x,
      width: run.at(-1).x + run.at(-1).width - run[0].x,
      progress: clamp(elapsedDayCount / (run.length * daysInWeek), 0, 1),
    };
  });
}

/**
 * Shifts `labels`, each `{text, x, isCurrent}`, so that none overlaps another or leaves `width`.
 * Only the current label remains if they cannot all fit.
 */
export function layOutLabels(labels, width) {
  const getExtent = label => label.text.length * LABEL_CHARACTER_WIDTH + LABEL_GAP;
  const endX = width + LABEL_GAP;
  const visibleLabels =
    sumBy(labels, getExtent) <= endX ? labels : labels.filter(label => label.isCurrent);

  let minX = 0;
  return visibleLabels.map((label, index) => {
    const maxX = endX - sumBy(visibleLabels.slice(index), getExtent);
    const x = Math.max(minX, Math.min(label.x, maxX));
    minX = x + getExtent(label);
    return { ...label, x };
  });
}
