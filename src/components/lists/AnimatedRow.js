import { useEffect, useRef } from 'react';
import Animated, {
  LinearTransition,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../../theme';

/** Slides to a new position in its list, and fades its content in when `contentKey` changes. */
export function AnimatedRow({ contentKey, onLayout, children }) {
  const { layoutMs } = useTheme().motion;
  const previousKeyRef = useRef(contentKey);
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (contentKey !== previousKeyRef.current) {
      previousKeyRef.current = contentKey;
      opacity.set(0);
      opacity.set(withTiming(1, { duration: layoutMs, reduceMotion: ReduceMotion.Never }));
    }
  }, [contentKey, layoutMs, opacity]);

  return (
    <Animated.View layout={LinearTransition.duration(layoutMs)} onLayout={onLayout}>
      <Animated.View style={fadeStyle}>{children}</Animated.View>
    </Animated.View>
  );
}
