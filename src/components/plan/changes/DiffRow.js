import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, computeSharedScale, DENSE_MAX_FONT_SCALE, Icon, IntervalChart, Text } from '../..';
import { useToday } from '../../../data/useToday';
import { formatNearbyDate, formatRelativeDate } from '../../../format';
import { useStyles } from '../../../theme';
import { formatTimeAndLoad } from '../formatTimeAndLoad';

const CHART_HEIGHT = 36;

const BADGES_BY_KIND = {
  added: { icon: Plus, tone: 'success' },
  removed: { icon: Minus, tone: 'error' },
  skipped: { icon: SkipForward, tone: 'warning' },
  moved: { icon: ArrowRight },
  shortened: { icon: TrendingDown },
  eased: { icon: TrendingDown },
  lengthened: { icon: TrendingUp },
  changed: { icon: Repeat },
};

function WorkoutVersion({ workout, scale, isReplaced, isNameKept }) {
  const { t } = useTranslation('planChanges');
  const styles = useStyles(createStyles);

  const chart =
    workout?.profile.length > 0 ? (
      <IntervalChart
        steps={workout.profile}
        size="row"
        height={CHART_HEIGHT}
        scale={scale}
        isMuted={isReplaced}
      />
    ) : (
      <View style={styles.emptyChart} />
    );

  return (
    <View style={styles.version}>
      {scale && chart}
      {workout ? (
        <View accessible accessibilityHint={isReplaced ? t('diff.before') : t('diff.after')}>
          <Text
            variant="headline"
            weight={isReplaced ? 'medium' : 'bold'}
            tone={isReplaced ? 'muted' : 'default'}
            maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
            style={isReplaced && !isNameKept && styles.replaced}
          >
            {workout.name}
          </Text>
          <Text
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
            style={isNameKept && styles.replaced}
          >
            {formatTimeAndLoad(workout)}
          </Text>
        </View>
      ) : (
        <Text variant="headline" weight="medium" tone="muted">
          {t('diff.noWorkout')}
        </Text>
      )}
    </View>
  );
}

/** The workout of `row` before and after the change, side by side. */
export function WorkoutVersions({ row }) {
  const styles = useStyles(createStyles);

  const profiles = [row.before?.profile, row.after?.profile].filter(steps => steps?.length > 0);
  const scale = profiles.length > 0 ? computeSharedScale(...profiles) : null;
  const isNameKept = row.before?.name === row.after?.name;

  return (
    <View style={styles.versions}>
      <WorkoutVersion workout={row.before} scale={scale} isReplaced isNameKept={isNameKept} />
      <View style={scale && styles.arrowBesideCharts}>
        <Icon icon={ArrowRight} size={16} tone="muted" />
      </View>
      <WorkoutVersion workout={row.after} scale={scale} />
    </View>
  );
}

/** `row` comes from buildDiffRows. `children` follow its workouts. */
export function DiffRow({ row, children }) {
  const { t } = useTranslation('planChanges');
  const today = useToday();
  const styles = useStyles(createStyles);

  const day = row.movedFrom && formatNearbyDate(row.movedFrom, row.date);

  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <Text variant="headline">
          {formatRelativeDate(row.date, today, 'weekdayDayMonthShort')}
        </Text>
        <Badge label={t(`diff.kinds.${row.kind}`, { day })} {...BADGES_BY_KIND[row.kind]} />
      </View>
      <WorkoutVersions row={row} />
      {children}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  row: { gap: spacing[10] },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing[6],
  },
  versions: { flexDirection: 'row', gap: spacing[10] },
  version: { flex: 1, gap: spacing[6] },
  arrowBesideCharts: { marginTop: CHART_HEIGHT - spacing[4] },
  emptyChart: {
    height: CHART_HEIGHT,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.chartNeutral,
    borderRadius: radii.chart,
  },
  replaced: { textDecorationLine: 'line-through' },
});
