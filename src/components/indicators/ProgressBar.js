import { clamp } from 'lodash-es';
import { View } from 'react-native';

import { useStyles } from '../../theme';

/** `progress` is a fraction from 0 to 1. */
export function ProgressBar({ progress, color, height = 6, accessibilityLabel, style }) {
  const styles = useStyles(createStyles);
  const percent = clamp(progress, 0, 1) * 100;

  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { height }, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }, color && { backgroundColor: color }]} />
    </View>
  );
}

const createStyles = ({ colors, radii }) => ({
  track: {
    borderRadius: radii.full,
    backgroundColor: colors.backgroundControl,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.full, backgroundColor: colors.chartFitness },
});
