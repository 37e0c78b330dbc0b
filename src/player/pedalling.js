import { createDebouncedValue } from './debouncedValue';

// A flywheel that is spinning down still produces a few watts.
const MIN_POWER_W = 20;
const MIN_CADENCE_RPM = 20;
const HOLD_MS = 3000;

function classifyPedalling({ power, cadence, isResting }) {
  if (isResting) return 'resting';
  if (power === null && cadence === null) return 'unknown';
  // Either metric is enough, because a faulty sensor can report 0 for the other.
  return power >= MIN_POWER_W || cadence >= MIN_CADENCE_RPM ? 'pedalling' : 'stopped';
}

/** Returns a function that reports a new result of classifyPedalling after HOLD_MS, else null. */
export function createPedallingDetector() {
  let status = 'unknown';
  const debounceStatus = createDebouncedValue(status, HOLD_MS);

  return function detectPedallingChange(values, nowMs) {
    const previousStatus = status;
    status = debounceStatus(classifyPedalling(values), nowMs);
    return status === previousStatus ? null : status;
  };
}
