import { scaleLinear } from 'd3-scale';
import { useTranslation } from 'react-i18next';

import { ChartCanvas, ChartLabel, computeGridValues, GridLines } from '../../components';
import { useRider } from '../../data/rider';
import { formatNumber, formatQuantity, getUnitLabel, toDisplayValue } from '../../format';
import { useTheme } from '../../theme';
import { ClimbPin } from './ClimbPin';
import { coversGridLabel, layOutPins, PIN_HEIGHT, STEM_HEIGHT } from './pinLayout';
import { Slope } from './Slope';

const CHART_HEIGHT = 186;
const BASELINE_Y = 166;
const AXIS_LABEL_Y = 182;
const FLOOR_HEIGHT = 14;
// Keeps a flat route from looking mountainous.
const MIN_ALTITUDE_SPAN_M = 150;
// The space that the label of the total distance needs.
const END_LABEL_WIDTH = 68;

function DistanceAxis({ distanceM, width }) {
  const { units } = useRider();

  const scale = scaleLinear([0, toDisplayValue('distance', distanceM, units)], [0, width]);
  const ticks = computeGridValues(scale, 7).filter(tick => scale(tick) < width - END_LABEL_WIDTH);

  return (
    <>
      {ticks.map(tick => (
        <ChartLabel key={tick} x={scale(tick)} y={AXIS_LABEL_Y} anchor={tick ? 'middle' : 'start'}>
          {String(tick)}
        </ChartLabel>
      ))}
      <ChartLabel x={width} y={AXIS_LABEL_Y} anchor="end">
        {formatQuantity('distance', distanceM, units)}
      </ChartLabel>
    </>
  );
}

function ElevationPlot({ strategy: { profile, climbs, distanceM }, altitudeRangeM, width }) {
  const { units } = useRider();
  const { zoneColors } = useTheme();

  const convertAltitude = altitudeM => toDisplayValue('elevation', altitudeM, units);
  const scaleX = scaleLinear([0, distanceM], [0, width]);
  const scaleY = scaleLinear(altitudeRangeM, [BASELINE_Y - FLOOR_HEIGHT, PIN_HEIGHT + STEM_HEIGHT]);
  const projectPoint = point => ({ x: scaleX(point.distanceM), y: scaleY(point.altitudeM) });
  const slopes = climbs.map(({ startM, endM }) =>
    profile.filter(point => point.distanceM >= startM && point.distanceM <= endM).map(projectPoint),
  );
  const summits = climbs.map((climb, index) => ({
    ...slopes[index].at(-1),
    climb,
    number: index + 1,
  }));
  const pins = layOutPins(summits, width);
  const gridScale = scaleY.copy().domain(altitudeRangeM.map(convertAltitude));
  const formatGridValue = value =>
    pins.some(pin => coversGridLabel(pin, gridScale(value)))
      ? ''
      : `${formatNumber(value)} ${getUnitLabel('elevation', units)}`;

  return (
    <>
      <Slope points={profile.map(projectPoint)} baselineY={BASELINE_Y} />
      <GridLines scale={gridScale} width={width} maxCount={3} formatValue={formatGridValue} />
      {climbs.map((climb, index) => (
        <Slope
          key={climb.startM}
          points={slopes[index]}
          baselineY={BASELINE_Y}
          climbColor={zoneColors[climb.target.zoneIndex]}
        />
      ))}
      {pins.map(pin => (
        <ClimbPin key={pin.number} pin={pin} />
      ))}
      <DistanceAxis distanceM={distanceM} width={width} />
    </>
  );
}

export function ElevationChart({ strategy }) {
  const { t } = useTranslation('fitness');
  const { units } = useRider();

  const altitudesM = strategy.profile.map(point => point.altitudeM);
  const lowestM = Math.min(...altitudesM);
  const highestM = Math.max(...altitudesM);
  const altitudeRangeM = [lowestM, Math.max(highestM, lowestM + MIN_ALTITUDE_SPAN_M)];
  const summary = t('route.chartSummary', {
    count: strategy.climbs.length,
    distance: formatQuantity('distance', strategy.distanceM, units),
    highest: formatQuantity('elevation', highestM, units),
  });

  return (
    <ChartCanvas height={CHART_HEIGHT} accessibilityLabel={summary}>
      {width => <ElevationPlot strategy={strategy} altitudeRangeM={altitudeRangeM} width={width} />}
    </ChartCanvas>
  );
}
