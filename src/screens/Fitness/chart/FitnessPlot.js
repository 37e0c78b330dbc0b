import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Line, Rect } from 'react-native-svg';

import { ChartArea, ChartLabel, ChartLine, GridLines } from '../../../components';
import { useTheme } from '../../../theme';
import {
  CHART_HEIGHT,
  computeDateTicks,
  computeLayout,
  PLOT_BOTTOM,
  PLOT_LEFT,
} from './chartLayout';

const MIN_BAR_HEIGHT = 2;

function Curves({ days, layout: { scaleX, scaleY }, isForecast }) {
  const { colors } = useTheme();

  const buildPoints = metric =>
    days.map(day => ({ x: scaleX(day.offset), y: scaleY(day[metric]) }));

  return (
    <>
      <ChartArea
        points={buildPoints('fitness')}
        baselineY={PLOT_BOTTOM}
        isSmooth
        color={colors.chartFitness}
        topOpacity={isForecast ? 0.18 : 0.45}
      />
      <ChartLine
        points={buildPoints('fatigue')}
        isSmooth
        stroke={colors.chartFatigue}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeDasharray={isForecast ? [2, 4] : undefined}
      />
      <ChartLine
        points={buildPoints('fitness')}
        isSmooth
        stroke={colors.chartFitness}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeDasharray={isForecast ? [5, 7] : undefined}
      />
    </>
  );
}

function FormBars({ days, layout: { width, scaleX, scaleForm, barWidth } }) {
  const { t } = useTranslation();
  const { colors, spacing, zoneColors } = useTheme();

  const baselineY = scaleForm(0);
  const getColor = ({ form, offset }) => {
    if (form > 0) {
      return colors.chartForm;
    }
    return offset > 0 ? colors.chartNeutral : zoneColors[0];
  };

  return (
    <>
      <Line x1={0} x2={width} y1={baselineY} y2={baselineY} stroke={colors.borderDefault} />
      <ChartLabel x={0} y={baselineY - spacing[6]}>
        {t('metrics.form')}
      </ChartLabel>
      {days.map(day => {
        const height = Math.max(Math.abs(scaleForm(day.form) - baselineY), MIN_BAR_HEIGHT);
        return (
          <Rect
            key={day.date}
            x={scaleX(day.offset) - barWidth / 2}
            y={day.form > 0 ? baselineY - height : baselineY}
            width={barWidth}
            height={height}
            rx={barWidth / 3}
            fill={getColor(day)}
          />
        );
      })}
    </>
  );
}

/** The parts of the chart that scrubbing does not change. */
export const FitnessPlot = memo(function FitnessPlot({ days, width }) {
  const { spacing } = useTheme();

  const layout = computeLayout(days, width);

  return (
    <>
      <GridLines scale={layout.scaleY} startX={PLOT_LEFT} width={width} />
      <Curves days={days.filter(day => day.offset <= 0)} layout={layout} />
      <Curves days={days.filter(day => day.offset >= 0)} layout={layout} isForecast />
      <FormBars days={days} layout={layout} />
      {computeDateTicks(days, width).map(({ offset, label }) => (
        <ChartLabel
          key={offset}
          x={layout.scaleX(offset)}
          y={CHART_HEIGHT - spacing[4]}
          anchor="middle"
        >
          {label}
        </ChartLabel>
      ))}
    </>
  );
});
