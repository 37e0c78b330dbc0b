import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { useMeasuredSize, useSvgId, VerticalGradient } from '..';
import { useTheme } from '../../theme';

// One bar per zone, as fractions of the baseline's width and of the illustration's height.
const BARS = [
  { x: -0.1, width: 0.235, height: 0.2 },
  { x: 0.148, width: 0.198, height: 0.31 },
  { x: 0.36, width: 0.168, height: 0.44 },
  { x: 0.542, width: 0.14, height: 0.57 },
  { x: 0.696, width: 0.115, height: 0.71 },
  { x: 0.825, width: 0.092, height: 0.85 },
  { x: 0.931, width: 0.069, height: 1 },
];
const SKEW_DEGREES = 15;
const SKEW_SLOPE = Math.tan((SKEW_DEGREES * Math.PI) / 180);
const BAR_RADIUS = 10;

// The open keyboard leaves less than this, and the bars would be slivers.
const MIN_HEIGHT = 56;

function ZoneBar({ color, ...rectProps }) {
  const gradientId = useSvgId();

  return (
    <>
      <VerticalGradient id={gradientId} color={color} bottomOpacity={0.8} />
      <Rect {...rectProps} rx={BAR_RADIUS} fill={`url(#${gradientId})`} />
    </>
  );
}

export function ZoneIllustration({ style }) {
  const { spacing, zoneColors } = useTheme();
  const { width, height, onLayout } = useMeasuredSize();

  const baselineWidth = width - spacing.heroInset - height * SKEW_SLOPE;

  return (
    <View aria-hidden style={style} onLayout={onLayout}>
      {height >= MIN_HEIGHT && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <G transform={`translate(0 ${height}) skewX(${-SKEW_DEGREES})`}>
            {BARS.map((bar, zoneIndex) => (
              <ZoneBar
                key={bar.x}
                color={zoneColors[zoneIndex]}
                x={bar.x * baselineWidth}
                y={-bar.height * height}
                width={bar.width * baselineWidth}
                height={bar.height * height}
              />
            ))}
          </G>
        </Svg>
      )}
    </View>
  );
}
