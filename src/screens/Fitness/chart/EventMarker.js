import { Circle, Line, Path } from 'react-native-svg';

import { ChartLabel } from '../../../components';
import { formatDate, formatNumber, formatSigned } from '../../../format';
import { useTheme } from '../../../theme';
import { PILL_HEIGHT } from './chartLayout';

const LABEL_BASELINE = 15;
const BUBBLE_RADIUS = 13;
// The distance from today's line at which a date fits beside the "Today" pill.
const MIN_LABEL_DISTANCE = 76;

const buildFlagPath = x => `M${x} 18V5q2.5 -1.6 5 0t5 0v7.5q-2.5 1.6 -5 0t-5 0`;

function GoalValues({ day, layout: { scaleX, scaleY, scaleForm } }) {
  const { colors, spacing } = useTheme();

  const x = scaleX(day.offset);
  const y = scaleY(day.fitness);

  return (
    <>
      {x - scaleX(0) >= MIN_LABEL_DISTANCE && (
        <ChartLabel x={x - spacing[8]} y={LABEL_BASELINE} anchor="end" tone="default" weight="bold">
          {formatDate(day.date, 'dayMonthShort')}
        </ChartLabel>
      )}
      <Circle
        cx={x}
        cy={y}
        r={BUBBLE_RADIUS}
        fill={colors.brandFill}
        stroke={colors.backgroundBase}
        strokeWidth={2}
      />
      <ChartLabel x={x} y={y + spacing[4]} anchor="middle" tone="onFill" weight="bold">
        {formatNumber(day.fitness)}
      </ChartLabel>
      <ChartLabel
        x={x - spacing[4]}
        y={scaleForm(Math.max(day.form, 0)) - spacing[4]}
        anchor="end"
        tone={day.form > 0 ? 'success' : 'muted'}
        weight="bold"
      >
        {formatSigned(day.form)}
      </ChartLabel>
    </>
  );
}

export function EventMarker({ day, layout }) {
  const { colors } = useTheme();

  const x = layout.scaleX(day.offset);
  const color = day.isGoal ? colors.foregroundDefault : colors.foregroundMuted;

  return (
    <>
      <Line
        x1={x}
        x2={x}
        y1={PILL_HEIGHT}
        y2={layout.scaleForm(Math.max(day.form, 0))}
        stroke={colors.borderInput}
        strokeDasharray={[2, 3]}
      />
      <Path
        d={buildFlagPath(x)}
        fill={day.isGoal ? color : 'none'}
        stroke={color}
        strokeWidth={1.25}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {day.isGoal && <GoalValues day={day} layout={layout} />}
    </>
  );
}
