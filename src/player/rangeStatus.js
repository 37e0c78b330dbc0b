import { createDebouncedValue } from './debouncedValue';

const STATUS_HOLD_MS = 2000;

function compareWithRange(value, { low, high }) {
  if (value < low) return 'low';
  return value > high ? 'high' : 'inRange';
}

/**
 * Returns a function that rates one metric as 'low', 'inRange' or 'high', or null without a value
 * or a range. A value at the edge of its range would flicker, so changes are debounced.
 */
export function createRangeTracker() {
  let debounceStatus = null;

  return function getRangeStatus(value, range, nowMs) {
    if (value === null || range === null) {
      debounceStatus = null;
      return null;
    }
    const status = compareWithRange(value, range);
    debounceStatus ??= createDebouncedValue(status, STATUS_HOLD_MS);
    return debounceStatus(status, nowMs);
  };
}
