import { View } from 'react-native';

import { useStyles } from '../../theme';
import { ActionButton } from '../buttons/ActionButton';
import { Text } from '../text/Text';

export function SectionHeader({ title, actionLabel, onActionPress, trailing, style }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.row, style]}>
      <Text role="heading" variant="title2" style={styles.title}>
        {title}
      </Text>
      {trailing}
      {actionLabel && (
        <ActionButton
          variant="text"
          label={actionLabel}
          onPress={onActionPress}
          style={styles.action}
        />
      )}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing[12] },
  title: { flexGrow: 1, flexShrink: 1 },
  // The negative margin keeps the full touch target from enlarging the row.
  action: { margin: -spacing[10], paddingHorizontal: spacing[10] },
});
