import Lock from 'lucide-react-native/icons/lock';

import { useStyles } from '../../theme';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';
import { Card } from './Card';

export function LockedCard({ label, ...cardProps }) {
  const styles = useStyles(createStyles);

  return (
    <Card variant="dashed" style={styles.card} {...cardProps}>
      <Icon icon={Lock} size={15} tone="muted" />
      <Text variant="caption" tone="muted" style={styles.label}>
        {label}
      </Text>
    </Card>
  );
}

const createStyles = ({ sizes, spacing }) => ({
  card: {
    minHeight: sizes.listRowHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[8],
  },
  label: { flex: 1 },
});
