import { View } from 'react-native';

import { Overline, Stat, Text, Touchable, useIsNarrowScreen } from '../../../components';
import { useStyles } from '../../../theme';

/** Arranges the content of TodayCard. `onPress` makes everything above `stats` a button. */
export function TodayLayout({
  overline,
  dotColor,
  status,
  title,
  stats,
  action,
  onPress,
  children,
}) {
  const styles = useStyles(createStyles);
  const titleVariant = useIsNarrowScreen() ? 'numericMedium' : 'title1';

  const Summary = onPress ? Touchable : View;

  return (
    <View style={styles.card}>
      <Summary onPress={onPress} style={styles.card}>
        <View style={styles.heading}>
          <View style={styles.topRow}>
            <Overline dotColor={dotColor} style={styles.overline}>
              {overline}
            </Overline>
            {status}
          </View>
          <Text variant={titleVariant} numberOfLines={3}>
            {title}
          </Text>
        </View>
        {children}
      </Summary>
      {stats && (
        <View style={styles.bottomRow}>
          <View style={styles.stats}>
            {stats.map(stat => (
              <Stat key={stat.label} {...stat} />
            ))}
          </View>
          {action && <View style={styles.action}>{action}</View>}
        </View>
      )}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing[14] },
  heading: { gap: spacing[6] },
  topRow: { flexDirection: 'row', alignItems: 'center', gap: spacing[8] },
  overline: { flex: 1 },
  bottomRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing[12] },
  // The stats take the spare width, so the action only stretches once it wraps onto its own line.
  stats: { flexGrow: 100, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing[16] },
  action: { flexGrow: 1 },
});
