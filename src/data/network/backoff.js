const INITIAL_DELAY_MS = 1000;

/** Returns an exponential delay. Its jitter keeps phones from retrying in step after an outage. */
export function computeBackoffMs(failureCount, maxDelayMs) {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, maxDelayMs);
  return delayMs * (0.5 + Math.random() / 2);
}
