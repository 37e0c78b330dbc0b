import { StyleSheet, View } from 'react-native';

import { Text, useMeasuredSize } from '../../../components';
import { useTheme } from '../../../theme';

// The advance widths of Inter ExtraBold, as fractions of the font size.
const DIGIT_WIDTH = 0.66;
const COLON_WIDTH = 0.3;
const MIN_HEIGHT = 28;

function estimateWidth(text, fontSize) {
  const colonCount = text.split(':').length - 1;
  return fontSize * (colonCount * COLON_WIDTH + (text.length - colonCount) * DIGIT_WIDTH);
}

/**
 * Draws `text` at the size of `variant`, or smaller where the layout leaves less room. `accessory`
 * follows the number, and `reservedWidth` is the part of the row that the number must not use.
 * The size leaves room for at least `minDigitCount` digits.
 */
export function FittedNumber({
  variant,
  text,
  tone,
  accessory,
  reservedWidth = 0,
  minDigitCount = 0,
  isCentered,
  style,
}) {
  const {
    fontSize,
    lineHeight,
    letterSpacing,
    marginVertical = 0,
  } = useTheme().typography[variant];
  const { width, height, onLayout } = useMeasuredSize();

  const fullHeight = lineHeight + 2 * marginVertical;
  const widthScale =
    (width - reservedWidth) / estimateWidth(text.padStart(minDigitCount), fontSize);
  const scale = width > reservedWidth ? Math.min(1, height / fullHeight, widthScale) : 1;

  return (
    <View
      onLayout={onLayout}
      style={[styles.row, isCentered && styles.centered, { height: fullHeight }, style]}
    >
      <Text
        variant={variant}
        tone={tone}
        isTabular
        allowFontScaling={false}
        style={{
          fontSize: fontSize * scale,
          lineHeight: lineHeight * scale,
          letterSpacing: letterSpacing * scale,
        }}
      >
        {text}
      </Text>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, minHeight: MIN_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  centered: { justifyContent: 'center' },
});
