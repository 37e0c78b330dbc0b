import { useTranslation } from 'react-i18next';

import { Field, SegmentedControl } from '../../../components';
import { usePlayerSettings } from '../../../data/player';
import { POWER_SOURCE_KINDS } from '../../../player/sensorSelection';
import { useObservedState } from '../useObservedState';
import { getSensorName } from './sensorText';

export function PowerSourcePicker({ sensors }) {
  const { t } = useTranslation('player');
  const [{ pairedSensors, powerSourceId }, updateSettings] = usePlayerSettings();
  const connections = useObservedState(sensors, state => state.connections);

  const sources = POWER_SOURCE_KINDS.flatMap(kind =>
    pairedSensors.filter(({ id }) => connections[id]?.kind === kind),
  );
  const selectedSource = sources.find(({ id }) => id === powerSourceId) ?? sources[0];

  if (sources.length < 2) {
    return null;
  }

  return (
    <Field label={t('sensors.powerSource')} hint={t('sensors.powerSourceHint')}>
      <SegmentedControl
        accessibilityLabel={t('sensors.powerSource')}
        options={sources.map(sensor => ({ value: sensor.id, label: getSensorName(sensor) }))}
        value={selectedSource.id}
        onChange={sensorId => updateSettings({ powerSourceId: sensorId })}
      />
    </Field>
  );
}
