import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { useBarFontScale } from '../layout/useBarFontScale';
import { Text } from '../text/Text';
import { useSelectionHandler } from './useSelectionHandler';

/** Each of `options` is `{value, label, isLocked}`. A locked one calls `onLockedPress(value)`. */
export function SegmentedControl({ options, value, onChange, onLockedPress, accessibilityLabel }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const maxFontScale = useBarFontScale();
  const selectValue = useSelectionHandler(value, onChange);

  return (
    <View role="radiogroup" accessibilityLabel={accessibilityLabel} style={styles.track}>
      {options.map(({ value: optionValue, label, isLocked }) => {
        const isSelected = optionValue === value;
        return (
          <Touchable
            key={optionValue}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={isLocked ? t('premium.lockedOption', { label }) : label}
            onPress={() => (isLocked ? onLockedPress(optionValue) : selectValue(optionValue))}
            style={[styles.target, isLocked && styles.lockedTarget]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              {isLocked && <Icon icon={Lock} size={11} strokeWidth={2.75} tone="muted" />}
              <Text
                variant="caption"
                weight="bold"
                tone={isSelected ? 'default' : 'muted'}
                maxFontSizeMultiplier={maxFontScale}
                style={styles.label}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, radii, shadows, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing[4],
    borderRadius: radii.full,
    backgroundColor: colors.backgroundCard,
  },
  target: { flex: 1, minHeight: sizes.minTouchTarget, paddingVertical: spacing[4] },
  // The lock icon needs more width than the label alone.
  lockedTarget: { flex: 1.25 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing[2],
    borderRadius: radii.full,
  },
  selectedSegment: { backgroundColor: colors.backgroundSelected, boxShadow: shadows.segment },
  label: { flexShrink: 1, textAlign: 'center' },
});
