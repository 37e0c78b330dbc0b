import { useTranslation } from 'react-i18next';

import { RichText } from '../..';
import { formatDuration, formatNumber } from '../../../format';

/** Shows the Load so far in a week that has begun, else what the week holds. */
export function WeekLoadText({ week, today }) {
  const { t } = useTranslation('plan');

  if (week.plannedLoad === 0 && week.actualLoad === 0) {
    return null;
  }

  const progressKey = week.plannedLoad > 0 ? 'week.loadProgress' : 'week.actualLoad';
  return (
    <RichText variant="caption" tone="muted">
      {t(week.startDate <= today ? progressKey : 'week.plannedLoad', {
        actual: formatNumber(week.actualLoad),
        planned: formatNumber(week.plannedLoad),
        duration: formatDuration(week.durationS),
      })}
    </RichText>
  );
}
