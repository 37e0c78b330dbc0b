import { View } from 'react-native';

import { useTheme } from '../../theme';

/** `icon` is a component from 'lucide-react-native/icons/NAME'. */
export function Icon({ icon: Glyph, size, tone = 'default', color, isFilled, strokeWidth, style }) {
  const theme = useTheme();
  const iconColor = color ?? theme.tones[tone].foreground;

  return (
    <View aria-hidden style={style}>
      <Glyph
        size={size ?? theme.sizes.icon}
        color={iconColor}
        fill={isFilled ? iconColor : 'none'}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
