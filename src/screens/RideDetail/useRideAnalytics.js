import { useGetRideAnalyticsQuery } from '../../data/fitness';
import { useRider } from '../../data/rider';

/** The query is skipped while `isLocked`, because its 402 would open the Paywall. */
export function useRideAnalytics(ride) {
  const isLocked = useRider().tier !== 'premium';
  const query = useGetRideAnalyticsQuery(ride.id, { skip: isLocked || !ride.avgPower });

  return { query, isLocked };
}
