import { formatDuration, formatNumber, joinDetails } from '../../format';
import { i18n } from '../../i18n';

/** Returns "1 h 05 · Load 83" for a workout, an event or a ride. */
export function formatTimeAndLoad({ durationS, plannedLoad, load = plannedLoad }) {
  return joinDetails([
    formatDuration(durationS),
    load > 0 && `${i18n.t('metrics.load')} ${formatNumber(load)}`,
  ]);
}
