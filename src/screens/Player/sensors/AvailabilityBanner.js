import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { useTranslation } from 'react-i18next';

import { StatusBanner } from '../../../components';
import { useServices } from '../../../ServicesContext';
import { useObservedState } from '../useObservedState';

/** Says why Bluetooth is unavailable, with a link to the setting that changes it. */
export function AvailabilityBanner({ sensors }) {
  const { t } = useTranslation('player');
  const { bluetooth } = useServices();
  const availability = useObservedState(sensors, state => state.availability);

  return (
    <StatusBanner
      icon={BluetoothOff}
      title={t(`availability.${availability}`)}
      message={t('availability.timerOnly')}
      actionLabel={availability === 'unsupported' ? undefined : t('availability.settings')}
      onActionPress={() => bluetooth.openSettings(availability)}
    />
  );
}
