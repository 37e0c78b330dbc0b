import {
  formatDate,
  formatDuration,
  formatQuantity,
  joinDetails,
  NO_BREAK_SPACE,
  parseLocalDate,
} from '../../format';
import { i18n } from '../../i18n';

const PLATFORM_SOURCES = ['garmin', 'strava', 'wahoo'];
const UTC_OFFSET_PATTERN = /(Z|[+-]\d\d:\d\d)$/;
const DAY_PERIODS = [
  { key: 'night', endHour: 5 },
  { key: 'morning', endHour: 12 },
  { key: 'afternoon', endHour: 17 },
  { key: 'evening', endHour: 22 },
  { key: 'night', endHour: 24 },
];

/** Returns the start as the rider's clock showed it, wherever the phone is now. */
function getWallClockStart({ localStartAt, startAt }) {
  return parseLocalDate(localStartAt?.replace(UTC_OFFSET_PATTERN, '') ?? startAt);
}

export function getRideTitle(ride) {
  const hour = getWallClockStart(ride).getHours();
  const period = DAY_PERIODS.find(({ endHour }) => hour < endHour);
  return ride.name || ride.workoutName || i18n.t(`rides:defaultTitle.${period.key}`);
}

/** Returns "Tue 13 April, 17:40", or "16 Aug 2013, 18:05" in another year than `today`. */
export function formatRideStart(ride, today) {
  const start = getWallClockStart(ride);
  const isThisYear = start.getFullYear() === parseLocalDate(today).getFullYear();
  return formatDate(start, isThisYear ? 'dateTime' : 'dateTimeYear');
}

/** Returns the duration, distance and setting, for joinDetails. */
export function listRideBasics({ durationS, distanceM, isIndoor }, units) {
  return [
    formatDuration(durationS),
    distanceM && formatQuantity('distance', distanceM, units),
    isIndoor && i18n.t('rides:indoor'),
  ];
}

/** Like joinDetails, but a line can wrap only between two parts. */
export function joinUnbrokenDetails(parts) {
  return joinDetails(parts.map(part => part && part.replaceAll(' ', NO_BREAK_SPACE)));
}

/** Returns the credit that the ride's platform requires, or null for the rider's own upload. */
export function formatAttribution({ source, recordings }) {
  if (!PLATFORM_SOURCES.includes(source)) {
    return null;
  }
  const { deviceName } = recordings.find(recording => recording.source === source);
  const model = (deviceName ?? '').replace(new RegExp(`^${source}\\s*`, 'i'), '');
  return i18n.t(`rides:attribution.${source}`, { model }).trim();
}
