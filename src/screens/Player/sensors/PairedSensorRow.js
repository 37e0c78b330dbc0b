import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow } from '../../../components';
import { formatNumber } from '../../../format';
import { useObservedState } from '../useObservedState';
import { SensorIcon } from './SensorIcon';
import { formatConnection, getSensorName } from './sensorText';

const METRICS_BY_KIND = {
  trainer: 'power',
  powerMeter: 'power',
  watch: 'heartRate',
  heartRateMonitor: 'heartRate',
  cadenceSensor: 'cadence',
};

export function PairedSensorRow({ session, sensors, sensor, onForget }) {
  const { t } = useTranslation('player');
  const connection = useObservedState(sensors, state => state.connections[sensor.id]);
  const values = useObservedState(session, state => state.valuesBySensor[sensor.id]);

  const { kind } = connection ?? sensor;
  const metric = METRICS_BY_KIND[kind];
  const value = values?.[metric] ?? null;
  const valueText = value !== null && t(`metrics.${metric}.value`, { value: formatNumber(value) });
  const name = getSensorName(sensor);
  const isConnected = connection?.status === 'connected';

  return (
    <ListRow
      leading={<SensorIcon kind={kind} tone={isConnected ? 'success' : 'warning'} />}
      title={name}
      subtitle={formatConnection(connection, valueText)}
      trailing={
        <IconButton
          icon={X}
          variant="textMuted"
          accessibilityLabel={t('sensors.forget', { name })}
          onPress={onForget}
        />
      }
    />
  );
}
