import { scaleLinear } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import { Line, Path } from 'react-native-svg';

import {
  buildAreaPath,
  buildLinePath,
  ThresholdLine,
  useSvgId,
  VerticalGradient,
} from '../../components';
import { formatKilojoules } from '../../components/fitness/powerText';
import { useTheme } from '../../theme';
import { TIME_AXIS_HEIGHT, TimeAxis } from './TimeAxis';

const FULL_Y = 18;
const EMPTY_Y = 112;
export const BALANCE_PLOT_HEIGHT = EMPTY_Y + TIME_AXIS_HEIGHT;

export function BalancePlot({ balance: { balancesJ, powerModel, recordedS }, scrubIndex, width }) {
  const { t } = useTranslation('fitness');
  const { colors } = useTheme();
  const gradientId = useSvgId();

  const scaleX = scaleLinear([0, balancesJ.length - 1], [0, width]);
  const scaleY = scaleLinear([0, powerModel.wPrimeJ], [EMPTY_Y, FULL_Y]).clamp(true);
  const points = balancesJ.map((joules, index) => ({ x: scaleX(index), y: scaleY(joules) }));

  return (
    <>
      <VerticalGradient
        id={gradientId}
        color={colors.chartFitness}
        topOpacity={0.35}
        bottomOpacity={0}
      />
      <Path d={buildAreaPath(points, EMPTY_Y)} fill={`url(#${gradientId})`} />
      <ThresholdLine
        y={FULL_Y}
        width={width}
        label={t('balance.full', { kilojoules: formatKilojoules(powerModel.wPrimeJ) })}
      />
      <ThresholdLine y={EMPTY_Y} width={width} label={t('balance.emptyLine')} labelAnchor="end" />
      <Path
        d={buildLinePath(points)}
        fill="none"
        stroke={colors.chartFitness}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {scrubIndex !== null && (
        <Line
          x1={scaleX(scrubIndex)}
          x2={scaleX(scrubIndex)}
          y1={FULL_Y}
          y2={EMPTY_Y}
          stroke={colors.foregroundDefault}
        />
      )}
      <TimeAxis recordedS={recordedS} width={width} y={EMPTY_Y} />
    </>
  );
}
