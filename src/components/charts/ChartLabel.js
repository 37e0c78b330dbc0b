import { Text as SvgText } from 'react-native-svg';

import { useTheme } from '../../theme';

/** Text inside an SVG chart. `y` is the baseline; `anchor` is 'start', 'middle' or 'end'. */
export function ChartLabel({
  x,
  y,
  anchor = 'start',
  variant = 'captionSmall',
  tone = 'muted',
  color,
  weight,
  ...textProps
}) {
  const { fonts, svgFontWeights, tones, typography } = useTheme();
  const fontFamily = weight ? fonts[weight] : typography[variant].fontFamily;

  return (
    <SvgText
      x={x}
      y={y}
      textAnchor={anchor}
      fill={color ?? tones[tone].foreground}
      fontFamily={fontFamily}
      fontSize={typography[variant].fontSize}
      fontWeight={svgFontWeights[fontFamily]}
      {...textProps}
    />
  );
}
