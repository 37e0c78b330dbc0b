import { View } from 'react-native';

import { useStyles } from '../../theme';
import { Card } from '../cards/Card';
import { IconTile } from '../icons/IconTile';
import { Text } from '../text/Text';
import { Field } from './Field';
import { SelectionMark } from './SelectionMark';
import { useSelectionHandler } from './useSelectionHandler';

function ChoiceCard({ label, description, icon, isSelected, onPress }) {
  const styles = useStyles(createStyles);

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      variant={isSelected ? 'selected' : 'filled'}
      onPress={onPress}
      style={styles.card}
    >
      {icon && <IconTile icon={icon} tone={isSelected ? 'brand' : 'muted'} size={40} />}
      <View style={styles.labels}>
        <Text variant="headline">{label}</Text>
        {description && (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        )}
      </View>
      <SelectionMark isRound isSelected={isSelected} />
    </Card>
  );
}

/** A single choice among `options`, each `{value, label, description, icon}`. */
export function ChoiceCards({
  options,
  value,
  onChange,
  label,
  error,
  accessibilityLabel = label,
  style,
}) {
  const styles = useStyles(createStyles);
  const selectValue = useSelectionHandler(value, onChange);

  return (
    <Field label={label} error={error} style={style}>
      <View role="radiogroup" accessibilityLabel={accessibilityLabel} style={styles.group}>
        {options.map(option => (
          <ChoiceCard
            key={option.value}
            {...option}
            isSelected={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const createStyles = ({ spacing }) => ({
  group: { gap: spacing.listGap },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing[12] },
  labels: { flex: 1, gap: spacing[2] },
});
