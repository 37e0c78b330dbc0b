import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useReducedMotion, useTheme } from '../../theme';

const MIN_PULSE_OPACITY = 0.55;
const REPEAT_FOREVER = -1;

/** Pulses its Skeleton descendants together, and announces them as one loading indicator. */
export function SkeletonGroup({ style, children }) {
  const { t } = useTranslation();
  const { skeletonPulseMs } = useTheme().motion;
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) {
      const fade = withTiming(MIN_PULSE_OPACITY, { duration: skeletonPulseMs / 2 });
      opacity.set(withRepeat(fade, REPEAT_FOREVER, true));
    }
  }, [isMotionReduced, opacity, skeletonPulseMs]);

  return (
    <Animated.View
      accessible
      aria-busy
      role="progressbar"
      accessibilityLabel={t('loading')}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function Skeleton({ width, height, radius, style }) {
  const { colors, radii } = useTheme();
  const borderRadius = radius ?? radii.chart;

  return (
    <View
      style={[{ width, height, borderRadius, backgroundColor: colors.backgroundControl }, style]}
    />
  );
}
