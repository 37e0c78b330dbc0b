import { isRampStep } from './thresholdTests';

export const COUNTDOWN_START_S = 3;
const PREVIEW_LEAD_S = 12;
// In a shorter step, the preview would overlap the step's own announcement.
const MIN_PREVIEWED_STEP_S = 30;

/** Returns the cues that the change between two session states calls for, in speaking order. */
export function listCues(previous, state) {
  if (state.status === 'finished')
    return previous.status === 'finished' ? [] : [{ type: 'finished' }];
  if (state.isAutoPaused) {
    return [
      !previous.isAutoPaused && { type: 'autoPaused' },
      findHeartRateCue(previous, state),
    ].filter(Boolean);
  }
  if (state.status !== 'running') return [];
  const wasErgEased = previous.isErgEased || previous.isAutoPaused;
  return [
    findStepCue(previous, state),
    findHeartRateCue(previous, state),
    state.power.value === null && previous.power.value !== null && { type: 'powerLost' },
    state.isErgEased && !wasErgEased && { type: 'ergEased' },
  ].filter(Boolean);
}

function findStepCue(previous, state) {
  const { workout, stepIndex, stepRemainingS, step, targets, nextStep, nextTargets } = state;
  const isInRamp = isRampStep(workout, stepIndex);

  if (previous.status !== 'running' || previous.stepIndex !== stepIndex) {
    const isContinuation =
      previous.stepIndex === stepIndex
        ? previous.status === 'paused'
        : isInRamp && isRampStep(workout, previous.stepIndex);
    return { type: isContinuation ? 'target' : 'step', step, targets };
  }
  if (isInRamp || previous.stepRemainingS === stepRemainingS) return null;
  if (stepRemainingS <= COUNTDOWN_START_S) return { type: 'countdown', remainingS: stepRemainingS };
  if (stepRemainingS === PREVIEW_LEAD_S && nextStep && step.durationS >= MIN_PREVIEWED_STEP_S) {
    return { type: 'preview', step: nextStep, targets: nextTargets };
  }
  return null;
}

function findHeartRateCue(previous, { heartRateLoss }) {
  if (heartRateLoss === previous.heartRateLoss) return null;
  return heartRateLoss
    ? { type: 'heartRateLost', ...heartRateLoss }
    : { type: 'heartRateRestored', kind: previous.heartRateLoss.silentKind };
}
