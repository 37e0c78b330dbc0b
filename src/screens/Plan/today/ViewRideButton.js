import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../components';

export function ViewRideButton({ rideId }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();

  return (
    <ActionButton
      variant="translucent"
      size="medium"
      label={t('workout.viewRide')}
      onPress={() => navigation.navigate('RideDetail', { rideId })}
    />
  );
}
