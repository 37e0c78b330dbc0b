import { View } from 'react-native';

import { useStyles } from '../../theme';
import { Text } from '../text/Text';

/** A number followed by its smaller, muted unit. */
export function ValueText({ value, unit, variant = 'numericMedium', ...textProps }) {
  return (
    <Text variant={variant} {...textProps}>
      {value}
      {Boolean(unit) && <Text variant="caption" tone="muted">{` ${unit}`}</Text>}
    </Text>
  );
}

export function Stat({ label, style, ...valueProps }) {
  return (
    <View accessible style={style}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <ValueText {...valueProps} />
    </View>
  );
}

/** `stats` holds the props of each Stat. Falsy entries are skipped. */
export function StatRow({ stats, variant }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.row}>
      {stats.filter(Boolean).map(stat => (
        <Stat key={stat.label} variant={variant} {...stat} />
      ))}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing[10],
  },
});
