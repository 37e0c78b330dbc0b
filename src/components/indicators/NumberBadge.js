import { View } from 'react-native';

import { useStyles } from '../../theme';
import { DENSE_MAX_FONT_SCALE, Text } from '../text/Text';

/** The position of an item in a numbered list. */
export function NumberBadge({ number, color, backgroundColor }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text
        variant="caption"
        weight="extraBold"
        color={color}
        maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
      >
        {number}
      </Text>
    </View>
  );
}

const createStyles = ({ radii, spacing }) => ({
  badge: {
    minWidth: spacing[24],
    minHeight: spacing[24],
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
