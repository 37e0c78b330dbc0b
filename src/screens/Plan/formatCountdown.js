import { daysInWeek } from 'date-fns/constants';

import { TAPER_DAY_COUNT } from '../../data/planGoal';
import { countDaysBetween } from '../../format';
import { i18n } from '../../i18n';

/** Counts from the phone's date, not the server's, so that the title stays right offline. */
export function formatCountdown(eventDate, today) {
  const dayCount = countDaysBetween(today, eventDate);

  if (dayCount < 0) return i18n.t('plan:countdown.past');
  if (dayCount === 0) return i18n.t('plan:countdown.raceDay');
  if (dayCount <= TAPER_DAY_COUNT) return i18n.t('plan:countdown.days', { count: dayCount });
  return i18n.t('plan:countdown.weeks', { count: Math.round(dayCount / daysInWeek) });
}
