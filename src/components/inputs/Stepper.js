import { clamp } from 'lodash-es';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../text/Text';
import { useSelectionHandler } from './useSelectionHandler';

export function Stepper({
  value,
  onChange,
  min = 0,
  max = Infinity,
  step = 1,
  formatValue = String,
  accessibilityLabel: label,
  style,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const selectValue = useSelectionHandler(value, onChange);

  const addToValue = delta => selectValue(clamp(value + delta, min, max));

  return (
    <View style={[styles.row, style]}>
      <IconButton
        icon={Minus}
        variant="secondary"
        accessibilityLabel={t('stepper.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => addToValue(-step)}
      />
      <Text aria-live="polite" variant="numericMedium" align="center" style={styles.value}>
        {formatValue(value)}
      </Text>
      <IconButton
        icon={Plus}
        variant="secondary"
        accessibilityLabel={t('stepper.increase', { label })}
        isDisabled={value >= max}
        onPress={() => addToValue(step)}
      />
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing[2],
  },
  // The minimum width keeps the buttons in place as the value's length changes.
  value: { minWidth: 80 },
});
