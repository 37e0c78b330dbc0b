import { scaleLinear } from 'd3-scale';
import { Path } from 'react-native-svg';

import { useTheme } from '../../theme';
import { ChartCanvas } from './ChartCanvas';
import { buildAreaPath, buildLinePath } from './chartGeometry';
import { useSvgId } from './useSvgId';
import { VerticalGradient } from './VerticalGradient';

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

export function Sparkline({ values, height = 40, color, accessibilityLabel, style }) {
  const { colors } = useTheme();
  const gradientId = useSvgId();
  const lineColor = color ?? colors.chartFitness;

  return (
    <ChartCanvas height={height} accessibilityLabel={accessibilityLabel} style={style}>
      {width => {
        const points = computePoints(values, width, height);
        return (
          <>
            <VerticalGradient
              id={gradientId}
              color={lineColor}
              topOpacity={0.35}
              bottomOpacity={0}
            />
            <Path
              d={buildAreaPath(points, height, { isSmooth: true })}
              fill={`url(#${gradientId})`}
            />
            <Path
              d={buildLinePath(points, { isSmooth: true })}
              fill="none"
              stroke={lineColor}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </>
        );
      }}
    </ChartCanvas>
  );
}
