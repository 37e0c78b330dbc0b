import { View } from 'react-native';

import { useStyles } from '../../theme';

export function StepProgress({ count, completedCount, accessibilityLabel }) {
  const styles = useStyles(createStyles);

  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={count}
      aria-valuenow={completedCount}
      style={styles.row}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.segment, index < completedCount && styles.completed]} />
      ))}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing[4] },
  segment: {
    flexGrow: 1,
    width: spacing[10],
    height: spacing[4],
    borderRadius: radii.full,
    backgroundColor: colors.backgroundControl,
  },
  completed: { backgroundColor: colors.chartFitness },
});
