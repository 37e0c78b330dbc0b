import { find, some } from 'lodash-es';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import HeartOff from 'lucide-react-native/icons/heart-off';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';

import { RECOVERY_CADENCE_RPM } from '../../../player/cadenceCollapse';
import { describeHeartRateLoss } from '../sensors/sensorText';
import { useAvailabilityAlert } from '../sensors/useAvailabilityAlert';
import { useObservedState } from '../useObservedState';

/** Returns the StatusBanner props of the most important current problem, or null. */
export function useRideAlert(session, sensors) {
  const { t } = useTranslation('player');
  const availabilityAlert = useAvailabilityAlert(sensors);
  const hasSaveFailed = useObservedState(session, state => state.hasSaveFailed);
  const isAutoPaused = useObservedState(session, state => state.isAutoPaused);
  const isErgEased = useObservedState(session, state => state.isErgEased);
  const heartRateLoss = useObservedState(session, state => state.heartRateLoss);
  const hasErgFault = useObservedState(sensors, state => some(state.connections, 'hasErgFault'));
  const droppedKind = useObservedState(
    sensors,
    state => find(state.connections, { status: 'reconnecting' })?.kind,
  );

  const isCoveredByFallback =
    heartRateLoss?.fallbackKind && heartRateLoss.silentKind === droppedKind;
  const describeAlert = (name, values) => ({
    title: t(`alerts.${name}.title`, values),
    message: t(`alerts.${name}.message`, values),
  });

  if (hasSaveFailed) return { tone: 'error', ...describeAlert('saveFailed') };
  if (availabilityAlert) return availabilityAlert;
  if (isAutoPaused) return { icon: Pause, ...describeAlert('autoPaused') };
  if (isErgEased) return describeAlert('ergEased', { cadence: RECOVERY_CADENCE_RPM });
  if (droppedKind && !isCoveredByFallback) {
    return { icon: BluetoothSearching, ...describeAlert('dropped', { kind: droppedKind }) };
  }
  if (hasErgFault) return describeAlert('ergFault');
  return heartRateLoss && { icon: HeartOff, ...describeHeartRateLoss(heartRateLoss) };
}
