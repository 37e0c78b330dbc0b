import { Skeleton, SkeletonGroup } from '../../components';
import { useStyles } from '../../theme';

const DIAL_SIZE = 216;

export function CallSkeleton() {
  const styles = useStyles(createStyles);

  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton width={DIAL_SIZE} height={DIAL_SIZE} radius={DIAL_SIZE / 2} />
      <Skeleton width="56%" height={28} />
    </SkeletonGroup>
  );
}

const createStyles = ({ spacing }) => ({
  group: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing[32] },
});
