import { Children } from 'react';
import { View } from 'react-native';

import { useStyles } from '../../theme';

/** Places buttons side by side, and stacks them when their labels do not fit on one line. */
export function ButtonRow({ style, children }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.row, style]}>
      {Children.map(children, button => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.listGap },
  cell: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
