import { View } from 'react-native';

import { Card, Stat } from '../../components';
import { useStyles } from '../../theme';

/** A chart below its selected value and an optional value to compare with, both as Stat props. */
export function ChartCard({ selection, comparison, children }) {
  const styles = useStyles(createStyles);

  return (
    <Card style={styles.card}>
      <View style={styles.stats}>
        <Stat {...selection} style={styles.selection} />
        {comparison && <Stat {...comparison} tone="muted" style={styles.comparison} />}
      </View>
      {children}
    </Card>
  );
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing[12] },
  stats: { flexDirection: 'row', gap: spacing[8] },
  selection: { flex: 1 },
  comparison: { alignItems: 'flex-end' },
});
