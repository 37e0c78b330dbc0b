import { useEffect } from 'react';

import { useGetCalendarQuery, useGetPlanOverviewQuery } from '../../data/plan';
import { useToday } from '../../data/useToday';

/** Keeps every visible workout cached, so that the plan and the player work offline. */
export function PlanPrefetch() {
  const today = useToday();
  const { refetch: refetchOverview } = useGetPlanOverviewQuery();
  const { refetch: refetchCalendar } = useGetCalendarQuery();

  // A new day can miss a workout and unlock another.
  useEffect(() => {
    refetchOverview();
    refetchCalendar();
  }, [today, refetchOverview, refetchCalendar]);

  return null;
}
