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
  children,
}) {
  const { fonts, tones, typography } = useTheme();
  const { fontFamily, fontSize } = typography[variant];

  return (
    <SvgText
      x={x}
      y={y}
      textAnchor={anchor}
      fill={color ?? tones[tone].foreground}
      fontFamily={weight ? fonts[weight] : fontFamily}
      fontSize={fontSize}
    >
      {children}
    </SvgText>
  );
}
