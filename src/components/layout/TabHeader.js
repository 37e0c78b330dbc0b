import { View } from 'react-native';

import { useStyles } from '../../theme';
import { Headline } from '../text/RichText';
import { useBarFontScale } from './useBarFontScale';

export function TabHeader({ title, actions, style }) {
  const styles = useStyles(createStyles);
  const maxFontScale = useBarFontScale();

  return (
    <View style={[styles.row, style]}>
      <Headline maxFontSizeMultiplier={maxFontScale} style={styles.title}>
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
