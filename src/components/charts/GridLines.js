import { G, Line } from 'react-native-svg';

import { formatNumber } from '../../format';
import { useTheme } from '../../theme';
import { computeGridValues } from './chartGeometry';
import { ChartLabel } from './ChartLabel';

/** Horizontal lines at round values of `scale`. Labels sit left of `startX`, or above without it. */
export function GridLines({ scale, width, startX = 0, maxCount, formatValue = formatNumber }) {
  const { colors, spacing } = useTheme();

  return computeGridValues(scale, maxCount).map(value => (
    <G key={value}>
      <Line
        x1={startX}
        x2={width}
        y1={scale(value)}
        y2={scale(value)}
        stroke={colors.borderDefault}
      />
      <ChartLabel x={0} y={scale(value) + (startX ? spacing[4] : -spacing[4])}>
        {formatValue(value)}
      </ChartLabel>
    </G>
  ));
}
