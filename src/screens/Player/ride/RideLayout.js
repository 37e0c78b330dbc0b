import { StatusBar, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DENSE_MAX_FONT_SCALE, Glow, StatusBanner } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { useObservedState } from '../useObservedState';
import { IsCompactContext } from './IsCompactContext';
import { LiveMetrics } from './LiveMetrics';
import { RideControls } from './RideControls';
import { RideHeader } from './RideHeader';
import { StepTimer } from './StepTimer';
import { TargetCard } from './TargetCard';
import { useRideAlert } from './useRideAlert';
import { WorkoutProgress } from './WorkoutProgress';

const MIN_REGULAR_HEIGHTS = { portrait: 740, landscape: 380 };

/** Fits the ride on one screen without scrolling: the large numbers shrink when space runs out. */
export function RideLayout({ session, sensors, onSensorsPress, onEndPress }) {
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { fontScale, width, height } = useWindowDimensions();
  const alert = useRideAlert(session, sensors);
  const isTimerOnly = useObservedState(session, state => state.measuredMetrics.length === 0);

  const isLandscape = width > height;
  const isCompact = height < MIN_REGULAR_HEIGHTS[isLandscape ? 'landscape' : 'portrait'];
  const hasRoomForBanner = !isLandscape && !isCompact;
  const sideInset = Math.max(
    insets.left,
    insets.right,
    isCompact ? spacing[14] : spacing.screenInset,
  );
  const padding = {
    paddingTop: Math.max(insets.top, spacing[8]) + spacing[4],
    paddingBottom: Math.max(insets.bottom, spacing[10]),
    paddingHorizontal: sideInset,
  };
  const columnStyle = [styles.column, isCompact && styles.compactColumn];

  const metrics = isTimerOnly ? (
    <TargetCard session={session} hasDetails />
  ) : (
    <LiveMetrics session={session} />
  );
  const banner =
    alert &&
    (isCompact || fontScale > DENSE_MAX_FONT_SCALE ? (
      <StatusBanner
        {...alert}
        icon={null}
        message={null}
        maxFontScale={isCompact ? 1 : DENSE_MAX_FONT_SCALE}
      />
    ) : (
      <StatusBanner {...alert} />
    ));

  return (
    <IsCompactContext value={isCompact}>
      <View style={[styles.screen, padding]}>
        <StatusBar barStyle="light-content" />
        <ZoneGlow session={session} />
        <View style={columnStyle}>
          <RideHeader session={session} sensors={sensors} onSensorsPress={onSensorsPress} />
          {hasRoomForBanner && banner}
          <StepTimer session={session} isProminent={isTimerOnly && !isLandscape} />
          {!isLandscape && metrics}
          <WorkoutProgress session={session} chartReplacement={hasRoomForBanner ? null : banner} />
          <RideControls session={session} onEndPress={onEndPress} />
        </View>
        {isLandscape && <View style={[columnStyle, styles.metricsColumn]}>{metrics}</View>}
      </View>
    </IsCompactContext>
  );
}

function ZoneGlow({ session }) {
  const { zoneColors } = useTheme();
  const zoneIndex = useObservedState(session, state => state.step.zoneIndex);

  return <Glow preset="top" color={zoneColors[zoneIndex]} />;
}

const createStyles = ({ colors, spacing }) => ({
  screen: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing[24],
    backgroundColor: colors.backgroundBase,
  },
  column: { flex: 1, justifyContent: 'space-between', gap: spacing[8] },
  compactColumn: { gap: spacing[4] },
  metricsColumn: { justifyContent: 'center' },
});
