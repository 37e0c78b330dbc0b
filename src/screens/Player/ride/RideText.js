import { useContext } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../../components';
import { IsCompactContext } from './IsCompactContext';

const COMPACT_VARIANTS = {
  display: 'title1',
  title1: 'title2',
  title2: 'headline',
  headline: 'caption',
};
// The ride does not scroll, and its text is already large, so only the labels grow.
export const MAX_FONT_SCALE = 1.2;

/** One line of Text, a size smaller on a short screen. */
export function RideText({ variant = 'title2', style, ...textProps }) {
  const isCompact = useContext(IsCompactContext);

  return (
    <Text
      variant={isCompact ? COMPACT_VARIANTS[variant] : variant}
      numberOfLines={1}
      maxFontSizeMultiplier={variant === 'headline' ? MAX_FONT_SCALE : 1}
      style={[styles.text, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 0 },
});
