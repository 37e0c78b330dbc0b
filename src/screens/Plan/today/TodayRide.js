import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { StatusLabel, Text } from '../../../components';
import { buildLoadStat, buildTimeStat } from '../../../components/plan/workoutStats';
import { useTheme } from '../../../theme';
import { TodayLayout } from './TodayLayout';
import { ViewRideButton } from './ViewRideButton';

/** Shows a ride that completed no workout. `event` is the day's event, if any. */
export function TodayRide({ ride, event }) {
  const { t } = useTranslation('plan');
  const { colors } = useTheme();

  return (
    <TodayLayout
      overline={t('common:date.today')}
      dotColor={colors.successForeground}
      status={<StatusLabel icon={Check} tone="success" label={t('workout.states.done')} />}
      title={event?.name ?? ride.name ?? t('day.ride')}
      stats={[buildTimeStat(ride.durationS), buildLoadStat(ride.load)]}
      action={<ViewRideButton rideId={ride.id} />}
    >
      <Text tone="muted">{t('today.rideMessage')}</Text>
    </TodayLayout>
  );
}
