import { View } from 'react-native';

import { formatDate } from '../../format';
import { useStyles } from '../../theme';
import { Text } from '../text/Text';

/** Shows the day and weekday of `date` beside that day's cards. */
export function DatedRow({ date, tone, style, children, ...viewProps }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.row, style]} {...viewProps}>
      <View accessible accessibilityLabel={formatDate(date)} style={styles.date}>
        <Text variant="numericMedium" tone={tone}>
          {formatDate(date, 'day')}
        </Text>
        <Text variant="overline" tone={tone}>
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
    minWidth: 36,
    minHeight: sizes.listRowHeight,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cards: { flex: 1, gap: spacing.listGap },
});
