import { clamp } from 'lodash-es';
import { useEffect } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { useTheme } from '../../theme';
import { useMeasuredSize } from '../layout/useMeasuredSize';
import { useScrubGesture } from './useScrubGesture';

function Reveal({ children }) {
  const { chartRevealMs } = useTheme().motion;
  const opacity = useSharedValue(0);
  const revealStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(1, { duration: chartRevealMs }));
  }, [chartRevealMs, opacity]);

  return <Animated.View style={revealStyle}>{children}</Animated.View>;
}

function ScrubArea({ width, onScrub, children }) {
  const gesture = useScrubGesture(x => onScrub(x === null ? null : clamp(x, 0, width), width));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}

/**
 * An SVG surface that fills its parent's width unless `width` is set. `children` is a function
 * from that width to SVG elements. `onScrub(x, width)` receives null for `x` on release.
 */
export function ChartCanvas({
  width: fixedWidth,
  height,
  accessibilityLabel,
  isAnimated = true,
  onScrub,
  children,
}) {
  const { width: measuredWidth, onLayout } = useMeasuredSize();

  const width = fixedWidth ?? measuredWidth;
  const Container = isAnimated ? Reveal : View;
  const drawing = width > 0 && (
    <Container>
      <Svg width={width} height={height}>
        {children(width)}
      </Svg>
    </Container>
  );

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={accessibilityLabel}
      onLayout={fixedWidth ? undefined : onLayout}
      style={{ width: fixedWidth, height }}
    >
      {onScrub ? (
        <ScrubArea width={width} onScrub={onScrub}>
          {drawing}
        </ScrubArea>
      ) : (
        drawing
      )}
    </View>
  );
}
