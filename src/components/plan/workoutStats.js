import { secondsInHour, secondsInMinute } from 'date-fns/constants';

import { formatHoursMinutes, formatNumber } from '../../format';
import { i18n } from '../../i18n';

export function buildTimeStat(durationS) {
  const label = i18n.t('metrics.time');
  return durationS < secondsInHour
    ? { label, value: formatNumber(durationS / secondsInMinute), unit: i18n.t('units.minutes') }
    : { label, value: formatHoursMinutes(durationS), unit: i18n.t('units.hours') };
}

export function buildLoadStat(load) {
  return { label: i18n.t('metrics.load'), value: formatNumber(load) };
}

/** Returns the props of each Stat that summarises `workout`. */
export function buildWorkoutStats({ durationS, exercises, intensity, plannedLoad }) {
  if (exercises.length > 0) {
    return [
      buildTimeStat(durationS),
      { label: i18n.t('plan:workout.exercises'), value: formatNumber(exercises.length) },
    ];
  }
  return [
    buildTimeStat(durationS),
    buildLoadStat(plannedLoad),
    { label: i18n.t('metrics.intensity'), value: formatNumber(intensity, 2) },
  ];
}
