import { find } from 'lodash-es';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Path, Rect } from 'react-native-svg';

import { ChartCanvas, ChartLabel, Touchable } from '../../components';
import { formatWeekNumber } from '../../components/plan/calendar/weekText';
import { getMonday, joinDetails } from '../../format';
import { useTheme } from '../../theme';
import { layOutBars, layOutLabels, layOutPhases } from './seasonLayout';

const BARS_HEIGHT = 38;
const BAR_RADIUS = 4;
const TRACK_Y = 42;
const TRACK_HEIGHT = 4;
const LABEL_Y = 62;
const CHART_HEIGHT = 68;
const PAST_BAR_OPACITY = 0.35;
const FLAG_WIDTH = 11;
const FLAG_CLEARANCE = 17;
const FLAG_OUTLINE = 'v-12 c3 -2 6 2 10 0 v7.5 c-4 2 -7 -2 -10 0';

function WeekBar({ bar: { week, x, width, height }, monday, chartWidth }) {
  const { colors } = useTheme();

  const barHeight = week.hasGoalEvent ? Math.min(height, BARS_HEIGHT - FLAG_CLEARANCE) : height;
  const y = BARS_HEIGHT - barHeight;
  const flagX = Math.min(x + (width - FLAG_WIDTH) / 2, chartWidth - FLAG_WIDTH);

  return (
    <>
      <Rect
        x={x}
        y={y}
        width={width}
        height={barHeight}
        rx={Math.min(BAR_RADIUS, width / 2, barHeight / 2)}
        fill={week.startDate > monday ? colors.backgroundControl : colors.chartFitness}
        fillOpacity={week.startDate < monday ? PAST_BAR_OPACITY : 1}
      />
      {week.hasGoalEvent && (
        <Path
          d={`M${flagX} ${y - 3} ${FLAG_OUTLINE}`}
          fill={colors.foregroundDefault}
          stroke={colors.foregroundDefault}
          strokeWidth={1.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </>
  );
}

function SeasonPlot({ weeks, today, width }) {
  const { t } = useTranslation('plan');
  const { colors } = useTheme();

  const monday = getMonday(today);
  const bars = layOutBars(weeks, width, BARS_HEIGHT);
  const phases = layOutPhases(bars, today);
  const labels = phases.map(({ weeks: phaseWeeks, x }) => {
    const currentWeek = find(phaseWeeks, { startDate: monday });
    const name = t(`phases.${phaseWeeks[0].phase}`);
    const text = joinDetails([name, currentWeek && formatWeekNumber(currentWeek)]);
    return { text, x, isCurrent: Boolean(currentWeek) };
  });
  const trackProps = { y: TRACK_Y, height: TRACK_HEIGHT, rx: TRACK_HEIGHT / 2 };

  return (
    <>
      {bars.map(bar => (
        <WeekBar key={bar.week.startDate} bar={bar} monday={monday} chartWidth={width} />
      ))}
      {phases.map(phase => (
        <Fragment key={phase.x}>
          <Rect x={phase.x} width={phase.width} fill={colors.backgroundControl} {...trackProps} />
          <Rect
            x={phase.x}
            width={phase.width * phase.progress}
            fill={colors.chartFitness}
            {...trackProps}
          />
        </Fragment>
      ))}
      {layOutLabels(labels, width).map(({ text, x, isCurrent }) => (
        <ChartLabel key={x} x={x} y={LABEL_Y} anchor="start" tone={isCurrent ? 'brand' : 'muted'}>
          {text}
        </ChartLabel>
      ))}
    </>
  );
}

/** Draws the planned Load of each week above the plan's phases. */
export function SeasonChart({ weeks, today, onPress }) {
  const { t } = useTranslation('plan');

  const currentWeek = find(weeks, { startDate: getMonday(today) });
  const summary = joinDetails([
    t('season.summary', { count: weeks.length }),
    currentWeek && t(`phases.${currentWeek.phase}`),
    currentWeek && formatWeekNumber(currentWeek),
  ]);

  return (
    <Touchable accessibilityLabel={summary} accessibilityHint={t('season.open')} onPress={onPress}>
      <ChartCanvas height={CHART_HEIGHT} accessibilityLabel={summary}>
        {width => <SeasonPlot weeks={weeks} today={today} width={width} />}
      </ChartCanvas>
    </Touchable>
  );
}
