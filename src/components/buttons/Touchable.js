import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useReducedMotion, useTheme } from '../../theme';

const PRESSED_OPACITY = 0.7;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The app's only pressable. It scales down while pressed, or fades under Reduce Motion. */
export function Touchable({ isDisabled, role = 'button', style, ...pressableProps }) {
  const { pressMs, pressScale } = useTheme().motion;
  const isMotionReduced = useReducedMotion();
  const pressProgress = useSharedValue(0);
  const pressedStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: 1 - pressProgress.get() * (1 - PRESSED_OPACITY) }
      : { transform: [{ scale: 1 - pressProgress.get() * (1 - pressScale) }] },
  );

  const animatePress = target => pressProgress.set(withTiming(target, { duration: pressMs }));

  return (
    <AnimatedPressable
      role={role}
      disabled={isDisabled}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, pressedStyle]}
      {...pressableProps}
    />
  );
}
