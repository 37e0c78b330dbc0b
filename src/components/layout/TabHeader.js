import { View } from 'react-native';

import { useStyles } from '../../theme';
import { Headline } from '../text/RichText';
import { DENSE_MAX_FONT_SCALE } from '../text/Text';

export function TabHeader({ title, actions, style }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.row, style]}>
      <Headline maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE} style={styles.title}>
        {title}
      </Headline>
      {actions}
    </View>
  );
}

const createStyles = ({ sizes, spacing }) => ({
  row: {
    minHeight: sizes.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[8],
  },
  title: { flex: 1 },
});
