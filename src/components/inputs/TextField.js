import { useContext, useState } from 'react';
import { TextInput, View } from 'react-native';

import { useServices } from '../../ServicesContext';
import { useStyles, useTheme } from '../../theme';
import { Icon } from '../icons/Icon';
import { SheetContext } from '../sheets/sheetSlots';
import { Text } from '../text/Text';
import { Field, useInputBoxStyle } from './Field';

/**
 * A sheet receives `value` one commit after the keystroke. The local copy bridges that commit, in
 * which the native input would otherwise revert its text and move the cursor.
 */
function SheetInput({ value, onChangeText, ...inputProps }) {
  const { SheetTextInput } = useServices();
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  const handleChangeText = nextText => {
    setText(nextText);
    onChangeText(nextText);
  };

  return <SheetTextInput value={text} onChangeText={handleChangeText} {...inputProps} />;
}

/** `onChange` receives the text. Other props, including `ref`, go to the TextInput. */
export function TextField({
  label,
  value,
  onChange,
  onBlur,
  error,
  hint,
  icon,
  unit,
  style,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  const isInSheet = useContext(SheetContext) !== null;
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ isFocused, error });

  const Input = isInSheet ? SheetInput : TextInput;

  const handleBlur = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View style={boxStyle}>
        {icon && <Icon icon={icon} tone="muted" />}
        <Input
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.foregroundMuted}
          cursorColor={colors.brandForeground}
          style={styles.input}
          {...inputProps}
        />
        {unit && <Text tone="muted">{unit}</Text>}
      </View>
    </Field>
  );
}

const createStyles = ({ colors, spacing, typography }) => ({
  // lineHeight is omitted because it misaligns single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing[16],
    color: colors.foregroundDefault,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
    letterSpacing: typography.bodyLarge.letterSpacing,
  },
});
