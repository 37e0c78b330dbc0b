import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { useStyles } from '../../theme';
import { Icon } from '../icons/Icon';

/** The box of a checkbox or, with `isRound`, the circle of a radio button. */
export function SelectionMark({ isSelected, isRound }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.mark, isRound && styles.round, isSelected && styles.selected]}>
      {isSelected && <Icon icon={Check} size={14} strokeWidth={3.5} tone="onFill" />}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  mark: {
    width: spacing[24],
    height: spacing[24],
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.borderInput,
    borderRadius: radii.chart,
  },
  round: { borderRadius: radii.full },
  selected: { borderColor: colors.brandFill, backgroundColor: colors.brandFill },
});
