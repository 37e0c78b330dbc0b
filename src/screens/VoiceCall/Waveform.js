import { useEffect } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedProps,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { useReducedMotion, useTheme } from '../../theme';

const BAR_COUNT = 84;
const BAR_WIDTH = 4;
const MIN_BAR_LENGTH = 0.1;
const CYCLE_DURATION_MS = 6000;
const FULL_TURN_RAD = 2 * Math.PI;
const REPEAT_FOREVER = -1;

const AnimatedPath = Animated.createAnimatedComponent(Path);

// Whole multiples of the angle and phase make the shape continuous around the ring and the loop.
function buildBarsPath(innerRadius, maxLength, phase) {
  'worklet';
  let path = '';
  for (let index = 0; index < BAR_COUNT; index += 1) {
    const angle = (index / BAR_COUNT) * FULL_TURN_RAD;
    const level = Math.abs(Math.sin(4 * angle + 3 * phase) + Math.sin(7 * angle - 2 * phase)) / 2;
    const outerRadius = innerRadius + MIN_BAR_LENGTH + level * maxLength;
    const x = Math.cos(angle);
    const y = Math.sin(angle);
    path += `M${(x * innerRadius).toFixed(2)} ${(y * innerRadius).toFixed(2)}`;
    path += `L${(x * outerRadius).toFixed(2)} ${(y * outerRadius).toFixed(2)}`;
  }
  return path;
}

/** A decorative ring of bars around the SVG origin. With a `maxLength` of 0 it is a ring of dots. */
export function Waveform({ innerRadius, maxLength, color }) {
  const { chartRevealMs } = useTheme().motion;
  const isMotionReduced = useReducedMotion();
  const phase = useSharedValue(0);
  const length = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    d: buildBarsPath(innerRadius, length.get(), phase.get()),
  }));

  const isMoving = maxLength > 0 && !isMotionReduced;

  useEffect(() => {
    length.set(withTiming(maxLength, { duration: chartRevealMs }));
  }, [chartRevealMs, length, maxLength]);

  useEffect(() => {
    if (!isMoving) return undefined;
    const options = { duration: CYCLE_DURATION_MS, easing: Easing.linear };
    phase.set(withRepeat(withTiming(phase.get() + FULL_TURN_RAD, options), REPEAT_FOREVER));
    return () => cancelAnimation(phase);
  }, [isMoving, phase]);

  return (
    <AnimatedPath
      animatedProps={animatedProps}
      stroke={color}
      strokeWidth={BAR_WIDTH}
      strokeLinecap="round"
    />
  );
}
