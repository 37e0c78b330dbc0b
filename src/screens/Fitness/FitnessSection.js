import { View } from 'react-native';

import { SectionHeader } from '../../components';
import { useStyles } from '../../theme';

export function FitnessSection({ children, ...headerProps }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.section}>
      <SectionHeader style={styles.header} {...headerProps} />
      {children}
    </View>
  );
}

const createStyles = ({ sizes, spacing }) => ({
  section: { gap: spacing.listGap },
  header: { minHeight: sizes.minTouchTarget, marginBottom: -spacing[6] },
});
