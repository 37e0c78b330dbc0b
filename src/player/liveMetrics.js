import { mapValues } from 'lodash-es';

import { createRangeTracker } from './rangeStatus';
import { MAX_AVERAGING_WINDOW_MS } from './sensorSelection';

// Power varies within each pedal stroke, so it is displayed as a 3 s mean, as on a bike computer.
const DISPLAY_WINDOWS_MS = { power: MAX_AVERAGING_WINDOW_MS, heartRate: 0, cadence: 0 };

/** Returns a function that gives each metric's `{value, rangeStatus}`. `targets` may be null. */
export function createLiveMetricsReader(selection) {
  const rangeTrackers = mapValues(DISPLAY_WINDOWS_MS, createRangeTracker);

  return function readLiveMetrics(targets, nowMs) {
    return mapValues(DISPLAY_WINDOWS_MS, (windowMs, metric) => {
      const value = selection.getValue(metric, nowMs, windowMs);
      return { value, rangeStatus: rangeTrackers[metric](value, targets?.[metric] ?? null, nowMs) };
    });
  };
}
