import { clamp } from 'lodash-es';
import { useContext } from 'react';
import { View } from 'react-native';

import { useStyles } from '../../../theme';
import { IsCompactContext } from './IsCompactContext';

const TARGET_WIDTH_PCT = 40;
const SIDE_WIDTH_PCT = (100 - TARGET_WIDTH_PCT) / 2;
const MARKER_MARGIN_PCT = 1;
const MARKER_WIDTH = 16;

function computeMarkerPct(value, { low, high }) {
  const offsetPct = (TARGET_WIDTH_PCT * (value - low)) / Math.max(high - low, 1);
  return clamp(SIDE_WIDTH_PCT + offsetPct, MARKER_MARGIN_PCT, 100 - MARKER_MARGIN_PCT);
}

export function RangeGauge({ value, range, rangeStatus }) {
  const styles = useStyles(createStyles);
  const isCompact = useContext(IsCompactContext);

  return (
    <View aria-hidden style={[styles.gauge, isCompact && styles.compactGauge]}>
      <View style={[styles.segment, rangeStatus === 'low' && styles.exceededSegment]} />
      <View style={[styles.segment, styles.targetSegment]} />
      <View style={[styles.segment, rangeStatus === 'high' && styles.exceededSegment]} />
      {value !== null && (
        <View style={[styles.markerGap, { left: `${computeMarkerPct(value, range)}%` }]}>
          <View style={styles.marker} />
        </View>
      )}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  gauge: { height: 28, flexDirection: 'row', alignItems: 'center', gap: spacing[2] },
  compactGauge: { height: 16 },
  segment: {
    flex: SIDE_WIDTH_PCT,
    height: '50%',
    borderRadius: radii.full,
    backgroundColor: colors.backgroundControl,
  },
  targetSegment: { flex: TARGET_WIDTH_PCT, backgroundColor: colors.successForeground },
  exceededSegment: { backgroundColor: colors.warningForeground },
  markerGap: {
    position: 'absolute',
    width: MARKER_WIDTH,
    height: '100%',
    marginLeft: -MARKER_WIDTH / 2,
    paddingHorizontal: spacing[4],
    backgroundColor: colors.backgroundBase,
  },
  marker: { flex: 1, borderRadius: radii.full, backgroundColor: colors.foregroundOnFill },
});
