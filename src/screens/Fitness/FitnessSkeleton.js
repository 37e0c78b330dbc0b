import { range } from 'lodash-es';
import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../components';
import { useStyles, useTheme } from '../../theme';

const METRIC_COUNT = 3;

export function FitnessSkeleton() {
  const { radii, sizes } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <SkeletonGroup style={styles.sections}>
      <View style={styles.metrics}>
        {range(METRIC_COUNT).map(index => (
          <View key={index} style={styles.metric}>
            <Skeleton width="60%" height={12} />
            <Skeleton width="48%" height={36} />
            <Skeleton width="76%" height={12} />
          </View>
        ))}
      </View>
      <Skeleton height={300} radius={radii.card} />
      <Skeleton height={sizes.minTouchTarget} radius={radii.full} />
      <Skeleton width="72%" height={36} />
    </SkeletonGroup>
  );
}

const createStyles = ({ spacing }) => ({
  sections: { gap: spacing[16] },
  metrics: { flexDirection: 'row' },
  metric: { flex: 1, gap: spacing[8] },
});
