import { parse } from 'date-fns/parse';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { formatDate, parseLocalDate, toIsoDate } from '../../format';
import { useServices } from '../../ServicesContext';
import { useStyles, useTheme } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';
import { Field, useInputBoxStyle } from './Field';

const INITIAL_TIME = '09:00';

function PickerField({ label, icon, text, placeholder, error, hint, style, onClear, pickerProps }) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { isDark } = useTheme();
  const styles = useStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);
  const boxStyle = useInputBoxStyle({ isFocused: isOpen, error });

  const handlePress = () => {
    Keyboard.dismiss();
    // The iOS wheel reports nothing until it moves, so collapsing it accepts the value on show.
    if (isOpen && !text) {
      pickerProps.onChange(pickerProps.value);
    }
    setIsOpen(!isOpen);
  };
  const handleClear = () => {
    setIsOpen(false);
    onClear();
  };

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View style={styles.row}>
        <Touchable
          accessibilityLabel={`${label}, ${text || placeholder}`}
          aria-expanded={isOpen}
          onPress={handlePress}
          style={[boxStyle, styles.box]}
        >
          <Icon icon={icon} tone="muted" />
          <Text variant="bodyLarge" tone={text ? 'default' : 'muted'} style={styles.text}>
            {text || placeholder}
          </Text>
          <Icon icon={isOpen ? ChevronUp : ChevronDown} tone="muted" />
        </Touchable>
        {onClear && Boolean(text) && (
          <IconButton
            icon={X}
            accessibilityLabel={t('dateField.clear', { label })}
            onPress={handleClear}
          />
        )}
      </View>
      {isOpen && (
        <DatePicker
          accessibilityLabel={label}
          colorScheme={isDark ? 'dark' : 'light'}
          onClose={() => setIsOpen(false)}
          {...pickerProps}
        />
      )}
    </Field>
  );
}

/** Dates are 'yyyy-MM-dd'. Without `value`, the picker opens at `initialDate` or else today. */
export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  initialDate,
  isOptional,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { clock } = useServices();

  return (
    <PickerField
      icon={CalendarDays}
      text={value && formatDate(value, 'full')}
      placeholder={t(isOptional ? 'dateField.optionalPlaceholder' : 'dateField.datePlaceholder')}
      onClear={isOptional && (() => onChange(null))}
      pickerProps={{
        mode: 'date',
        value: parseLocalDate(value || initialDate || clock.now()),
        minimumDate: minDate && parseLocalDate(minDate),
        maximumDate: maxDate && parseLocalDate(maxDate),
        onChange: date => onChange(toIsoDate(date)),
      }}
      {...fieldProps}
    />
  );
}

/** `value` is 'HH:mm'. Without it, the picker opens at INITIAL_TIME. */
export function TimeField({ value, onChange, isOptional, ...fieldProps }) {
  const { t } = useTranslation();
  const { clock } = useServices();

  return (
    <PickerField
      icon={Clock}
      text={value}
      placeholder={t(isOptional ? 'dateField.optionalPlaceholder' : 'dateField.timePlaceholder')}
      onClear={isOptional && (() => onChange(null))}
      pickerProps={{
        mode: 'time',
        value: parse(value || INITIAL_TIME, 'HH:mm', clock.now()),
        onChange: date => onChange(formatDate(date, 'time')),
      }}
      {...fieldProps}
    />
  );
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[8] },
  box: { flex: 1 },
  text: { flex: 1, paddingVertical: spacing[8] },
});
