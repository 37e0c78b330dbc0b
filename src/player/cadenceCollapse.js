import { createDebouncedValue } from './debouncedValue';

const COLLAPSE_CADENCE_RPM = 40;
export const RECOVERY_CADENCE_RPM = 60;
const HOLD_MS = 3000;

/**
 * Returns a function that reports whether cadence has collapsed. In ERG mode a trainer adds
 * resistance as cadence falls, which stalls the rider unless the target is lowered.
 */
export function createCollapseDetector() {
  const debounceCollapse = createDebouncedValue(false, HOLD_MS);
  let isCollapsed = false;
  // A trainer that cannot measure cadence may report a constant 0 rpm.
  let hasPedalled = false;

  return function detectCollapse(cadence, nowMs) {
    hasPedalled ||= cadence >= COLLAPSE_CADENCE_RPM;
    const limitRpm = isCollapsed ? RECOVERY_CADENCE_RPM : COLLAPSE_CADENCE_RPM;
    isCollapsed = debounceCollapse(hasPedalled && cadence !== null && cadence < limitRpm, nowMs);
    return isCollapsed;
  };
}
