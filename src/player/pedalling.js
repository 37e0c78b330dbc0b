import { createDebouncedValue } from './debouncedValue';

// A flywheel that is spinning down still produces a few watts.
const MIN_POWER_W = 20;
const MIN_CADENCE_RPM = 20;
const HOLD_MS = 3000;

function classifyPedalling(power, cadence) {
  if (power === null && cadence === null) return 'unknown';
  // Either metric is enough, because a faulty sensor can report 0 for the other.
  return power >= MIN_POWER_W || cadence >= MIN_CADENCE_RPM ? 'pedalling' : 'stopped';
}

/** Returns a function that reports a change to 'pedalling', 'stopped' or 'unknown', else null. */
export function createPedallingDetector() {
  let status = 'unknown';
  const debounceStatus = createDebouncedValue(status, HOLD_MS);

  return function detectPedallingChange(power, cadence, nowMs) {
    const previousStatus = status;
    status = debounceStatus(classifyPedalling(power, cadence), nowMs);
    return status === previousStatus ? null : status;
  };
}
