import { View } from 'react-native';

import { useStyles } from '../../theme';
import { Dot } from '../icons/Dot';
import { Icon } from '../icons/Icon';
import { Text } from './Text';

export function Overline({ icon, dotColor, tone = 'muted', style, ...textProps }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.row, icon && styles.rowWithIcon, style]}>
      {dotColor && <Dot color={dotColor} />}
      {icon && <Icon icon={icon} size={14} strokeWidth={2.5} tone={tone} />}
      <Text variant="overline" tone={tone} style={styles.label} {...textProps} />
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[8] },
  rowWithIcon: { gap: spacing[6] },
  label: { flexShrink: 1 },
});
