import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInWeeks } from 'date-fns/differenceInWeeks';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from '../i18n';

const REFERENCE_MONDAY = '2024-01-01';
const RELATIVE_DAY_KEYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

/**
 * Converts 'yyyy-MM-dd', an ISO timestamp, epoch milliseconds or a Date to a Date.
 * Unlike `new Date`, it reads 'yyyy-MM-dd' as local midnight, so the day holds in every time zone.
 */
export function parseLocalDate(value) {
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

export function toIsoDate(date) {
  return format(parseLocalDate(date), 'yyyy-MM-dd');
}

/** `style` is a key of `date.patterns` in common.json. */
export function formatDate(date, style = 'weekdayDayMonth') {
  return format(parseLocalDate(date), i18n.t(`date.patterns.${style}`));
}

/** Like formatDate, with a prefix within one day of `today`: "Today, Fri 16 April". */
export function formatRelativeDate(date, today, style) {
  const dayOffset = differenceInCalendarDays(parseLocalDate(date), parseLocalDate(today));
  const dayKey = RELATIVE_DAY_KEYS[dayOffset];
  const dateText = formatDate(date, style);
  return dayKey
    ? i18n.t('date.relative', { day: i18n.t(`date.${dayKey}`), date: dateText })
    : dateText;
}

/** Returns "12–18 April" or "26 Apr – 2 May". `style` applies to a range within one month. */
export function formatDateRange(startDate, endDate, style = 'dayMonth') {
  const start = parseLocalDate(startDate);
  const end = parseLocalDate(endDate);
  if (isSameDay(start, end)) {
    return formatDate(start, style);
  }
  return isSameMonth(start, end)
    ? `${formatDate(start, 'day')}–${formatDate(end, style)}`
    : `${formatDate(start, 'dayMonthShort')} – ${formatDate(end, 'dayMonthShort')}`;
}

/** `weekday` is 0 for Monday. `style` is 'weekday' or 'weekdayShort'. */
export function formatWeekday(weekday, style = 'weekday') {
  return formatDate(addDays(parseLocalDate(REFERENCE_MONDAY), weekday), style);
}

/** Returns the range of the week that starts on `monday`. */
export function formatWeekRange(monday, style) {
  return formatDateRange(monday, endOfISOWeek(parseLocalDate(monday)), style);
}

/** Returns "Friday" within a week of `referenceDate`, else "23 Apr". */
export function formatNearbyDate(date, referenceDate) {
  const weekOffset = differenceInWeeks(parseLocalDate(date), parseLocalDate(referenceDate));
  return formatDate(date, weekOffset === 0 ? 'weekday' : 'dayMonthShort');
}
