import { View } from 'react-native';

import { useStyles } from '../../theme';
import { useIsNarrowScreen } from '../layout/breakpoints';
import { DENSE_MAX_FONT_SCALE, Text } from '../text/Text';
import { Touchable } from './Touchable';

/** Each of `links` has a `label`, and the props of a Touchable. */
export function LinkRow({ links }) {
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrowScreen();

  return (
    <View style={styles.row}>
      {links.map(({ label, ...touchableProps }) => (
        <Touchable
          key={label}
          style={[styles.link, isNarrow && styles.narrowLink]}
          {...touchableProps}
        >
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = ({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginVertical: -spacing[4],
  },
  link: {
    minHeight: sizes.minTouchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing[12],
  },
  narrowLink: { paddingHorizontal: spacing[6] },
});
