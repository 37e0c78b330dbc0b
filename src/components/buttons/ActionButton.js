import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';
import { getButtonAppearance } from './buttonAppearance';
import { Touchable } from './Touchable';

const FILLED_ICON_SIZE = 14;
const OUTLINE_ICON_SIZE = 18;

/** `size` is 'large' or 'medium'. The text variants are always medium. */
export function ActionButton({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  isIconFilled,
  isLoading,
  isDisabled,
  style,
  ...touchableProps
}) {
  const theme = useTheme();
  const styles = useStyles(createStyles);

  const { tone, isFilled, surfaceStyle } = getButtonAppearance(theme, variant, isDisabled);
  const isLarge = isFilled && size === 'large';

  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[styles.button, isLarge && styles.large, surfaceStyle, style]}
      {...touchableProps}
    >
      {/* The hidden content preserves the button's width while it loads. */}
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && (
          <Icon
            icon={icon}
            tone={tone}
            size={isIconFilled ? FILLED_ICON_SIZE : OUTLINE_ICON_SIZE}
            strokeWidth={2.25}
            isFilled={isIconFilled}
          />
        )}
        <Text variant={isLarge ? 'buttonLabel' : 'headline'} tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
      {isLoading && (
        <ActivityIndicator color={theme.tones[tone].foreground} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const createStyles = ({ radii, sizes, spacing }) => ({
  button: {
    minHeight: sizes.minTouchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing[20],
    paddingVertical: spacing[6],
    borderRadius: radii.full,
  },
  large: { minHeight: sizes.buttonHeight, paddingHorizontal: spacing[16] },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing[8],
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
});
