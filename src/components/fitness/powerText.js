import { formatDuration, formatNumber } from '../../format';
import { i18n } from '../../i18n';

const JOULES_PER_KILOJOULE = 1000;

export function formatKilojoules(joules) {
  return formatNumber(joules / JOULES_PER_KILOJOULE, 1);
}

/** A ride that exceeds the rider's model has a negative balance, which reads as empty. */
export function toBalancePercent(fraction) {
  return Math.max(Math.round(fraction * 100), 0);
}

export function formatEffort({ watts, durationS }) {
  return i18n.t('fitness:breakthroughs.effort', {
    watts: formatNumber(watts),
    duration: formatDuration(durationS),
  });
}
