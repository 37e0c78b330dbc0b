import { ActivityIndicator } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import { Icon } from '../icons/Icon';
import { getButtonAppearance } from './buttonAppearance';
import { Touchable } from './Touchable';

const ICON_TO_DIAMETER_RATIO = 0.36;

export function IconButton({
  icon,
  variant = 'card',
  size,
  isLoading,
  isDisabled,
  style,
  ...touchableProps
}) {
  const theme = useTheme();
  const styles = useStyles(createStyles);

  const { tone, surfaceStyle } = getButtonAppearance(theme, variant, isDisabled);
  const color = isDisabled ? theme.colors.borderInput : theme.tones[tone].foreground;
  const diameter = size ?? theme.sizes.minTouchTarget;
  const iconSize = Math.max(theme.sizes.icon, Math.round(diameter * ICON_TO_DIAMETER_RATIO));

  return (
    <Touchable
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[styles.button, { width: diameter, height: diameter }, surfaceStyle, style]}
      {...touchableProps}
    >
      {isLoading ? (
        <ActivityIndicator color={color} />
      ) : (
        <Icon icon={icon} color={color} size={iconSize} />
      )}
    </Touchable>
  );
}

const createStyles = ({ radii }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
