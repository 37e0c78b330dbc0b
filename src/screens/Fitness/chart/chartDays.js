import { daysInWeek } from 'date-fns/constants';
import { dropWhile, sortBy } from 'lodash-es';

export const RANGES = {
  week: { historyDays: 7, forecastDays: 30, stepDays: 1 },
  month: { historyDays: 30, forecastDays: 30, stepDays: 1 },
  quarter: { historyDays: 90, forecastDays: 90, stepDays: daysInWeek, endsAtGoal: true },
  year: { historyDays: 365, forecastDays: 90, stepDays: daysInWeek },
};

// A nearer goal would leave the forecast too narrow to read.
const MIN_FORECAST_DAYS = 28;

function selectGoal(events) {
  return sortBy(events, 'priority', 'date')[0];
}

/**
 * Joins history and forecast into one array, without the days before the rider's first data.
 * Each day gains `offset` (days from today), `event` and `isGoal`.
 */
export function buildTimeline({ history, forecast }, events) {
  const today = history.at(-1);
  const pastDays = dropWhile(history, day => day !== today && day.fitness === 0);
  const days = [...pastDays, ...forecast];
  const races = events.filter(
    ({ kind, date }) => kind !== 'club' && date > today.date && date <= days.at(-1).date,
  );
  const goal = selectGoal(races);

  return days.map((day, index) => {
    const isGoal = day.date === goal?.date;
    // The goal shows what the rider starts with, before the race's own Load.
    const { fitness, fatigue } = isGoal ? days[index - 1] : day;
    const event = selectGoal(races.filter(race => race.date === day.date));
    return { ...day, fitness, fatigue, offset: index - (pastDays.length - 1), event, isGoal };
  });
}

/** Returns the days of `timeline` that `range` plots, always with today and every event. */
export function selectChartDays(timeline, { historyDays, forecastDays, stepDays, endsAtGoal }) {
  const goalOffset = timeline.find(day => day.isGoal)?.offset;
  const lastOffset =
    endsAtGoal && goalOffset ? Math.max(goalOffset, MIN_FORECAST_DAYS) : forecastDays;
  const days = timeline.filter(day => day.offset > -historyDays && day.offset <= lastOffset);
  const eventDays = days.filter(day => day.event);
  const isNearEvent = day =>
    eventDays.some(eventDay => Math.abs(eventDay.offset - day.offset) < stepDays - 1);

  return days.filter(
    day => day.offset === 0 || day.event || (day.offset % stepDays === 0 && !isNearEvent(day)),
  );
}
