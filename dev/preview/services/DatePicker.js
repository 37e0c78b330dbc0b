import { format, parse } from 'date-fns';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

const INPUT_STYLE = {
  padding: 14,
  border: '1px solid #858c9b',
  borderRadius: 12,
  background: 'transparent',
  font: '16px Inter-Regular',
};

export function DatePicker({
  mode = 'date',
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  accessibilityLabel,
  onChange,
}) {
  const formatInput = date => date && format(date, INPUT_FORMATS[mode]);

  function handleChange({ target }) {
    // The native pickers cannot produce an incomplete or out-of-range date.
    if (target.validity.valid) {
      onChange(parse(target.value, INPUT_FORMATS[mode], value));
    }
  }

  return (
    <input
      required
      type={mode}
      aria-label={accessibilityLabel}
      data-testid="date-picker"
      defaultValue={formatInput(value)}
      min={formatInput(minimumDate)}
      max={formatInput(maximumDate)}
      onChange={handleChange}
      style={{ ...INPUT_STYLE, colorScheme }}
    />
  );
}
