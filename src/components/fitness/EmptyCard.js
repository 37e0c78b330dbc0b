import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconTile, Text } from '..';
import { useStyles } from '../../theme';

/** Stands in for a section without data. `message` says which ride would supply it. */
export function EmptyCard({ icon = Hourglass, title, message, children }) {
  const { t } = useTranslation('fitness');
  const styles = useStyles(createStyles);

  return (
    <Card variant="dashed" style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={icon} />
        <View style={styles.labels}>
          <Text variant="headline">{title ?? t('notEnoughData')}</Text>
          <Text variant="caption" tone="muted">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing[14] },
  row: { flexDirection: 'row', gap: spacing[12] },
  labels: { flex: 1, gap: spacing[2] },
});
