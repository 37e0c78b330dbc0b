import { isStrengthSession } from './recording';

const METRICS_BY_TARGET_KIND = { power: 'power', hr: 'heartRate', rpe: 'rpe' };
const RPE_ONLY = { metric: 'rpe', power: null, heartRate: null, cadence: null, ergPowerW: null };
// No trainer or rider holds an exact wattage.
const MIN_POWER_TOLERANCE_W = 5;
// Heart rate changes by about half the percentage that power does.
const HEART_RATE_SHARE_OF_INTENSITY = 0.5;

const scaleRange = ({ low, high }, factor) => ({
  low: Math.round(low * factor),
  high: Math.round(high * factor),
});

export const getMidpoint = ({ low, high }) => Math.round((low + high) / 2);

function widenPowerRange(range) {
  const midpoint = getMidpoint(range);
  return {
    low: Math.min(range.low, midpoint - MIN_POWER_TOLERANCE_W),
    high: Math.max(range.high, midpoint + MIN_POWER_TOLERANCE_W),
  };
}

/**
 * Returns the ranges of `step` at `intensityPct`, each `{low, high}` or null. `metric` names the
 * one to ride by.
 */
export function computeTargets(workout, step, intensityPct) {
  // A time trial measures what the rider can do, so a power or heart rate target would bias it.
  const isTimeTrial = workout.testKind === 'threshold_hr' && step.role === 'work';
  if (isTimeTrial || isStrengthSession(workout)) return { ...RPE_ONLY, rpe: step.targets.rpe };

  const metric = workout.testKind === 'ramp' ? 'power' : METRICS_BY_TARGET_KIND[step.targetKind];
  const powerFactor = intensityPct / 100;
  const heartRateFactor = 1 + (powerFactor - 1) * HEART_RATE_SHARE_OF_INTENSITY;
  const power = step.targets.power && widenPowerRange(scaleRange(step.targets.power, powerFactor));
  return {
    metric,
    power,
    heartRate: step.targets.hr && scaleRange(step.targets.hr, heartRateFactor),
    cadence: step.cadenceLow && { low: step.cadenceLow, high: step.cadenceHigh },
    rpe: step.targets.rpe,
    ergPowerW: power ? getMidpoint(power) : null,
  };
}
