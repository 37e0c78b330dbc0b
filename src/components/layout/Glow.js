import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '../../theme';
import { useSvgId } from '../charts/useSvgId';

// Centres and radii are percentages of the parent's width and height.
const PRESETS = {
  heroCard: [{ cx: 100, cy: 0, rx: 78, ry: 72, opacity: 0.36 }],
  heroScreen: [{ cx: 96, cy: 12, rx: 76, ry: 72, opacity: 0.38 }],
  corner: [{ cx: 90, cy: 0, rx: 80, ry: 26, opacity: 0.2 }],
  top: [{ cx: 50, cy: 0, rx: 85, ry: 26, opacity: 0.26 }],
  signIn: [{ cx: 88, cy: 26, rx: 92, ry: 38, opacity: 0.52 }],
  onboarding: [{ cx: 95, cy: 47, rx: 75, ry: 32, opacity: 0.2 }],
  paywall: [{ cx: 86, cy: 16, rx: 90, ry: 32, opacity: 0.42 }],
  illustration: [{ cx: 58, cy: 50, rx: 50, ry: 50, opacity: 0.22, colorToken: 'glowSky' }],
  coach: [
    { cx: 45, cy: 0, rx: 66, ry: 20, opacity: 0.4, colorToken: 'glowSky' },
    { cx: 92, cy: 2, rx: 42, ry: 15, opacity: 0.28, colorToken: 'glowViolet' },
  ],
  call: [
    { cx: 50, cy: 35, rx: 80, ry: 36, opacity: 0.62 },
    { cx: 74, cy: 23, rx: 42, ry: 19, opacity: 0.24, colorToken: 'glowViolet' },
  ],
};

function GlowEllipse({ color, colorToken = 'glowBrand', opacity, ...geometry }) {
  const { colors } = useTheme();
  const gradientId = useSvgId();
  const stopColor = color ?? colors[colorToken];

  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={stopColor} stopOpacity={opacity} />
          <Stop offset={0.25} stopColor={stopColor} stopOpacity={opacity * 0.8} />
          <Stop offset={0.5} stopColor={stopColor} stopOpacity={opacity * 0.4} />
          <Stop offset={0.75} stopColor={stopColor} stopOpacity={opacity * 0.12} />
          <Stop offset={1} stopColor={stopColor} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse {...geometry} fill={`url(#${gradientId})`} />
    </>
  );
}

/** Fills its parent with the radial gradients of `preset`. `color` overrides their colour. */
export function Glow({ preset = 'corner', color, style }) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        {PRESETS[preset].map((ellipse, index) => (
          <GlowEllipse key={index} color={color} {...ellipse} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
});
