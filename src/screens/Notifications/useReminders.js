import { useMemo } from 'react';

import { useGetCalendarQuery } from '../../data/plan';
import { useReminderPreference } from '../../data/preferences';
import { useRider } from '../../data/rider';
import { useServices } from '../../ServicesContext';
import { buildReminders } from './buildReminders';

/** Returns the reminders that the plan calls for, or undefined until the plan is loaded. */
export function useReminders() {
  const { clock } = useServices();
  // A dependency as a whole, so that a change of the rider's time zone recomputes the timestamps.
  const rider = useRider();
  const [{ isEnabled, time }] = useReminderPreference();
  const { data: calendar } = useGetCalendarQuery(undefined, { skip: !isEnabled });

  return useMemo(() => {
    if (!isEnabled || rider.externalPlan) {
      return [];
    }
    return calendar && buildReminders(calendar.workouts, time, clock.now());
  }, [calendar, clock, isEnabled, rider, time]);
}
