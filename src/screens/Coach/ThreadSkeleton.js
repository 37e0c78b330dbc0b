import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../components';
import { useStyles, useTheme } from '../../theme';

const BUBBLE_WIDTHS = ['70%', '52%'];

export function ThreadSkeleton() {
  const { radii } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <SkeletonGroup style={styles.thread}>
      {BUBBLE_WIDTHS.map(width => (
        <View key={width} style={styles.exchange}>
          <Skeleton width={width} height={48} radius={radii.card} style={styles.bubble} />
          <Skeleton width="20%" height={12} />
          <Skeleton width="100%" height={14} />
          <Skeleton width="92%" height={14} />
          <Skeleton width="60%" height={14} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const createStyles = ({ spacing }) => ({
  thread: { gap: spacing[24], paddingTop: spacing[12] },
  exchange: { gap: spacing[10] },
  bubble: { alignSelf: 'flex-end', marginBottom: spacing[8] },
});
