import { round } from 'lodash-es';

import { formatDate, formatNumber, formatSigned, getUnitLabel, toDisplayValue } from '../../format';
import { i18n } from '../../i18n';

function getKindFormat(kind, units) {
  return {
    ftp_w: { fieldName: 'ftpW', unit: i18n.t('units.watts'), toDisplay: Math.round },
    thr_hr: { fieldName: 'thrHr', unit: i18n.t('units.bpm'), toDisplay: Math.round },
    weight_kg: {
      fieldName: 'weightKg',
      unit: getUnitLabel('weight', units),
      toDisplay: weightKg => toDisplayValue('weight', weightKg, units),
    },
  }[kind];
}

const countDecimals = number => (Number.isInteger(number) ? 0 : 1);

/** Returns the text of a history row. `previousEntry` is the preceding entry of its kind, if any. */
export function describeThresholdEntry(entry, previousEntry, units) {
  const { fieldName, unit, toDisplay } = getKindFormat(entry.kind, units);
  const labels = {
    title: i18n.t(`account:fields.${fieldName}`),
    date: formatDate(entry.effectiveDate, 'full'),
  };
  if (entry.value === null) {
    return { ...labels, value: i18n.t('account:zones.cleared') };
  }
  const value = toDisplay(entry.value);
  const change = previousEntry?.value ? round(value - toDisplay(previousEntry.value), 1) : 0;
  return {
    ...labels,
    value: formatNumber(value, countDecimals(value)),
    unit,
    change: change === 0 ? undefined : formatSigned(change, countDecimals(change)),
  };
}
