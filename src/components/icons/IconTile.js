import { View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'brand', size = 36, style }) {
  const { tones } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: tones[tone].background },
        style,
      ]}
    >
      <Icon icon={icon} tone={tone} size={size / 2} strokeWidth={2.25} />
    </View>
  );
}

const createStyles = ({ radii }) => ({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
});
