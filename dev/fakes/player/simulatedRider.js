import { FRAME_MS } from './rideClock';

const FREE_RIDE_POWER_W = 165;
const BASE_CADENCE_RPM = 90;
const UNLOADED_HEART_RATE = 82;
const HEART_RATE_PER_WATT = 0.32;
const MAX_HEART_RATE = 192;
const POWER_LAG_MS = 1000;
const HEART_RATE_LAG_MS = 20000;

// Invented one-second samples, replayed in a loop as offsets from the steady values.
const POWER_OFFSETS_W = [0, 3, -2, 4, 1, -4, -1, 2, 5, -3, 0, -5, 2, 1, -2, 3, -4];
const CADENCE_OFFSETS_RPM = [0, 1, 1, 0, -1, -2, -1, 0, 2, 1, 0, -1, 0];

const approachTarget = (value, target, lagMs) => value + ((target - value) * FRAME_MS) / lagMs;

/** A rider whose power follows the trainer's target and whose heart rate follows the power. */
export function createSimulatedRider() {
  let elapsedMs = 0;
  let power = FREE_RIDE_POWER_W;
  let heartRate = UNLOADED_HEART_RATE;

  /** Advances one frame. Each value in `overrides` replaces the simulated one. */
  return function simulateFrame(targetPowerW, overrides) {
    elapsedMs += FRAME_MS;
    const readOffset = offsets => offsets[Math.floor(elapsedMs / 1000) % offsets.length];
    const steadyPowerW = overrides.cadence === 0 ? 0 : (targetPowerW ?? FREE_RIDE_POWER_W);
    power = overrides.power ?? approachTarget(power, steadyPowerW, POWER_LAG_MS);
    const steadyHeartRate = Math.min(
      UNLOADED_HEART_RATE + HEART_RATE_PER_WATT * power,
      MAX_HEART_RATE,
    );
    heartRate = approachTarget(heartRate, steadyHeartRate, HEART_RATE_LAG_MS);
    return {
      power: overrides.power ?? Math.round(power) + readOffset(POWER_OFFSETS_W),
      heartRate: overrides.heartRate ?? Math.round(heartRate),
      cadence: overrides.cadence ?? BASE_CADENCE_RPM + readOffset(CADENCE_OFFSETS_RPM),
    };
  };
}
