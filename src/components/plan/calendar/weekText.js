import { i18n } from '../../../i18n';

/** Returns the phase of a plan's week, or "Recovery" for a recovery week. */
export function formatWeekFocus({ phase, isRecovery }) {
  return isRecovery ? i18n.t('plan:week.recovery') : i18n.t(`plan:phases.${phase}`);
}

/** Returns "week 7 of 16", or "week 7" in a plan without an end. */
export function formatWeekNumber({ number, weekCount }) {
  // The easy week after the goal event is numbered past weekCount.
  const key = weekCount !== null && number <= weekCount ? 'numberOfCount' : 'number';
  return i18n.t(`plan:week.${key}`, { number, weekCount });
}
