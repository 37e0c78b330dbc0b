import { Line } from 'react-native-svg';

import { useTheme } from '../../theme';
import { ChartLabel } from './ChartLabel';

/** A dashed horizontal reference line, such as FTP, with `label` above its start or end. */
export function ThresholdLine({ y, width, label, labelAnchor = 'start' }) {
  const { colors, spacing } = useTheme();

  return (
    <>
      <Line x1={0} x2={width} y1={y} y2={y} stroke={colors.borderInput} strokeDasharray={[3, 4]} />
      <ChartLabel anchor={labelAnchor} x={labelAnchor === 'end' ? width : 0} y={y - spacing[6]}>
        {label}
      </ChartLabel>
    </>
  );
}
