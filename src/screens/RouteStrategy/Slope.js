import { ChartArea, ChartLine } from '../../components';
import { useTheme } from '../../theme';

/** A filled stretch of an elevation profile. It is grey unless it has a `climbColor`. */
export function Slope({ points, baselineY, climbColor }) {
  const { colors } = useTheme();

  const { strokeWidth, ...gradient } = climbColor
    ? { color: climbColor, topOpacity: 0.85, bottomOpacity: 0.12, strokeWidth: 3 }
    : { color: colors.foregroundMuted, topOpacity: 0.4, bottomOpacity: 0.05, strokeWidth: 1.5 };

  return (
    <>
      <ChartArea points={points} baselineY={baselineY} {...gradient} />
      <ChartLine
        points={points}
        stroke={gradient.color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
      />
    </>
  );
}
