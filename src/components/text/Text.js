import { Children, createContext, useContext } from 'react';
import { Text as NativeText } from 'react-native';

import { preventUnitBreaks } from '../../format';
import { useTheme } from '../../theme';

export const MAX_FONT_SCALE = 2;
// Large headings and numbers are already legible, and overflow the screen beyond this size.
const MAX_SCALED_FONT_SIZE = 36;

/** The `maxFontSizeMultiplier` of text in fixed columns, badges and pinned bars. */
export const DENSE_MAX_FONT_SCALE = 1.2;

const IsNestedContext = createContext(false);

function computeMaxFontScale(fontSize) {
  return Math.max(1, Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / fontSize));
}

function formatChild(child) {
  return typeof child === 'string' ? preventUnitBreaks(child) : child;
}

/**
 * `variant` is a key of theme.typography, `tone` of theme.tones and `weight` of theme.fonts.
 * A nested Text inherits every value that it does not set. No line breaks inside a quantity,
 * unless `isVerbatim`.
 */
export function Text({
  variant,
  tone,
  color,
  weight,
  align,
  isTabular,
  isVerbatim,
  maxFontSizeMultiplier,
  style,
  children,
  ...textProps
}) {
  const theme = useTheme();
  const isNested = useContext(IsNestedContext);

  const typography = theme.typography[isNested ? variant : (variant ?? 'body')];
  const textColor = color ?? theme.tones[isNested ? tone : (tone ?? 'default')]?.foreground;
  const defaultMaxFontScale = isNested ? undefined : computeMaxFontScale(typography.fontSize);

  return (
    <IsNestedContext value={true}>
      <NativeText
        maxFontSizeMultiplier={maxFontSizeMultiplier ?? defaultMaxFontScale}
        style={[
          typography,
          // On iOS and Android, a nested line height would override that of the whole line.
          isNested && { lineHeight: undefined },
          textColor && { color: textColor },
          weight && { fontFamily: theme.fonts[weight] },
          align && { textAlign: align },
          isTabular && { fontVariant: ['tabular-nums'] },
          style,
        ]}
        {...textProps}
      >
        {isVerbatim ? children : Children.map(children, formatChild)}
      </NativeText>
    </IsNestedContext>
  );
}
