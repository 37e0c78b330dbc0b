import { useStyles } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';
import { SelectionMark } from './SelectionMark';

export function Checkbox({ label, value, onChange }) {
  const styles = useStyles(createStyles);
  const isChecked = Boolean(value);

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <SelectionMark isSelected={isChecked} />
      <Text weight="medium" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ sizes, spacing }) => ({
  row: {
    minHeight: sizes.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[12],
  },
  label: { flex: 1 },
});
