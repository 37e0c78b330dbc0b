import { scaleLinear } from 'd3-scale';
import { daysInWeek } from 'date-fns/constants';
import { clamp, minBy, range } from 'lodash-es';

import { formatDate, shiftDate } from '../../../format';

export const CHART_HEIGHT = 308;
export const PILL_HEIGHT = 22;
export const PLOT_LEFT = 24;
export const PLOT_BOTTOM = 222;
export const FORM_BOTTOM = 284;

const PLOT_TOP = 38;
const FORM_TOP = 230;
const LEFT_INSET = 38;
const RIGHT_INSET = 14;
// Keeps some fill below the lowest value.
const FLOOR_HEIGHT = 30;
// Keeps the noise of a steady week from filling the chart.
const MIN_VALUE_SPAN = 30;
const MIN_FORM_EXTENT = 5;
const MAX_BAR_WIDTH = 9;
const BAR_FILL_RATIO = 0.65;
const MIN_TICK_SPACING = 44;
const MAX_WEEKLY_TICK_DAYS = 62;

function createDayScale(days, width) {
  return scaleLinear([days[0].offset, days.at(-1).offset], [LEFT_INSET, width - RIGHT_INSET]);
}

export function computeLayout(days, width) {
  const values = days.flatMap(day => [day.fitness, day.fatigue]);
  const forms = days.map(day => day.form);
  const highest = Math.max(...values, MIN_VALUE_SPAN);

  return {
    width,
    scaleX: createDayScale(days, width),
    scaleY: scaleLinear(
      [Math.min(...values, highest - MIN_VALUE_SPAN), highest],
      [PLOT_BOTTOM - FLOOR_HEIGHT, PLOT_TOP],
    ),
    scaleForm: scaleLinear(
      [Math.min(...forms, -MIN_FORM_EXTENT), Math.max(...forms, MIN_FORM_EXTENT)],
      [FORM_BOTTOM, FORM_TOP],
    ),
    barWidth: clamp(((width - LEFT_INSET) / days.length) * BAR_FILL_RATIO, 1, MAX_BAR_WIDTH),
  };
}

export function findNearestDay(days, x, width) {
  const offset = createDayScale(days, width).invert(x);
  return minBy(days, day => Math.abs(day.offset - offset));
}

/** Returns `{offset, label}` for as many weeks or months as fit in `width`. */
export function computeDateTicks(days, width) {
  const [first] = days;
  const dayCount = days.at(-1).offset - first.offset + 1;
  const isWeekly = dayCount <= MAX_WEEKLY_TICK_DAYS;
  const ticks = range(dayCount)
    .map(index => ({ offset: first.offset + index, date: shiftDate(first.date, index) }))
    .filter(({ offset, date }) => (isWeekly ? offset % daysInWeek === 0 : date.endsWith('-01')));
  const stride = Math.ceil((ticks.length * MIN_TICK_SPACING) / (width - LEFT_INSET - RIGHT_INSET));

  return ticks
    .filter((_, index) => index % stride === 0)
    .map(({ offset, date }) => ({
      offset,
      label: formatDate(date, isWeekly ? 'dayMonthShort' : 'monthShort'),
    }));
}
