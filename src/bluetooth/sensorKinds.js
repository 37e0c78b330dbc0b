import { SERVICES } from './uuids';

// A watch and a chest strap expose the same service, so only the name tells them apart.
const WATCH_NAME_PATTERN =
  /watch|forerunner|f[eē]nix|epix|venu|v[ií]vo|instinct|enduro|vantage|grit|pacer|ignite|amazfit/i;

// In order of precedence: a trainer may also expose the other three services.
const KINDS_BY_SERVICE = {
  [SERVICES.fitnessMachine]: 'trainer',
  [SERVICES.cyclingPower]: 'powerMeter',
  [SERVICES.heartRate]: 'heartRateMonitor',
  [SERVICES.speedCadence]: 'cadenceSensor',
};

export const SENSOR_SERVICE_UUIDS = Object.keys(KINDS_BY_SERVICE);

/** Returns the kind of a device, or undefined if it has no service that the player reads. */
export function getSensorKind({ name, serviceUuids }) {
  const kind = KINDS_BY_SERVICE[SENSOR_SERVICE_UUIDS.find(uuid => serviceUuids.includes(uuid))];
  return kind === 'heartRateMonitor' && WATCH_NAME_PATTERN.test(name) ? 'watch' : kind;
}
