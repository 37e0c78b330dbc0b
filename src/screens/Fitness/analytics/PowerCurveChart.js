import { scaleLinear, scaleLog } from 'd3-scale';
import { minBy } from 'lodash-es';
import { useTranslation } from 'react-i18next';
import { Circle, Line, Path } from 'react-native-svg';

import {
  buildAreaPath,
  buildLinePath,
  ChartCanvas,
  ChartLabel,
  GridLines,
  ThresholdLine,
  useSvgId,
  VerticalGradient,
} from '../../../components';
import { formatDuration, formatNumber, formatSpokenDuration } from '../../../format';
import { useTheme } from '../../../theme';

const PLOT_HEIGHT = 160;
const PLOT_TOP = 14;
const PLOT_LEFT = 36;
const RIGHT_INSET = 8;
const AXIS_HEIGHT = 20;
const TICK_DURATIONS_S = [1, 10, 60, 600, 3600];
const SMOOTH = { isSmooth: true };

function createDurationScale(points, width) {
  return scaleLog([points[0].durationS, points.at(-1).durationS], [PLOT_LEFT, width - RIGHT_INSET]);
}

function CurvePlot({ points, model, selectedPoint, width }) {
  const { t } = useTranslation('fitness');
  const { colors, spacing } = useTheme();
  const gradientId = useSvgId();

  const scaleX = createDurationScale(points, width);
  const scaleY = scaleLinear([0, points[0].yearWatts], [PLOT_HEIGHT, PLOT_TOP]);
  const buildPoints = field =>
    points.map(point => ({ x: scaleX(point.durationS), y: scaleY(point[field]) }));
  const cursorX = scaleX(selectedPoint.durationS);
  const cursorY = scaleY(selectedPoint.recentWatts ?? selectedPoint.yearWatts);

  return (
    <>
      <GridLines scale={scaleY} startX={PLOT_LEFT} width={width} maxCount={3} />
      <VerticalGradient
        id={gradientId}
        color={colors.chartFitness}
        topOpacity={0.35}
        bottomOpacity={0}
      />
      <Path
        d={buildAreaPath(buildPoints('recentWatts'), PLOT_HEIGHT, SMOOTH)}
        fill={`url(#${gradientId})`}
      />
      {model && (
        <>
          <ThresholdLine y={scaleY(model.criticalPowerW)} width={width} />
          <ChartLabel x={PLOT_LEFT + spacing[4]} y={scaleY(model.criticalPowerW) + spacing[14]}>
            {t('curve.criticalPower', { watts: formatNumber(model.criticalPowerW) })}
          </ChartLabel>
        </>
      )}
      <Path
        d={buildLinePath(buildPoints('yearWatts'), SMOOTH)}
        fill="none"
        stroke={colors.foregroundMuted}
        strokeWidth={1.5}
      />
      <Path
        d={buildLinePath(buildPoints('recentWatts'), SMOOTH)}
        fill="none"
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
