import { range } from 'lodash-es';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Field, Text } from '../../components';
import { useInputBoxStyle } from '../../components/inputs/Field';
import { useStyles } from '../../theme';

export const CODE_LENGTH = 6;

/** Pasted text can hold spaces, or the email's whole sentence. */
function extractCode(text) {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

function DigitBox({ digit, isFocused, error }) {
  const styles = useStyles(createStyles);
  const boxStyle = useInputBoxStyle({ isFocused, error });

  return (
    <View style={[boxStyle, styles.box]}>
      <Text variant="title1">{digit}</Text>
    </View>
  );
}

/** One input covers the boxes, so that paste, autofill and screen readers treat the code whole. */
export function CodeField({ value, onChange, error }) {
  const { t } = useTranslation('account');
  const styles = useStyles(createStyles);

  return (
    <Field label={t('codeEntry.codeLabel')} hint={t('codeEntry.hint')} error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {range(CODE_LENGTH).map(index => (
            <DigitBox
              key={index}
              digit={value[index]}
              isFocused={index === value.length}
              error={error}
            />
          ))}
        </View>
        <TextInput
          accessibilityLabel={t('codeEntry.codeLabel')}
          value={value}
          onChangeText={text => onChange(extractCode(text))}
          autoComplete="one-time-code"
          autoFocus
          inputMode="numeric"
          keyboardAppearance="dark"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const createStyles = ({ radii, sizes, spacing }) => ({
  boxes: { flexDirection: 'row', gap: spacing[8] },
  box: {
    flex: 1,
    minHeight: sizes.listRowHeight,
    justifyContent: 'center',
    paddingHorizontal: 0,
    borderRadius: radii.control,
  },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
