import { round } from 'lodash-es';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getUnitLabel, parseDecimal, toDisplayValue, toMetricValue } from '../../format';
import { TextField } from './TextField';

const MAX_TEXT_LENGTH = 9;

/**
 * `value` is a number, null when the field is empty, or NaN when its text is not a number.
 * With `quantity` and `units`, `value` stays metric while the text is in the rider's units.
 */
export function NumberField({
  value,
  onChange,
  decimals = 0,
  quantity,
  units,
  error,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const [initialValue] = useState(value);
  const [draft, setDraft] = useState(null);

  const toDisplay = number =>
    quantity ? toDisplayValue(quantity, number, units) : round(number, decimals);
  const formattedValue = Number.isFinite(value) ? String(toDisplay(value)) : '';
  // Text such as "72," stays as typed until `value` or `units` changes from outside.
  const isDraftCurrent = draft !== null && Object.is(draft.value, value) && draft.units === units;

  const parseValue = text => {
    const number = parseDecimal(text);
    if (!quantity || !Number.isFinite(number)) {
      return number;
    }
    // Retyping the displayed number must not replace the stored value with its rounded form.
    const isUnchanged = Number.isFinite(initialValue) && number === toDisplay(initialValue);
    return isUnchanged ? initialValue : toMetricValue(quantity, number, units);
  };
  const handleChange = text => {
    const nextValue = parseValue(text);
    setDraft({ text, units, value: nextValue });
    onChange(nextValue);
  };

  return (
    <TextField
      value={isDraftCurrent ? draft.text : formattedValue}
      onChange={handleChange}
      error={error && Number.isNaN(value) ? t('numberField.invalid') : error}
      unit={quantity && getUnitLabel(quantity, units)}
      inputMode={quantity || decimals > 0 ? 'decimal' : 'numeric'}
      maxLength={MAX_TEXT_LENGTH}
      {...fieldProps}
    />
  );
}
