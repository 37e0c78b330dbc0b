import { find, some } from 'lodash-es';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import HeartOff from 'lucide-react-native/icons/heart-off';
import { useTranslation } from 'react-i18next';

import { selectIsUnavailable } from '../../../bluetooth/sensorManager';
import { StatusBanner } from '../../../components';
import { RECOVERY_CADENCE_RPM } from '../../../player/cadenceCollapse';
import { AvailabilityBanner } from '../sensors/AvailabilityBanner';
import { describeHeartRateLoss } from '../sensors/sensorText';
import { useObservedState } from '../useObservedState';

/** Shows the most important current problem, if there is one. */
export function RideAlert({ session, sensors }) {
  const { t } = useTranslation('player', { keyPrefix: 'alerts' });
  const hasSaveFailed = useObservedState(session, state => state.hasSaveFailed);
  const isErgEased = useObservedState(session, state => state.isErgEased);
  const heartRateLoss = useObservedState(session, state => state.heartRateLoss);
  const isUnavailable = useObservedState(sensors, selectIsUnavailable);
  const hasErgFault = useObservedState(sensors, state => some(state.connections, 'hasErgFault'));
  const droppedKind = useObservedState(
    sensors,
    state => find(state.connections, { status: 'reconnecting' })?.kind,
  );

  if (hasSaveFailed) {
    return (
      <StatusBanner tone="error" title={t('saveFailed.title')} message={t('saveFailed.message')} />
    );
  }
  if (isUnavailable) {
    return <AvailabilityBanner sensors={sensors} />;
  }
  if (isErgEased) {
    return (
      <StatusBanner
        title={t('ergEased.title')}
        message={t('ergEased.message', { cadence: RECOVERY_CADENCE_RPM })}
      />
    );
  }
  if (droppedKind && droppedKind !== heartRateLoss?.silentKind) {
    return (
      <StatusBanner
        icon={BluetoothSearching}
        title={t('dropped.title', { kind: droppedKind })}
        message={t('dropped.message')}
      />
    );
  }
  if (hasErgFault) {
    return <StatusBanner title={t('ergFault.title')} message={t('ergFault.message')} />;
  }
  return (
    heartRateLoss && <StatusBanner icon={HeartOff} {...describeHeartRateLoss(heartRateLoss)} />
  );
}
