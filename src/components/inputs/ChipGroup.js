import { View } from 'react-native';

import { useStyles } from '../../theme';
import { Chip } from './Chip';
import { Field } from './Field';
import { useSelectionHandler } from './useSelectionHandler';

/** A compact single choice among `options`, each `{value, label, icon}`. */
export function ChipGroup({ options, value, onChange, label, hint, error }) {
  const styles = useStyles(createStyles);
  const selectValue = useSelectionHandler(value, onChange);

  return (
    <Field label={label} hint={hint} error={error}>
      <View role="radiogroup" accessibilityLabel={label} style={styles.chips}>
        {options.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => selectValue(option.value)}
            style={styles.chip}
          />
        ))}
      </View>
    </Field>
  );
}

const createStyles = ({ spacing }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing[8] },
  chip: { minWidth: '30%', flexGrow: 1, paddingHorizontal: spacing[8] },
});
