import { useTranslation } from 'react-i18next';

import { ListGroup, StatusBanner } from '../../../components';
import { usePlayerSettings } from '../../../data/player';
import { useObservedState } from '../useObservedState';
import { NearbySensors } from './NearbySensors';
import { PairedSensorRow } from './PairedSensorRow';
import { PowerSourcePicker } from './PowerSourcePicker';
import { useAvailabilityAlert } from './useAvailabilityAlert';

export function SensorPairing({ session, sensors }) {
  const { t } = useTranslation('player');
  const [{ pairedSensors }, updateSettings] = usePlayerSettings();
  const availabilityAlert = useAvailabilityAlert(sensors);
  const canScan = useObservedState(sensors, state => state.availability === 'on');

  const pairSensor = sensor => updateSettings({ pairedSensors: [...pairedSensors, sensor] });
  const forgetSensor = sensor =>
    updateSettings({ pairedSensors: pairedSensors.filter(({ id }) => id !== sensor.id) });

  return (
    <>
      {availabilityAlert && <StatusBanner {...availabilityAlert} />}
      {pairedSensors.length > 0 && (
        <ListGroup title={t('sensors.paired')}>
          {pairedSensors.map(sensor => (
            <PairedSensorRow
              key={sensor.id}
              session={session}
              sensors={sensors}
              sensor={sensor}
              onForget={() => forgetSensor(sensor)}
            />
          ))}
        </ListGroup>
      )}
      <PowerSourcePicker sensors={sensors} />
      {canScan && (
        <NearbySensors sensors={sensors} pairedSensors={pairedSensors} onPair={pairSensor} />
      )}
    </>
  );
}
