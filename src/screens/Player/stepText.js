import { formatNumber, formatRange, formatStepDuration } from '../../format';
import { i18n } from '../../i18n';
import { isStrengthSession } from '../../player/recording';
import { getMidpoint } from '../../player/targets';

const t = i18n.getFixedT(null, 'player');

export function getStepLabel(step) {
  return step.role === 'warmup' || step.role === 'cooldown' ? t(`roles.${step.role}`) : step.label;
}

/** Returns "3 of 5", or null for a step that is not repeated. */
export function formatRepetition({ repeatIndex, repeatCount }, workout) {
  if (!repeatIndex || repeatCount < 2) return null;
  const context = workout.testKind ?? workout.type;
  return t('ride.repetition', { context, index: repeatIndex, total: repeatCount });
}

/** Returns a range with its unit, such as "95–105 rpm". */
export function formatTarget(metric, { low, high }) {
  return t(`metrics.${metric}.value`, { value: formatRange(low, high) });
}

export function formatNextStep({ workout, nextStep, nextTargets }) {
  if (!nextStep) return t('ride.lastStep');
  const { metric } = nextTargets;
  const target =
    metric === 'power'
      ? t('metrics.power.value', { value: getMidpoint(nextTargets.power) })
      : formatTarget(metric, nextTargets[metric]);
  const label = getStepLabel(nextStep);
  return isStrengthSession(workout)
    ? t('ride.nextExercise', { label })
    : t('ride.nextStep', {
        duration: formatStepDuration(nextStep.durationS),
        label: label.toLowerCase(),
        target,
      });
}

/** Formats a sensor value without a thousands separator, or as a dash when it is stale. */
export const formatLiveValue = value => (value === null ? formatNumber(null) : String(value));

/** Returns "105%", or null at the prescribed intensity. */
export function formatIntensity({ intensityPct }) {
  return intensityPct === 100 ? null : t('ride.intensity', { intensityPct });
}
