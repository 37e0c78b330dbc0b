import { daysInWeek, secondsInMinute } from 'date-fns/constants';
import { sortBy } from 'lodash-es';

import { i18n } from '../../i18n';

const translateValue = (key, options) => i18n.t(`billing:comparison.values.${key}`, options);

function formatLimit(key, count) {
  return count === null ? translateValue('unlimited') : translateValue(key, { count });
}

function describeTier(limits, isPremium) {
  const { activePlanCount, visibleWorkoutDays, weeklyMessageCount, monthlyVoiceS } = limits;
  return {
    plans: formatLimit('planCount', activePlanCount),
    workouts:
      visibleWorkoutDays === null
        ? translateValue('fullPlan')
        : translateValue('weekCount', { count: visibleWorkoutDays / daysInWeek }),
    repairs: translateValue(isPremium ? 'automatic' : 'oneTap'),
    messages: formatLimit('messageCount', weeklyMessageCount),
    history: translateValue('history', limits),
    voice:
      monthlyVoiceS > 0 && translateValue('minutes', { count: monthlyVoiceS / secondsInMinute }),
    reviews: isPremium,
    analytics: isPremium,
  };
}

/** Returns `{ key, free, premium }` rows. A cell is text, or whether the tier has the feature. */
export function buildComparisonRows(tiers, firstRowKey) {
  const free = describeTier(tiers.free, false);
  const premium = describeTier(tiers.premium, true);
  const keys = sortBy(Object.keys(free), key => key !== firstRowKey);
  return keys.map(key => ({ key, free: free[key], premium: premium[key] }));
}
