import { useNavigation } from '@react-navigation/native';
import { find, findLast, some } from 'lodash-es';
import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';

import { StatusBanner } from '../../components';
import { formatDate } from '../../format';

/** Links to the latest ride in `days` whose Load is 0 until the rider rates it. */
export function UnratedRideBanner({ days, today }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();

  const day = findLast(days, ({ rides }) => some(rides, 'needsRating'));

  const openRide = () =>
    navigation.navigate('RideDetail', { rideId: find(day.rides, 'needsRating').id });

  if (!day) {
    return null;
  }
  return (
    <StatusBanner
      tone="brand"
      icon={Gauge}
      title={t('unratedRide.title', {
        context: day.date === today ? 'today' : undefined,
        day: formatDate(day.date, 'weekday'),
      })}
      message={t('unratedRide.message')}
      actionLabel={t('unratedRide.action')}
      onActionPress={openRide}
    />
  );
}
