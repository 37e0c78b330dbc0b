import { clamp } from 'lodash-es';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Line, Rect } from 'react-native-svg';

import { formatSpokenDuration } from '../../format';
import { useTheme } from '../../theme';
import { ChartCanvas } from './ChartCanvas';
import {
  computeBarHeight,
  computeBars,
  computePositionX,
  computeSharedScale,
  sumDurations,
} from './intervalLayout';
import { ThresholdLine } from './ThresholdLine';
import { useSvgId } from './useSvgId';
import { VerticalGradient } from './VerticalGradient';

const SIZES = {
  hero: { height: 100, gap: 3, radiusToken: 'chart', hasGradient: true },
  row: { height: 34, gap: 1.25, radiusToken: 'chartRow', hasGradient: false },
};
const RECOVERY_ZONE_OPACITY = 0.7;
const COMPLETED_OPACITY = 0.35;
const MARKER_RADIUS = 5;
const MARKER_CLEARANCE = 13;
const THRESHOLD_LABEL_WIDTH = 64;

/** Moves the threshold label to the end of its line when a bar would cover it at the start. */
function selectLabelAnchor(bars, thresholdHeight) {
  const isStartCovered = bars.some(
    bar => bar.x < THRESHOLD_LABEL_WIDTH && bar.height > thresholdHeight,
  );
  return isStartCovered ? 'end' : 'start';
}

const Bars = memo(function Bars({ bars, baselineY, size, isMuted, completedCount }) {
  const { colors, radii, zoneColors } = useTheme();
  const idPrefix = useSvgId();

  const { hasGradient, radiusToken } = SIZES[size];
  const gradientZones = hasGradient ? [...new Set(bars.map(bar => bar.zoneIndex))] : [];
  const getColor = zoneIndex => (isMuted ? colors.chartNeutral : zoneColors[zoneIndex]);

  return (
    <>
      {gradientZones.map(zoneIndex => (
        <VerticalGradient
          key={zoneIndex}
          id={`${idPrefix}-${zoneIndex}`}
          color={getColor(zoneIndex)}
          bottomOpacity={0.85}
        />
      ))}
      {bars.map(({ x, width, height, zoneIndex }, index) => (
        <Rect
          key={index}
          x={x}
          y={baselineY - height}
          width={width}
          height={height}
          rx={Math.min(radii[radiusToken], width / 2, height / 2)}
          fill={hasGradient ? `url(#${idPrefix}-${zoneIndex})` : getColor(zoneIndex)}
          fillOpacity={zoneIndex === 0 && !isMuted ? RECOVERY_ZONE_OPACITY : 1}
          opacity={index < completedCount ? COMPLETED_OPACITY : 1}
        />
      ))}
    </>
  );
});

function PositionMarker({ x, width, height }) {
  const color = useTheme().colors.foregroundDefault;
  const centerX = clamp(x, MARKER_RADIUS, width - MARKER_RADIUS);

  return (
    <>
      <Line
        x1={centerX}
        x2={centerX}
        y1={MARKER_RADIUS}
        y2={height}
        stroke={color}
        strokeWidth={3}
      />
      <Circle cx={centerX} cy={MARKER_RADIUS} r={MARKER_RADIUS} fill={color} />
    </>
  );
}

function IntervalPlot({ steps, width, height, size, scale, isMuted, threshold, positionS }) {
  const hasMarker = positionS !== undefined;
  const plotHeight = hasMarker ? height - MARKER_CLEARANCE : height;
  // The player updates positionS every second; the bars render again only when a step ends.
  const plotScale = useMemo(() => scale ?? computeSharedScale(steps), [scale, steps]);
  const bars = useMemo(
    () => computeBars(steps, { scale: plotScale, width, height: plotHeight, gap: SIZES[size].gap }),
    [plotHeight, plotScale, size, steps, width],
  );

  const thresholdHeight = threshold && computeBarHeight(threshold.height, plotScale, plotHeight);
  const completedCount = hasMarker
    ? bars.filter(bar => bar.startS + bar.durationS <= positionS).length
    : 0;

  return (
    <>
      {threshold && (
        <ThresholdLine
          y={height - thresholdHeight}
          width={width}
          label={threshold.label}
          labelAnchor={selectLabelAnchor(bars, thresholdHeight)}
        />
      )}
      <Bars
        bars={bars}
        baselineY={height}
        size={size}
        isMuted={isMuted}
        completedCount={completedCount}
      />
      {hasMarker && (
        <PositionMarker x={computePositionX(bars, positionS)} width={width} height={height} />
      )}
    </>
  );
}

/**
 * Draws `steps`, each `{durationS, height, zoneIndex}`, where a height of 1 is threshold.
 * `scale` comes from computeSharedScale, `threshold` is `{height, label}`, and `positionS` marks
 * the elapsed time.
 */
export function IntervalChart({
  steps,
  size = 'hero',
  width,
  height = SIZES[size].height,
  ...plotProps
}) {
  const { t } = useTranslation();

  const summary = t('charts.intervalSummary', {
    count: steps.length,
    duration: formatSpokenDuration(sumDurations(steps)),
  });

  return (
    <ChartCanvas
      width={width}
      height={height}
      isAnimated={size === 'hero'}
      accessibilityLabel={summary}
    >
      {plotWidth =>
        steps.length > 0 && (
          <IntervalPlot
            steps={steps}
            size={size}
            width={plotWidth}
            height={height}
            {...plotProps}
          />
        )
      }
    </ChartCanvas>
  );
}
