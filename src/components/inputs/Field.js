import { View } from 'react-native';

import { useStyles } from '../../theme';
import { useAlertProps } from '../feedback/useAlertProps';
import { Text } from '../text/Text';

/** Puts `label` above an input, and `error` or else `hint` below it. */
export function Field({ label, error, hint, style, children }) {
  const styles = useStyles(createStyles);
  const alertProps = useAlertProps(error);

  return (
    <View style={[styles.field, style]}>
      {label && (
        <Text variant="overline" tone="muted">
          {label}
        </Text>
      )}
      {children}
      {Boolean(error) && (
        <Text variant="caption" tone="error" {...alertProps}>
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** Returns the style of the bordered box that text and date inputs share. */
export function useInputBoxStyle({ isFocused, error }) {
  const styles = useStyles(createStyles);

  return [styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox];
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  field: { gap: spacing[8] },
  box: {
    minHeight: sizes.buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[12],
    paddingHorizontal: spacing.cardInset,
    borderWidth: 1,
    borderColor: colors.borderInput,
    borderRadius: radii.card,
    backgroundColor: colors.backgroundCard,
  },
  focusedBox: {
    borderColor: colors.brandForeground,
    boxShadow: `0px 0px 0px 1px ${colors.brandForeground}`,
  },
  invalidBox: {
    borderColor: colors.errorForeground,
    boxShadow: `0px 0px 0px 1px ${colors.errorForeground}`,
  },
});
