import { Path } from 'react-native-svg';

import { buildAreaPath, buildLinePath, useSvgId, VerticalGradient } from '../../components';
import { useTheme } from '../../theme';

/** A filled stretch of an elevation profile. It is grey unless it has a `climbColor`. */
export function Slope({ points, baselineY, climbColor }) {
  const { colors } = useTheme();
  const gradientId = useSvgId();

  const { strokeWidth, ...gradient } = climbColor
    ? { color: climbColor, topOpacity: 0.85, bottomOpacity: 0.12, strokeWidth: 3 }
    : { color: colors.foregroundMuted, topOpacity: 0.4, bottomOpacity: 0.05, strokeWidth: 1.5 };

  return (
    <>
      <VerticalGradient id={gradientId} {...gradient} />
      <Path d={buildAreaPath(points, baselineY)} fill={`url(#${gradientId})`} />
      <Path
        d={buildLinePath(points)}
        fill="none"
        stroke={gradient.color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
