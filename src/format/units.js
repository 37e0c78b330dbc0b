import { secondsInHour } from 'date-fns/constants';
import { round } from 'lodash-es';

import { i18n } from '../i18n';
import { formatNumber } from './numbers';

const METRES_PER_KILOMETRE = 1000;
const METRES_PER_MILE = 1609.344;
const METRES_PER_FOOT = 0.3048;
const KILOGRAMS_PER_POUND = 0.45359237;
const MILLILITRES_PER_FLUID_OUNCE = 29.5735295625;

// Display value = stored value × factor + offset. Stored units are m, kg, °C, m/s and ml.
const QUANTITIES = {
  distance: {
    decimals: 1,
    metric: { labelKey: 'kilometres', factor: 1 / METRES_PER_KILOMETRE },
    imperial: { labelKey: 'miles', factor: 1 / METRES_PER_MILE },
  },
  elevation: {
    decimals: 0,
    metric: { labelKey: 'metres', factor: 1 },
    imperial: { labelKey: 'feet', factor: 1 / METRES_PER_FOOT },
  },
  weight: {
    decimals: 1,
    metric: { labelKey: 'kilograms', factor: 1 },
    imperial: { labelKey: 'pounds', factor: 1 / KILOGRAMS_PER_POUND },
  },
  temperature: {
    decimals: 0,
    metric: { labelKey: 'celsius', factor: 1 },
    imperial: { labelKey: 'fahrenheit', factor: 9 / 5, offset: 32 },
  },
  speed: {
    decimals: 1,
    metric: { labelKey: 'kilometresPerHour', factor: secondsInHour / METRES_PER_KILOMETRE },
    imperial: { labelKey: 'milesPerHour', factor: secondsInHour / METRES_PER_MILE },
  },
  volume: {
    decimals: 0,
    metric: { labelKey: 'millilitres', factor: 1 },
    imperial: { labelKey: 'fluidOunces', factor: 1 / MILLILITRES_PER_FLUID_OUNCE },
  },
};

/** Converts a stored value to `units` ('metric' or 'imperial'), rounded for display. */
export function toDisplayValue(quantity, metricValue, units) {
  const { factor, offset = 0 } = QUANTITIES[quantity][units];
  return round(metricValue * factor + offset, QUANTITIES[quantity].decimals);
}

/** Converts an entered value for storage. The result is unrounded, so it displays as entered. */
export function toMetricValue(quantity, displayValue, units) {
  const { factor, offset = 0 } = QUANTITIES[quantity][units];
  return (displayValue - offset) / factor;
}

export function getUnitLabel(quantity, units) {
  return i18n.t(`units.${QUANTITIES[quantity][units].labelKey}`);
}

/** Returns `{value, unit}` as text. A whole number has no decimals. */
export function formatQuantityParts(quantity, metricValue, units) {
  const displayValue = toDisplayValue(quantity, metricValue ?? NaN, units);
  const decimals = Number.isInteger(displayValue) ? 0 : QUANTITIES[quantity].decimals;
  return { value: formatNumber(displayValue, decimals), unit: getUnitLabel(quantity, units) };
}

/** Returns text such as "39.8 km". */
export function formatQuantity(quantity, metricValue, units) {
  const { value, unit } = formatQuantityParts(quantity, metricValue, units);
  return `${value} ${unit}`;
}
