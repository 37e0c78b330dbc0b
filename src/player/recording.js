import { sumBy } from 'lodash-es';

import { METRICS } from './sensorSelection';
import { MIN_RAMP_DURATION_S } from './thresholdTests';

const MAX_RESUME_AGE_MS = 12 * 60 * 60 * 1000;
const MIN_COMPLETED_SHARE = 0.25;

/**
 * @typedef {object} Recording
 * @property {string} id
 * @property {?string} startAt
 * @property {object} workout A copy, so that the ride can resume offline or after a plan change.
 * @property {{skippedS: number, intensityPct: number}} progress
 * @property {{power: ?number, heartRate: ?number, cadence: ?number, stepIndex: number}[]} samples
 *   One for each second ridden. Pauses have none.
 */

export const isStrengthSession = workout => workout.type === 'strength';

/** @returns {Recording} */
export function createRecording(id, workout) {
  return { id, startAt: null, workout, progress: { skippedS: 0, intensityPct: 100 }, samples: [] };
}

export function canResume({ startAt, workout, progress, samples }, nowMs) {
  const isUnfinished = samples.length + progress.skippedS < sumBy(workout.steps, 'durationS');
  return isUnfinished && nowMs - Date.parse(startAt) < MAX_RESUME_AGE_MS;
}

/** Returns whether the server will mark the workout as done. It mirrors `is_false_start`. */
export function isWorkoutCompleted({ workout, samples }) {
  const minDurationS =
    workout.testKind === 'ramp' ? MIN_RAMP_DURATION_S : workout.durationS * MIN_COMPLETED_SHARE;
  return isStrengthSession(workout) || samples.length >= minDurationS;
}

/** Returns the body of POST /rides. It leaves out each metric that no sensor supplied. */
export function buildRideUpload({ id, startAt, workout, samples }) {
  const streams = METRICS.map(metric => [metric, samples.map(sample => sample[metric])]);
  return {
    source: 'player',
    externalId: id,
    workoutId: workout.id,
    name: workout.name,
    startAt,
    durationS: samples.length,
    samples: Object.fromEntries(
      streams.filter(([, values]) => values.some(value => value !== null)),
    ),
  };
}
