import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../components';
import { INTENSITY_RANGE_PCT } from '../../../player/rideSession';
import { useStyles } from '../../../theme';
import { useObservedState } from '../useObservedState';

const STEP_PCT = 2;

// A test has a fixed protocol, and an effort by feel has only its ERG target to scale.
const selectIsAdjustable = ({ workout, targets }) =>
  !workout.testKind && (targets.metric !== 'rpe' || targets.ergPowerW !== null);

/** Puts buttons that lower and raise every target on either side of `children`. */
export function IntensityControl({ session, children }) {
  const { t } = useTranslation('player');
  const styles = useStyles(createStyles);
  const intensityPct = useObservedState(session, state => state.intensityPct);
  const isAdjustable = useObservedState(session, selectIsAdjustable);

  if (!isAdjustable) {
    return <View style={styles.fixedLabel}>{children}</View>;
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon={Minus}
        variant="translucent"
        accessibilityLabel={t('ride.lowerIntensity')}
        isDisabled={intensityPct === INTENSITY_RANGE_PCT.min}
        onPress={() => session.adjustIntensity(-STEP_PCT)}
      />
      <View style={styles.label}>{children}</View>
      <IconButton
        icon={Plus}
        variant="translucent"
        accessibilityLabel={t('ride.raiseIntensity')}
        isDisabled={intensityPct === INTENSITY_RANGE_PCT.max}
        onPress={() => session.adjustIntensity(STEP_PCT)}
      />
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[4] },
  label: { flex: 1 },
  fixedLabel: { paddingVertical: spacing[4] },
});
