import { View } from 'react-native';

import { useStyles } from '../../theme';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

export function StatusLabel({ label, icon, tone = 'muted', style, ...textProps }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.row, style]}>
      {icon && <Icon icon={icon} size={13} strokeWidth={2.5} tone={tone} />}
      <Text variant="captionSmall" tone={tone} style={styles.label} {...textProps}>
        {label}
      </Text>
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[4] },
  label: { flexShrink: 1 },
});
