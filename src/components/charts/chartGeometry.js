import { area, curveLinear, curveMonotoneX, line } from 'd3-shape';

const MAX_GRID_LINE_COUNT = 4;

const getX = point => point.x;
const getY = point => point.y;
const hasValue = point => Number.isFinite(point.y);

// A monotone curve never overshoots, so it shows no peak that the data lacks.
const selectCurve = isSmooth => (isSmooth ? curveMonotoneX : curveLinear);

/** Returns the SVG path through `points`, an array of `{x, y}`. A null `y` leaves a gap. */
export function buildLinePath(points, { isSmooth } = {}) {
  return line(getX, getY).defined(hasValue).curve(selectCurve(isSmooth))(points) ?? '';
}

/** Returns the closed SVG path between `points` and `baselineY`. */
export function buildAreaPath(points, baselineY, { isSmooth } = {}) {
  return area(getX, baselineY, getY).defined(hasValue).curve(selectCurve(isSmooth))(points) ?? '';
}

/** Returns at most `maxCount` round values within the domain of the d3 `scale`. */
export function computeGridValues(scale, maxCount = MAX_GRID_LINE_COUNT) {
  // d3 treats the count as a hint and may return more ticks.
  let countHint = maxCount;
  while (scale.ticks(countHint).length > maxCount) {
    countHint -= 1;
  }
  return scale.ticks(countHint);
}

/** Returns which of `count` equal columns holds `x`, or null once the finger has lifted. */
export function getScrubIndex(x, width, count) {
  return x === null ? null : Math.min(Math.floor((x / width) * count), count - 1);
}
