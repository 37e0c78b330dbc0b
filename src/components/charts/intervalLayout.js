import { clamp, sum, sumBy } from 'lodash-es';

// Easy workouts keep low bars, because the vertical scale always reaches above threshold.
const MIN_SCALE_HEIGHT = 1.15;
// An exponent above 1 separates efforts from recoveries more than a linear scale does.
const HEIGHT_EXPONENT = 1.25;
const MIN_BAR_HEIGHT = 4;
const MIN_SLOT_WIDTH = 2;
const MIN_SLOT_TO_MEAN_RATIO = 0.25;
const MAX_WIDENED_SLOT_WIDTH = 6;
const MAX_GAP_FRACTION = 0.3;

export const sumDurations = steps => sumBy(steps, 'durationS');

/** Returns the `scale` under which every one of `stepLists` fits an IntervalChart. */
export function computeSharedScale(...stepLists) {
  return {
    durationS: Math.max(...stepLists.map(sumDurations)),
    height: Math.max(MIN_SCALE_HEIGHT, ...stepLists.flat().map(step => step.height)),
  };
}

export function computeBarHeight(stepHeight, scale, plotHeight) {
  return Math.max(MIN_BAR_HEIGHT, (stepHeight / scale.height) ** HEIGHT_EXPONENT * plotHeight);
}

/** Merges neighbours that are both shorter than `minDurationS`, keeping the higher target. */
function mergeShortSteps(steps, minDurationS) {
  const merged = [];
  for (const step of steps) {
    const previous = merged.at(-1);
    if (previous && Math.max(previous.durationS, step.durationS) < minDurationS) {
      const higher = step.height > previous.height ? step : previous;
      merged[merged.length - 1] = { ...higher, durationS: previous.durationS + step.durationS };
    } else {
      merged.push(step);
    }
  }
  return merged;
}

/** Divides `totalWidth` by duration, but widens short steps so that a sprint stays visible. */
function computeSlotWidths(steps, totalWidth) {
  const widthPerSecond = totalWidth / sumDurations(steps);
  const meanWidth = totalWidth / steps.length;
  const minWidth = clamp(
    meanWidth * MIN_SLOT_TO_MEAN_RATIO,
    MIN_SLOT_WIDTH,
    MAX_WIDENED_SLOT_WIDTH,
  );
  const widths = steps.map(step => Math.max(minWidth, step.durationS * widthPerSecond));
  const fitRatio = totalWidth / sum(widths);
  return widths.map(width => width * fitRatio);
}

/** Returns the bars of `steps`, each as `{x, width, height, zoneIndex, startS, durationS}`. */
export function computeBars(steps, { scale, width, height, gap }) {
  const widthPerSecond = width / scale.durationS;
  const visibleSteps = mergeShortSteps(steps, MIN_SLOT_WIDTH / widthPerSecond);
  const slotWidths = computeSlotWidths(visibleSteps, sumDurations(steps) * widthPerSecond);

  let x = 0;
  let startS = 0;
  return visibleSteps.map((step, index) => {
    const slotWidth = slotWidths[index];
    const nextSlotWidth = slotWidths[index + 1] ?? 0;
    const trailingGap = Math.min(gap, Math.min(slotWidth, nextSlotWidth) * MAX_GAP_FRACTION);
    const bar = {
      ...step,
      startS,
      x,
      width: slotWidth - trailingGap,
      height: computeBarHeight(step.height, scale, height),
    };
    x += slotWidth;
    startS += step.durationS;
    return bar;
  });
}

/** Returns the x coordinate of `positionS` within `bars`, which must not be empty. */
export function computePositionX(bars, positionS) {
  const bar = bars.find(({ startS, durationS }) => positionS < startS + durationS) ?? bars.at(-1);
  return bar.x + clamp((positionS - bar.startS) / bar.durationS, 0, 1) * bar.width;
}
