import { useWindowDimensions, View } from 'react-native';

import { formatDate } from '../../format';
import { useStyles } from '../../theme';
import { DENSE_MAX_FONT_SCALE, Text } from '../text/Text';

const DATE_WIDTH = 36;

/** Shows the day and weekday of `date` beside that day's cards. */
export function DatedRow({ date, tone, children, ...viewProps }) {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();

  const width = DATE_WIDTH * Math.min(fontScale, DENSE_MAX_FONT_SCALE);

  return (
    <View style={styles.row} {...viewProps}>
      <View accessible accessibilityLabel={formatDate(date)} style={[styles.date, { width }]}>
        <Text variant="numericMedium" tone={tone} maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}>
          {formatDate(date, 'day')}
        </Text>
        <Text variant="overline" tone={tone} maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}>
          {formatDate(date, 'weekdayShort')}
        </Text>
      </View>
      <View style={styles.cards}>{children}</View>
    </View>
  );
}

const createStyles = ({ sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing[12] },
  date: {
    minHeight: sizes.listRowHeight,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cards: { flex: 1, gap: spacing.listGap },
});
