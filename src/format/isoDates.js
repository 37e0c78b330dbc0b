import { addDays, differenceInCalendarDays, getISODay, startOfISOWeek } from 'date-fns';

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
