import { scaleLinear } from 'd3-scale';
import { max, min } from 'lodash-es';
import { memo } from 'react';

import { ChartArea, ChartLine } from '../../components';

const STROKE_WIDTH = 1.5;
// Leaves some fill below the lowest value, as a fraction of the range.
const FLOOR_MARGIN = 0.15;

/** The line follows each bucket's mean, and the fill reaches its peak. */
export const ChannelPlot = memo(function ChannelPlot({ chart, color, width, height }) {
  const lowest = min(chart.means);
  const highest = max(chart.peaks);
  const scaleY = scaleLinear(
    [lowest - (highest - lowest) * FLOOR_MARGIN, highest],
    [height, STROKE_WIDTH],
  );
  const buildPoints = values =>
    values.map((value, index) => ({
      x: ((index + 0.5) / values.length) * width,
      y: value === null ? null : scaleY(value),
    }));

  return (
    <>
      <ChartArea
        points={buildPoints(chart.peaks)}
        baselineY={height}
        color={color}
        topOpacity={0.45}
        bottomOpacity={0.05}
      />
      <ChartLine points={buildPoints(chart.means)} stroke={color} strokeWidth={STROKE_WIDTH} />
    </>
  );
});
