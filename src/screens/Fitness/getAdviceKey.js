import { find } from 'lodash-es';

import { TAPER_DAY_COUNT } from '../../data/planGoal';
import { getFormBand } from './formBands';

/**
 * Returns the i18n key of the advice for `today`, a DailyFitness. Form comes from the Load up to
 * yesterday, so illness, a ride already done and a taper each override its advice.
 */
export function getAdviceKey(today, overview) {
  const { unavailableReason } = find(overview?.days, { date: today.date }) ?? {};
  const daysToGoal = overview?.countdown?.dayCount;

  if (['ill', 'injured'].includes(unavailableReason)) return 'advice.unwell';
  if (today.load > 0) return 'advice.ridden';
  if (daysToGoal === 0) return 'advice.raceDay';
  if (daysToGoal > 0 && daysToGoal <= TAPER_DAY_COUNT) return 'advice.taper';
  return `form.${getFormBand(today.form).key}.advice`;
}
