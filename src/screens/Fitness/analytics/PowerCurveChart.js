import { scaleLinear, scaleLog } from 'd3-scale';
import { minBy } from 'lodash-es';
import { useTranslation } from 'react-i18next';
import { Circle, Line } from 'react-native-svg';

import {
  ChartArea,
  ChartCanvas,
  ChartLabel,
  ChartLine,
  GridLines,
  ThresholdLine,
} from '../../../components';
import { formatDuration, formatNumber, formatSpokenDuration } from '../../../format';
import { useTheme } from '../../../theme';

const PLOT_HEIGHT = 160;
const PLOT_TOP = 14;
const PLOT_LEFT = 36;
const RIGHT_INSET = 8;
const AXIS_HEIGHT = 20;
const TICK_DURATIONS_S = [1, 10, 60, 600, 3600];

function createDurationScale(points, width) {
  return scaleLog([points[0].durationS, points.at(-1).durationS], [PLOT_LEFT, width - RIGHT_INSET]);
}

function CurvePlot({ points, model, selectedPoint, width }) {
  const { t } = useTranslation('fitness');
  const { colors, spacing } = useTheme();

  const scaleX = createDurationScale(points, width);
  const scaleY = scaleLinear([0, points[0].yearWatts], [PLOT_HEIGHT, PLOT_TOP]);
  const buildPoints = field =>
    points.map(point => ({ x: scaleX(point.durationS), y: scaleY(point[field]) }));
  const cursorX = scaleX(selectedPoint.durationS);
  const cursorY = scaleY(selectedPoint.recentWatts ?? selectedPoint.yearWatts);

  return (
    <>
      <GridLines scale={scaleY} startX={PLOT_LEFT} width={width} maxCount={3} />
      <ChartArea
        points={buildPoints('recentWatts')}
        baselineY={PLOT_HEIGHT}
        isSmooth
        color={colors.chartFitness}
      />
      {model && (
        <>
          <ThresholdLine y={scaleY(model.criticalPowerW)} width={width} />
          <ChartLabel x={PLOT_LEFT + spacing[4]} y={scaleY(model.criticalPowerW) + spacing[14]}>
            {t('curve.criticalPower', { watts: formatNumber(model.criticalPowerW) })}
          </ChartLabel>
        </>
      )}
      <ChartLine
        points={buildPoints('yearWatts')}
        isSmooth
        stroke={colors.foregroundMuted}
        strokeWidth={1.5}
      />
      <ChartLine
        points={buildPoints('recentWatts')}
        isSmooth
        stroke={colors.chartFitness}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Line
        x1={cursorX}
        x2={cursorX}
        y1={cursorY}
        y2={PLOT_HEIGHT}
        stroke={colors.foregroundMuted}
      />
      <Circle
        cx={cursorX}
        cy={cursorY}
        r={6}
        fill={colors.chartFitness}
        stroke={colors.backgroundCard}
        strokeWidth={2.5}
      />
      {TICK_DURATIONS_S.filter(durationS => durationS <= points.at(-1).durationS).map(durationS => (
        <ChartLabel
          key={durationS}
          x={scaleX(durationS)}
          y={PLOT_HEIGHT + spacing[16]}
          anchor="middle"
        >
          {formatDuration(durationS)}
        </ChartLabel>
      ))}
    </>
  );
}

export function PowerCurveChart({ points, onSelect, ...plotProps }) {
  const { t } = useTranslation('fitness');

  const summary = t('curve.summary', {
    firstWatts: formatNumber(points[0].yearWatts),
    firstDuration: formatSpokenDuration(points[0].durationS),
    lastWatts: formatNumber(points.at(-1).yearWatts),
    lastDuration: formatSpokenDuration(points.at(-1).durationS),
  });

  const handleScrub = (x, width) => {
    if (x !== null) {
      const scaleX = createDurationScale(points, width);
      onSelect(minBy(points, point => Math.abs(scaleX(point.durationS) - x)).durationS);
    }
  };

  return (
    <ChartCanvas
      height={PLOT_HEIGHT + AXIS_HEIGHT}
      accessibilityLabel={summary}
      onScrub={handleScrub}
    >
      {width => <CurvePlot points={points} width={width} {...plotProps} />}
    </ChartCanvas>
  );
}
