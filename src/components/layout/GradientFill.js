import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useSvgId } from '../charts/useSvgId';
import { VerticalGradient } from '../charts/VerticalGradient';

/** Fills its parent with a VerticalGradient. */
export function GradientFill({ style, ...gradientProps }) {
  const gradientId = useSvgId();

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <VerticalGradient id={gradientId} {...gradientProps} />
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'none' },
});
