import { clamp } from 'lodash-es';
import { useTranslation } from 'react-i18next';
import { Circle, Line, Rect } from 'react-native-svg';

import { ChartLabel } from '../../../components';
import { formatDate } from '../../../format';
import { useTheme } from '../../../theme';
import { FORM_BOTTOM, PILL_HEIGHT } from './chartLayout';

const TODAY_PILL_WIDTH = 50;
const DATE_PILL_WIDTH = 84;
const DOT_RADIUS = 6.5;

export function DayCursor({ day, layout: { width, scaleX, scaleY } }) {
  const { t } = useTranslation();
  const { colors, spacing } = useTheme();

  const isToday = day.offset === 0;
  const x = scaleX(day.offset);
  const pillWidth = isToday ? TODAY_PILL_WIDTH : DATE_PILL_WIDTH;
  const pillX = clamp(x - pillWidth / 2, 0, width - pillWidth);

  return (
    <>
      <Line x1={x} x2={x} y1={PILL_HEIGHT} y2={FORM_BOTTOM} stroke={colors.foregroundMuted} />
      <Circle
        cx={x}
        cy={scaleY(day.fitness)}
        r={DOT_RADIUS}
        fill={colors.chartFitness}
        stroke={colors.backgroundBase}
        strokeWidth={2.5}
      />
      <Rect
        x={pillX}
        y={0}
        width={pillWidth}
        height={PILL_HEIGHT}
        rx={PILL_HEIGHT / 2}
        fill={colors.foregroundDefault}
      />
      <ChartLabel
        x={pillX + pillWidth / 2}
        y={PILL_HEIGHT / 2 + spacing[4]}
        anchor="middle"
        color={colors.backgroundBase}
        weight="bold"
      >
        {isToday ? t('date.today') : formatDate(day.date, 'weekdayDayMonthShort')}
      </ChartLabel>
    </>
  );
}
