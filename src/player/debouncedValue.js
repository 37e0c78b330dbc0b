/** Returns a function that reports a new value only after it has been steady for `holdMs`. */
export function createDebouncedValue(initialValue, holdMs) {
  let stableValue = initialValue;
  let candidate = { value: initialValue, sinceMs: 0 };

  return function debounceValue(value, nowMs) {
    if (value !== candidate.value) candidate = { value, sinceMs: nowMs };
    if (nowMs - candidate.sinceMs >= holdMs) stableValue = value;
    return stableValue;
  };
}
