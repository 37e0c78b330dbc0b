const EXCURSION_GRACE_MS = 2000;

function compareWithRange(value, { low, high }) {
  if (value < low) return 'low';
  return value > high ? 'high' : 'inRange';
}

/**
 * Returns a function that rates one metric as 'low', 'inRange' or 'high', or null without a value
 * or a range. A value at the edge of its range would flicker, so leaving it is debounced.
 */
export function createRangeTracker() {
  let status = null;
  let excursionStartMs = null;

  return function getRangeStatus(value, range, nowMs) {
    const current = value === null || range === null ? null : compareWithRange(value, range);
    const isExcursion = status === 'inRange' && (current === 'low' || current === 'high');
    excursionStartMs = isExcursion ? (excursionStartMs ?? nowMs) : null;
    if (!isExcursion || nowMs - excursionStartMs >= EXCURSION_GRACE_MS) status = current;
    return status;
  };
}
