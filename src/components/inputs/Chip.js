import { useStyles } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

/** A compact button or, when `isSelected` is defined, one option of a choice. */
export function Chip({ label, icon, isSelected, style, ...touchableProps }) {
  const styles = useStyles(createStyles);

  const unselectedTone = touchableProps.isDisabled ? 'muted' : 'default';
  const tone = isSelected ? 'onFill' : unselectedTone;

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {icon && <Icon icon={icon} size={16} tone={tone} />}
      <Text variant="caption" weight="bold" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  chip: {
    minHeight: sizes.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing[6],
    paddingHorizontal: spacing[16],
    paddingVertical: spacing[6],
    borderRadius: radii.full,
    backgroundColor: colors.backgroundCard,
  },
  selected: { backgroundColor: colors.brandFill },
  label: { flexShrink: 1 },
});
