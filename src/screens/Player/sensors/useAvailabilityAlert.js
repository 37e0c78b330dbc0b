import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { useTranslation } from 'react-i18next';

import { selectIsUnavailable } from '../../../bluetooth/sensorManager';
import { useServices } from '../../../ServicesContext';
import { useObservedState } from '../useObservedState';

/** Returns the StatusBanner props that say why Bluetooth is unavailable, or null. */
export function useAvailabilityAlert(sensors) {
  const { t } = useTranslation('player');
  const { bluetooth } = useServices();
  const availability = useObservedState(sensors, state => state.availability);
  const isUnavailable = useObservedState(sensors, selectIsUnavailable);

  if (!isUnavailable) {
    return null;
  }
  return {
    icon: BluetoothOff,
    title: t(`availability.${availability}`),
    message: t('availability.timerOnly'),
    actionLabel: availability === 'unsupported' ? undefined : t('availability.settings'),
    onActionPress: () => bluetooth.openSettings(availability),
  };
}
