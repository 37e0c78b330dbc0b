import { findLastIndex, meanBy, range, sumBy } from 'lodash-es';

import { createDebouncedValue } from './debouncedValue';

const RAMP_BEST_EFFORT_S = 60;
const FTP_SHARE_OF_BEST_EFFORT = 0.75;
// The ramp starts far below FTP, so an earlier stop is an interruption and not exhaustion.
export const MIN_RAMP_DURATION_S = 3 * 60;
const EXHAUSTED_SHARE_OF_TARGET = 0.7;
const EXHAUSTION_HOLD_MS = 10000;

const HR_AVERAGING_DURATION_S = 20 * 60;
const MIN_HR_COVERAGE = 0.75;

/** The profile field that each test sets, and the metric that it measures. */
export const THRESHOLDS_BY_TEST_KIND = {
  ramp: { field: 'ftpW', metric: 'power' },
  threshold_hr: { field: 'thrHr', metric: 'heartRate' },
};

export const isRampStep = (workout, stepIndex) =>
  workout.testKind === 'ramp' && workout.steps[stepIndex]?.role === 'work';

/** Returns whether `stepIndex` is far enough into a ramp for a stop to count as exhaustion. */
export function canRampEnd(workout, stepIndex) {
  if (!isRampStep(workout, stepIndex)) return false;
  const completedSteps = workout.steps.slice(0, stepIndex).filter(step => step.role === 'work');
  return sumBy(completedSteps, 'durationS') >= MIN_RAMP_DURATION_S;
}

/** Returns `workout` with one more ramp step. A ramp that ends before the rider does caps FTP. */
export function extendRamp(workout) {
  const steps = [...workout.steps];
  const lastIndex = findLastIndex(steps, { role: 'work' });
  const [previous, last] = steps.slice(lastIndex - 1);
  const { low, high } = last.targets.power;
  const incrementW = low - previous.targets.power.low;
  steps.splice(lastIndex + 1, 0, {
    ...last,
    height: last.height + (last.height - previous.height),
    repeatIndex: last.repeatIndex + 1,
    targets: { ...last.targets, power: { low: low + incrementW, high: high + incrementW } },
  });
  return { ...workout, steps };
}

/** Returns a function that reports whether the rider has stopped holding the ramp's target. */
export function createExhaustionDetector() {
  const debounceExhaustion = createDebouncedValue(false, EXHAUSTION_HOLD_MS);
  return (power, targetW, nowMs) =>
    debounceExhaustion(power !== null && power < targetW * EXHAUSTED_SHARE_OF_TARGET, nowMs);
}

/** Returns FTP in watts or threshold HR in bpm, or null if the samples cannot support one. */
export function computeTestResult({ workout, samples }) {
  return workout.testKind === 'ramp'
    ? computeRampFtp(workout, samples)
    : computeThresholdHr(workout, samples);
}

function computeRampFtp(workout, samples) {
  const ramp = samples.filter(
    sample => isRampStep(workout, sample.stepIndex) && sample.power !== null,
  );
  if (ramp.filter(sample => sample.power > 0).length < MIN_RAMP_DURATION_S) return null;
  const meanPowers = range(ramp.length - RAMP_BEST_EFFORT_S + 1).map(startIndex =>
    meanBy(ramp.slice(startIndex, startIndex + RAMP_BEST_EFFORT_S), 'power'),
  );
  return Math.round(Math.max(...meanPowers) * FTP_SHARE_OF_BEST_EFFORT);
}

/** Friel's protocol: the mean heart rate of the last 20 minutes of a 30-minute time trial. */
function computeThresholdHr({ steps }, samples) {
  const isEffort = step => step.role === 'work';
  const settlingDurationS = sumBy(steps.filter(isEffort), 'durationS') - HR_AVERAGING_DURATION_S;
  const measured = samples
    .filter(sample => isEffort(steps[sample.stepIndex]))
    .slice(settlingDurationS)
    .filter(sample => sample.heartRate !== null);
  if (measured.length < HR_AVERAGING_DURATION_S * MIN_HR_COVERAGE) return null;
  return Math.round(meanBy(measured, 'heartRate'));
}
