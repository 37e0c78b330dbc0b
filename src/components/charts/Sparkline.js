import { scaleLinear } from 'd3-scale';

import { useTheme } from '../../theme';
import { ChartArea } from './ChartArea';
import { ChartCanvas } from './ChartCanvas';
import { ChartLine } from './ChartLine';

const STROKE_WIDTH = 2;
const MIN_AREA_HEIGHT = 8;

function computePoints(values, width, height) {
  const knownValues = values.filter(Number.isFinite);
  const xScale = scaleLinear([0, values.length - 1], [STROKE_WIDTH, width - STROKE_WIDTH]);
  const yScale = scaleLinear(
    [Math.min(...knownValues), Math.max(...knownValues)],
    [height - MIN_AREA_HEIGHT, STROKE_WIDTH],
  );
  return values.map((value, index) => ({ x: xScale(index), y: yScale(value) }));
}

export function Sparkline({ values, height = 40, accessibilityLabel }) {
  const lineColor = useTheme().colors.chartFitness;

  return (
    <ChartCanvas height={height} accessibilityLabel={accessibilityLabel}>
      {width => {
        const points = computePoints(values, width, height);
        return (
          <>
            <ChartArea points={points} baselineY={height} isSmooth color={lineColor} />
            <ChartLine
              points={points}
              isSmooth
              stroke={lineColor}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
            />
          </>
        );
      }}
    </ChartCanvas>
  );
}
