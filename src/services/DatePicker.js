import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

function InlineDatePicker({ colorScheme, onChange, onClose, ...pickerProps }) {
  return (
    <DateTimePicker
      {...pickerProps}
      display="spinner"
      themeVariant={colorScheme}
      onValueChange={(event, date) => onChange(date)}
    />
  );
}

// The library's Android component resets the open dialog whenever a callback prop changes.
function DialogDatePicker({ mode = 'date', value, minimumDate, maximumDate, onChange, onClose }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onDismiss: onClose,
      onValueChange(event, date) {
        onClose();
        onChange(date);
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

/** Shown while mounted: a wheel on iOS, and on Android a dialog that calls `onClose`. */
export const DatePicker = Platform.select({ ios: InlineDatePicker, android: DialogDatePicker });
