import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getISODay } from 'date-fns/getISODay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { parseLocalDate, toIsoDate } from './dates';

// These functions take 'yyyy-MM-dd' strings, which also compare correctly with < and >.

export function shiftDate(date, dayCount) {
  return toIsoDate(addDays(parseLocalDate(date), dayCount));
}

export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}

export function getMonday(date) {
  return toIsoDate(startOfISOWeek(parseLocalDate(date)));
}

/** Returns 0 for Monday. */
export function getWeekday(date) {
  return getISODay(parseLocalDate(date)) - 1;
}
