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

/** One line of Text, a size smaller on a short screen. */
export function RideText({ variant = 'title2', style, ...textProps }) {
  const isCompact = useContext(IsCompactContext);

  return (
    <Text
      variant={isCompact ? COMPACT_VARIANTS[variant] : variant}
      numberOfLines={1}
      // The ride does not scroll, and its text is already larger than the rest of the app's.
      allowFontScaling={false}
      style={[styles.text, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 0 },
});
