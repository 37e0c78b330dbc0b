import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PremiumCard } from '../..';
import { countDaysBetween, formatDate } from '../../../format';

export const FULL_PLAN_PAYWALL = { reason: 'workout_locked' };

/** Offers the weeks after the `visibleUntil` date of `overview`. */
export function FullPlanCard({ overview: { plan, today, visibleUntil }, style }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();

  if (!plan || !visibleUntil || plan.endDate <= visibleUntil) {
    return null;
  }

  const isGoalHidden = plan.goalEvent?.date > visibleUntil;
  const textOptions = {
    context: isGoalHidden ? 'event' : undefined,
    date: isGoalHidden && formatDate(plan.goalEvent.date, 'dayMonth'),
    dayCount: countDaysBetween(today, visibleUntil) + 1,
  };
  return (
    <PremiumCard
      title={t('fullPlan.title', textOptions)}
      message={t('fullPlan.message', textOptions)}
      onPress={() => navigation.navigate('Paywall', FULL_PLAN_PAYWALL)}
      style={style}
    />
  );
}
