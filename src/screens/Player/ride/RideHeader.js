import { uniq } from 'lodash-es';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { selectHasErgTrainer } from '../../../bluetooth/sensorManager';
import { Icon, Toggle, Touchable, useHasShortLines } from '../../../components';
import { usePlayerSettings } from '../../../data/player';
import { joinDetails } from '../../../format';
import { isStrengthSession } from '../../../player/recording';
import { useStyles } from '../../../theme';
import { MuteButton } from '../MuteButton';
import { useObservedState } from '../useObservedState';
import { IsCompactContext } from './IsCompactContext';
import { RideText } from './RideText';

const MAX_NAMED_SENSOR_COUNT = 2;

export function RideHeader({ session, sensors, onSensorsPress }) {
  const { t } = useTranslation('player');
  const styles = useStyles(createStyles);
  const [{ isErgEnabled }, updateSettings] = usePlayerSettings();
  const workout = useObservedState(session, state => state.workout);
  const hasErgTarget = useObservedState(session, state => state.targets.ergPowerW !== null);
  const hasErgTrainer = useObservedState(sensors, selectHasErgTrainer);

  return (
    <View style={styles.row}>
      <View style={styles.leading}>
        {isStrengthSession(workout) ? (
          <RideText variant="headline" tone="muted">
            {workout.name}
          </RideText>
        ) : (
          <SensorsButton sensors={sensors} onPress={onSensorsPress} />
        )}
      </View>
      <MuteButton />
      {hasErgTrainer && hasErgTarget && (
        <View style={[styles.pill, styles.ergPill]}>
          <RideText variant="headline" weight="bold">
            {t('ride.erg')}
          </RideText>
          <Toggle
            value={isErgEnabled}
            accessibilityLabel={t('ride.erg')}
            onChange={value => updateSettings({ isErgEnabled: value })}
          />
        </View>
      )}
    </View>
  );
}

function SensorsButton({ sensors, onPress }) {
  const { t } = useTranslation('player');
  const styles = useStyles(createStyles);
  const isCompact = useContext(IsCompactContext);
  const hasShortLines = useHasShortLines();
  const connections = Object.values(useObservedState(sensors, state => state.connections));

  const connected = connections.filter(({ status }) => status === 'connected');
  const summary =
    joinDetails(uniq(connected.map(({ kind }) => t(`kinds.${kind}.shortName`)))) ||
    t('sensors.none');
  const count = connected.length;
  const label = count > MAX_NAMED_SENSOR_COUNT ? t('sensors.count', { count }) : summary;
  const pairedTone = count === connections.length ? 'success' : 'warning';

  return (
    <Touchable
      accessibilityLabel={t('sensors.open', { summary })}
      onPress={onPress}
      style={[styles.pill, styles.shrinkable]}
    >
      <Icon icon={Bluetooth} size={18} tone={connections.length > 0 ? pairedTone : 'muted'} />
      <RideText variant="headline" weight="bold" style={styles.shrinkable}>
        {(isCompact || hasShortLines) && count > 1 ? count : label}
      </RideText>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[8] },
  leading: { flex: 1, flexDirection: 'row' },
  pill: {
    minHeight: sizes.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[10],
    paddingHorizontal: spacing[14],
    borderRadius: radii.full,
    backgroundColor: colors.backgroundTranslucent,
  },
  ergPill: { paddingRight: spacing[8] },
  shrinkable: { flexShrink: 1 },
});
