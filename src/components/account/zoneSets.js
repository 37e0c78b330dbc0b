import { i18n } from '../../i18n';

/** Returns the power and the heart-rate zones. An unknown `threshold` is null and has no zones. */
export function listZoneSets(rider) {
  return [
    {
      mode: 'power',
      threshold: rider.ftpW,
      zones: rider.powerZones,
      unit: i18n.t('units.watts'),
      testKind: 'ramp',
    },
    {
      mode: 'hr',
      threshold: rider.thrHr,
      zones: rider.hrZones,
      unit: i18n.t('units.bpm'),
      testKind: 'threshold_hr',
    },
  ];
}
