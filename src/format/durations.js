import { minutesInHour, secondsInHour, secondsInMinute } from 'date-fns/constants';

import { i18n } from '../i18n';

const padTwoDigits = value => String(value).padStart(2, '0');

function roundToHoursAndMinutes(durationS) {
  const totalMinutes = Math.round(durationS / secondsInMinute);
  return { hours: Math.floor(totalMinutes / minutesInHour), minutes: totalMinutes % minutesInHour };
}

function splitDuration(durationS) {
  const totalSeconds = Math.max(0, Math.round(durationS));
  return {
    hours: Math.floor(totalSeconds / secondsInHour),
    minutes: Math.floor((totalSeconds % secondsInHour) / secondsInMinute),
    seconds: totalSeconds % secondsInMinute,
  };
}

function isUnderOneMinute(durationS) {
  return durationS > 0 && Math.round(durationS) < secondsInMinute;
}

/** Returns "30 s", "45 min", "1 h 05" or "3 h". */
export function formatDuration(durationS) {
  if (isUnderOneMinute(durationS)) {
    return i18n.t('duration.seconds', { seconds: Math.round(durationS) });
  }
  const { hours, minutes } = roundToHoursAndMinutes(durationS);
  if (hours === 0) {
    return i18n.t('duration.minutes', { minutes });
  }
  return minutes === 0
    ? i18n.t('duration.hours', { hours })
    : i18n.t('duration.hoursMinutes', { hours, minutes: padTwoDigits(minutes) });
}

/** Like formatDuration, but keeps the seconds of a duration under an hour: "1 min 30 s". */
export function formatStepDuration(durationS) {
  const { hours, minutes, seconds } = splitDuration(durationS);
  return hours === 0 && minutes > 0 && seconds > 0
    ? i18n.t('duration.minutesSeconds', { minutes, seconds })
    : formatDuration(durationS);
}

/** Returns "1:05" for 65 minutes. */
export function formatHoursMinutes(durationS) {
  const { hours, minutes } = roundToHoursAndMinutes(durationS);
  return `${hours}:${padTwoDigits(minutes)}`;
}

/** Returns "2:14" for 134 seconds, and "1:02:14" from one hour. */
export function formatTimer(durationS) {
  const { hours, minutes, seconds } = splitDuration(durationS);
  return hours === 0
    ? `${minutes}:${padTwoDigits(seconds)}`
    : `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
}

/** Returns "1 hour 5 minutes" or "1 minute 30 seconds", for speech and screen readers. */
export function formatSpokenDuration(durationS) {
  const counts =
    durationS < secondsInHour ? splitDuration(durationS) : roundToHoursAndMinutes(durationS);
  const parts = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => i18n.t(`duration.spoken.${unit}`, { count }));
  return parts.join(' ') || i18n.t('duration.spoken.minutes', { count: 0 });
}
