import { View } from 'react-native';

import { SectionHeader, Text } from '../../components';
import { useStyles } from '../../theme';

export function Section({ title, note, children }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.section}>
      <SectionHeader
        title={title}
        trailing={
          <Text variant="caption" tone="muted" isTabular>
            {note}
          </Text>
        }
      />
      {children}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  section: { gap: spacing[10], marginTop: spacing[8] },
});
