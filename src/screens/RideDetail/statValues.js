import { buildTimeStat } from '../../components/plan/workoutStats';
import { formatNumber, formatQuantity, formatQuantityParts } from '../../format';
import { i18n } from '../../i18n';

const CHANNEL_UNIT_KEYS = { power: 'watts', hr: 'bpm', cadence: 'rpm' };

export const getChannelUnit = channel => i18n.t(`units.${CHANNEL_UNIT_KEYS[channel]}`);

/** Returns text such as "272 W". `channel` is 'power', 'hr', 'cadence' or 'altitude'. */
export function formatChannelValue(channel, value, units) {
  return channel === 'altitude'
    ? formatQuantity('elevation', value, units)
    : `${formatNumber(value)} ${getChannelUnit(channel)}`;
}

/** Returns the props of a Stat for a field of `values`, or false where it has no value. */
function buildStat(values, field, { unit, quantity, units }) {
  const value = values[field];
  const parts = quantity
    ? formatQuantityParts(quantity, value, units)
    : { value: formatNumber(value), unit };
  return Number.isFinite(value) && { label: i18n.t(`rides:stats.${field}`), ...parts };
}

/** Returns Load, after the two values that it comes from. */
export function listLoadStats(ride) {
  const time = buildTimeStat(ride.durationS);
  const weightedPower = buildStat(ride, 'weightedPower', { unit: getChannelUnit('power') });
  const avgHr = buildStat(ride, 'avgHr', { unit: getChannelUnit('hr') });
  const inputsBySource = {
    power: [
      weightedPower,
      { label: i18n.t('metrics.intensity'), value: formatNumber(ride.intensity, 2) },
    ],
    hr: [weightedPower || time, avgHr],
    rpe: [
      weightedPower || avgHr || time,
      { label: i18n.t('rides:stats.rpe'), value: formatNumber(ride.rpe) },
    ],
  };
  return [
    ...inputsBySource[ride.loadSource],
    { label: i18n.t('metrics.load'), value: formatNumber(ride.load) },
  ];
}

/** Returns the averages, maximums and totals that the ride has. */
export function listRideStats(ride, units) {
  const values = { ...ride, avgSpeed: ride.distanceM && ride.distanceM / ride.durationS };
  return [
    buildStat(values, 'avgPower', { unit: getChannelUnit('power') }),
    buildStat(values, 'maxPower', { unit: getChannelUnit('power') }),
    buildStat(values, 'workKj', { unit: i18n.t('units.kilojoules') }),
    buildStat(values, 'avgHr', { unit: getChannelUnit('hr') }),
    buildStat(values, 'maxHr', { unit: getChannelUnit('hr') }),
    buildStat(values, 'avgCadence', { unit: getChannelUnit('cadence') }),
    buildStat(values, 'avgSpeed', { quantity: 'speed', units }),
    buildStat(values, 'avgTemperatureC', { quantity: 'temperature', units }),
    buildStat(values, 'weightKg', { quantity: 'weight', units }),
  ].filter(Boolean);
}
