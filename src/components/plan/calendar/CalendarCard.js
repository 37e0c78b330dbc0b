import { View } from 'react-native';

import { Card, Text } from '../..';
import { useStyles } from '../../../theme';

/** The layout of every entry in a day: `title`, then `details` and `status`, beside `trailing`. */
export function CalendarCard({ title, details, status, trailing, isMuted, ...cardProps }) {
  const styles = useStyles(createStyles);

  return (
    <Card style={styles.card} {...cardProps}>
      <View style={styles.labels}>
        <Text variant="headline" tone={isMuted ? 'muted' : 'default'} numberOfLines={2}>
          {title}
        </Text>
        <View style={styles.details}>
          {details && (
            <Text variant="caption" tone="muted">
              {details}
            </Text>
          )}
          {status}
        </View>
      </View>
      {trailing}
    </Card>
  );
}

const createStyles = ({ sizes, spacing }) => ({
  card: {
    minHeight: sizes.listRowHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[8],
    paddingVertical: spacing[10],
    paddingLeft: spacing[14],
    paddingRight: spacing[12],
  },
  labels: { flex: 1, gap: spacing[2] },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing[8] },
});
