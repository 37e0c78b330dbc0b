import { View } from 'react-native';

import { useStyles } from '../../theme';
import { Card } from '../cards/Card';
import { Skeleton, SkeletonGroup } from './Skeleton';

const WEEK_BAR_HEIGHTS = [26, 31, 36, 20, 26, 31, 36, 20, 26, 31, 36, 20, 26, 31, 36, 20];
const CHART_BAR_HEIGHTS = [46, 66, 94, 46, 94, 46, 94, 44];
const ROW_COUNTS = { list: 6, detail: 3, dashboard: 2 };

function BarsSkeleton({ heights }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.bars}>
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} style={styles.fill} />
      ))}
    </View>
  );
}

function HeroSkeleton() {
  const styles = useStyles(createStyles);

  return (
    <Card style={styles.hero}>
      <Skeleton width="40%" height={12} />
      <Skeleton width="64%" height={28} />
      <BarsSkeleton heights={CHART_BAR_HEIGHTS} />
      <View style={styles.row}>
        <Skeleton width="16%" height={34} />
        <Skeleton width="16%" height={34} />
        <Skeleton width="16%" height={34} />
        <Skeleton width="32%" height={44} style={styles.button} />
      </View>
    </Card>
  );
}

function RowSkeleton() {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.row}>
      <Skeleton width={36} height={40} />
      <Card style={styles.rowCard}>
        <Skeleton width="52%" height={13} />
        <Skeleton width="72%" height={11} />
      </Card>
    </View>
  );
}

/** `variant` is 'list' (rows), 'detail' (a chart, then rows) or 'dashboard' (the Plan layout). */
export function LoadingPlaceholder({ variant = 'list' }) {
  const styles = useStyles(createStyles);

  return (
    <SkeletonGroup style={styles.sections}>
      {variant === 'dashboard' && <BarsSkeleton heights={WEEK_BAR_HEIGHTS} />}
      {variant !== 'list' && (
        <>
          <HeroSkeleton />
          <Skeleton width="32%" height={20} />
        </>
      )}
      <View style={styles.rows}>
        {Array.from({ length: ROW_COUNTS[variant] }, (_, index) => (
          <RowSkeleton key={index} />
        ))}
      </View>
    </SkeletonGroup>
  );
}

const createStyles = ({ radii, spacing }) => ({
  sections: { gap: spacing[24] },
  fill: { flex: 1 },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing[4],
    marginVertical: spacing[6],
  },
  hero: { gap: spacing[10], padding: spacing.heroInset, borderRadius: radii.hero },
  button: { marginLeft: 'auto', borderRadius: radii.full },
  rows: { gap: spacing.listGap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[12] },
  rowCard: { flex: 1, gap: spacing[8] },
});
