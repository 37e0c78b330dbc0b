import { scaleLinear } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import { Line } from 'react-native-svg';

import { ChartArea, ChartLine, ThresholdLine } from '../../components';
import { formatKilojoules } from '../../components/fitness/powerText';
import { useTheme } from '../../theme';
import { TIME_AXIS_HEIGHT, TimeAxis } from './TimeAxis';

const FULL_Y = 18;
const EMPTY_Y = 112;
export const BALANCE_PLOT_HEIGHT = EMPTY_Y + TIME_AXIS_HEIGHT;

export function BalancePlot({ balance: { balancesJ, powerModel, recordedS }, scrubIndex, width }) {
  const { t } = useTranslation('fitness');
  const { colors } = useTheme();

  const scaleX = scaleLinear([0, balancesJ.length - 1], [0, width]);
  const scaleY = scaleLinear([0, powerModel.wPrimeJ], [EMPTY_Y, FULL_Y]).clamp(true);
  const points = balancesJ.map((joules, index) => ({ x: scaleX(index), y: scaleY(joules) }));

  return (
    <>
      <ChartArea points={points} baselineY={EMPTY_Y} color={colors.chartFitness} />
      <ThresholdLine
        y={FULL_Y}
        width={width}
        label={t('balance.full', { kilojoules: formatKilojoules(powerModel.wPrimeJ) })}
      />
      <ThresholdLine y={EMPTY_Y} width={width} label={t('balance.emptyLine')} labelAnchor="end" />
      <ChartLine points={points} stroke={colors.chartFitness} strokeWidth={2} />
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
