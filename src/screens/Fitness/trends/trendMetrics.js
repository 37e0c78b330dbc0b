import { dropWhile, meanBy, sum } from 'lodash-es';

import { formatDuration, formatNumber } from '../../../format';

/** `listParts` returns the stacked parts of a week's bar, from the bottom up. */
export const TREND_METRICS = {
  load: { listParts: week => [week.load], formatValue: formatNumber },
  hours: { listParts: week => [week.durationS], formatValue: formatDuration },
  zones: { listParts: week => week.zoneTimesS, formatValue: formatDuration },
};

export function computeWeekTotal(week, metric) {
  return sum(TREND_METRICS[metric].listParts(week));
}

/** Returns the mean of the finished weeks since the first ride, or null without any. */
export function computeWeeklyAverage(weeks, metric) {
  const finishedWeeks = dropWhile(weeks.slice(0, -1), week => week.rideCount === 0);
  return finishedWeeks.length > 0
    ? meanBy(finishedWeeks, week => computeWeekTotal(week, metric))
    : null;
}
