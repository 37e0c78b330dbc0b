import { Line } from 'react-native-svg';

import { useTheme } from '../../theme';
import { ChartLabel } from './ChartLabel';

const HALO_WIDTH = 4;

/**
 * A dashed horizontal reference line, such as FTP, with `label` above its start or end.
 * `haloColor` outlines a label that can lie over bars.
 */
export function ThresholdLine({ y, width, label, labelAnchor = 'start', haloColor }) {
  const { colors, spacing } = useTheme();

  const labelProps = {
    anchor: labelAnchor,
    x: labelAnchor === 'end' ? width : 0,
    y: y - spacing[6],
    children: label,
  };

  return (
    <>
      <Line x1={0} x2={width} y1={y} y2={y} stroke={colors.borderInput} strokeDasharray={[3, 4]} />
      {haloColor && (
        <ChartLabel
          {...labelProps}
          stroke={haloColor}
          strokeWidth={HALO_WIDTH}
          strokeLinejoin="round"
        />
      )}
      <ChartLabel {...labelProps} />
    </>
  );
}
