import { useListThresholdTestsQuery } from '../../data/player';

/** Keeps both tests cached at the rider's current thresholds, so that they can start offline. */
export function ThresholdTestPrefetch() {
  useListThresholdTestsQuery();

  return null;
}
