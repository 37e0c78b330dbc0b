import { differenceBy } from 'lodash-es';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform } from 'react-native';

import { ListGroup, ListRow, StatusBanner, Text } from '../../../components';
import { useTheme } from '../../../theme';
import { useObservedState } from '../useObservedState';
import { SensorIcon } from './SensorIcon';
import { getSensorName } from './sensorText';

/** Scans while it is mounted, and lists the sensors that are not paired. */
export function NearbySensors({ sensors, pairedSensors, onPair }) {
  const { t } = useTranslation('player');
  const { colors } = useTheme();
  const discoveredSensors = useObservedState(sensors, state => state.discoveredSensors);
  const hasScanFailed = useObservedState(sensors, state => state.hasScanFailed);

  useEffect(() => {
    sensors.startScan();
    return () => sensors.stopScan();
  }, [sensors]);

  if (hasScanFailed) {
    return (
      <StatusBanner
        tone="error"
        title={t('sensors.scanFailedTitle')}
        message={t('sensors.scanFailedMessage', { context: Platform.OS })}
        actionLabel={t('common:actions.retry')}
        onActionPress={() => sensors.startScan()}
      />
    );
  }

  return (
    <ListGroup title={t('sensors.nearby')} footnote={t('sensors.scanHint')}>
      {differenceBy(discoveredSensors, pairedSensors, 'id').map(sensor => (
        <ListRow
          key={sensor.id}
          leading={<SensorIcon kind={sensor.kind} />}
          title={getSensorName(sensor)}
          subtitle={t(`kinds.${sensor.kind}.name`)}
          trailing={
            <Text variant="headline" tone="brand">
              {t('sensors.pair')}
            </Text>
          }
          hasChevron={false}
          accessibilityLabel={t('sensors.pairNamed', { name: getSensorName(sensor) })}
          onPress={() => onPair(sensor)}
        />
      ))}
      <ListRow
        title={t('sensors.scanning')}
        tone="muted"
        trailing={<ActivityIndicator color={colors.foregroundMuted} />}
      />
    </ListGroup>
  );
}
