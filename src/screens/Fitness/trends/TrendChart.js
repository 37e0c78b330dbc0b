import { scaleBand, scaleLinear } from 'd3-scale';
import { sum } from 'lodash-es';
import { useTranslation } from 'react-i18next';
import { G, Rect } from 'react-native-svg';

import { ChartCanvas, ChartLabel, getScrubIndex, ThresholdLine } from '../../../components';
import { formatDate } from '../../../format';
import { useTheme } from '../../../theme';
import { computeWeekTotal, TREND_METRICS } from './trendMetrics';

const PLOT_HEIGHT = 120;
const AXIS_HEIGHT = 20;
const EMPTY_BAR_HEIGHT = 2;
const BAR_PADDING_RATIO = 0.24;
const OUTLINE_INSET = 0.5;
const PLOT_TOP = 6;
const WEEKS_PER_LABEL = 3;

function StackedBar({ parts, partColors, x, width, scaleY }) {
  const { colors, radii } = useTheme();

  if (sum(parts) === 0) {
    return (
      <Rect
        x={x}
        y={PLOT_HEIGHT - EMPTY_BAR_HEIGHT}
        width={width}
        height={EMPTY_BAR_HEIGHT}
        fill={colors.chartNeutral}
      />
    );
  }
  return parts.map((part, index) => (
    <Rect
      key={index}
      x={x}
      y={scaleY(sum(parts.slice(0, index + 1)))}
      width={width}
      height={PLOT_HEIGHT - scaleY(part)}
      rx={parts.length > 1 ? radii.chartRow : radii.chart}
      fill={partColors[index]}
    />
  ));
}

export function TrendChart({ weeks, metric, average, selectedIndex, onSelect }) {
  const { t } = useTranslation('fitness');
  const { colors, spacing, zoneColors } = useTheme();

  const { listParts, formatValue } = TREND_METRICS[metric];
  const totals = weeks.map(week => computeWeekTotal(week, metric));
  const scaleY = scaleLinear([0, Math.max(...totals, 1)], [PLOT_HEIGHT, PLOT_TOP]);
  const summary = t('trends.summary', {
    metric: t(`trends.metrics.${metric}`),
    values: totals.map(total => formatValue(total)).join(', '),
  });

  const handleScrub = (x, width) => {
    // The selection outlasts the touch, so that the rider can read the week's zones.
    if (x !== null) {
      onSelect(getScrubIndex(x, width, weeks.length));
    }
  };

  return (
    <ChartCanvas
      height={PLOT_HEIGHT + AXIS_HEIGHT}
      accessibilityLabel={summary}
      onScrub={handleScrub}
    >
      {width => {
        const scaleX = scaleBand(weeks.keys(), [0, width])
          .paddingInner(BAR_PADDING_RATIO)
          .paddingOuter(BAR_PADDING_RATIO / 2);
        return (
          <>
            <Rect
              x={selectedIndex * scaleX.step() + OUTLINE_INSET}
              y={OUTLINE_INSET}
              width={scaleX.step() - 2 * OUTLINE_INSET}
              height={PLOT_HEIGHT + spacing[4]}
              rx={spacing[8]}
              fill="none"
              stroke={colors.borderInput}
            />
            {weeks.map((week, index) => (
              <G key={week.startDate}>
                <StackedBar
                  parts={listParts(week)}
                  partColors={metric === 'zones' ? zoneColors : [colors.chartFitness]}
                  x={scaleX(index)}
                  width={scaleX.bandwidth()}
                  scaleY={scaleY}
                />
                {index % WEEKS_PER_LABEL === 1 && (
                  <ChartLabel
                    x={scaleX(index) + scaleX.bandwidth() / 2}
                    y={PLOT_HEIGHT + spacing[16]}
                    anchor="middle"
                  >
                    {formatDate(week.startDate, 'dayMonthShort')}
                  </ChartLabel>
                )}
              </G>
            ))}
            {average > 0 && <ThresholdLine y={scaleY(average)} width={width} />}
          </>
        );
      }}
    </ChartCanvas>
  );
}
