export * from './dates';
export * from './details';
export * from './durations';
export * from './numbers';
export * from './units';
export { countDaysBetween, getMonday, getWeekday, shiftDate } from './isoDates';
