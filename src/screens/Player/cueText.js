import { formatSpokenDuration } from '../../format';
import { i18n } from '../../i18n';
import { isStrengthSession } from '../../player/recording';
import { getMidpoint } from '../../player/targets';
import { describeHeartRateLoss } from './sensors/sensorText';
import { getStepLabel } from './stepText';

// In a shorter step the instruction would still be playing when the next cue is due.
const MIN_INSTRUCTED_STEP_S = 45;

const t = i18n.getFixedT(null, 'player', 'cues');

function formatSpokenTarget(targets) {
  const range = targets[targets.metric];
  return t(`targets.${targets.metric}`, { ...range, value: getMidpoint(range) });
}

function formatStepSummary({ step, targets }) {
  const duration = formatSpokenDuration(step.durationS);
  return t('step', { label: step.label, duration, target: formatSpokenTarget(targets) });
}

function formatStepCue({ step, targets }, workout) {
  if (isStrengthSession(workout)) return step.cue;
  const isInstructed = step.durationS >= MIN_INSTRUCTED_STEP_S && !(step.repeatIndex > 1);
  return [
    formatStepSummary({ step, targets }),
    targets.cadence && t('targets.cadence', targets.cadence),
    isInstructed && step.cue,
  ]
    .filter(Boolean)
    .join('. ');
}

const FORMATTERS = {
  step: formatStepCue,
  target: ({ step, targets }, workout) =>
    isStrengthSession(workout) ? step.cue : formatSpokenTarget(targets),
  preview: (cue, workout) =>
    t('preview', {
      summary: isStrengthSession(workout) ? getStepLabel(cue.step) : formatStepSummary(cue),
    }),
  countdown: ({ remainingS }) => String(remainingS),
  heartRateLost: loss => Object.values(describeHeartRateLoss(loss)).join('. '),
  heartRateRestored: ({ kind }) =>
    t('heartRateRestored', { sensor: i18n.t(`player:kinds.${kind}.noun`) }),
  powerLost: () => t('powerLost'),
  ergEased: () => t('ergEased'),
  autoPaused: () => t('autoPaused'),
  finished: () => t('finished'),
};

/** Returns the sentence to speak for a cue of player/cues.js. */
export const formatCue = (cue, workout) => FORMATTERS[cue.type](cue, workout);
