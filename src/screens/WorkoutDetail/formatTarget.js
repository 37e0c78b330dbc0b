import { formatRange } from '../../format';
import { i18n } from '../../i18n';

const UNIT_KEYS = { power: 'units.watts', hr: 'units.bpm', rpe: 'plan:targets.rpeUnit' };

/** Returns `{value, unit}` for a step's `targets` in `mode`, or its RPE if it has none there. */
export function formatTarget(targets, mode) {
  const kind = targets[mode] ? mode : 'rpe';
  const { low, high } = targets[kind];
  return { value: formatRange(low, high), unit: i18n.t(UNIT_KEYS[kind]) };
}
