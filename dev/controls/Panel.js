// The building blocks of a dev panel.
import { useState } from 'react';
import { Pressable, Text, View } from 'react-native';

import { useStyles } from '../../src/theme';

export function Panel({ title, children }) {
  const styles = useStyles(createStyles);

  return (
    <View role="region" aria-label={title} style={styles.panel}>
      <Text style={styles.title}>{title}</Text>
      {children}
    </View>
  );
}

export function ControlRow({ label, children }) {
  const styles = useStyles(createStyles);

  return (
    <View role="group" aria-label={label} style={styles.row}>
      <Text style={styles.rowLabel}>{label}</Text>
      <View style={styles.rowControls}>{children}</View>
    </View>
  );
}

export function ControlValue({ children }) {
  const styles = useStyles(createStyles);

  return (
    <Text selectable style={styles.value}>
      {children}
    </Text>
  );
}

/** Is disabled while an asynchronous `onPress` runs, and shows its error. */
export function ControlButton({ label, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function handlePress() {
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await onPress();
    } catch (error) {
      setErrorMessage(error.response?.data?.message ?? error.message);
    }
    setIsRunning(false);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-pressed={isSelected}
        disabled={isRunning}
        onPress={handlePress}
        style={({ pressed }) => [
          styles.button,
          isSelected && styles.selectedButton,
          (pressed || isRunning) && styles.activeButton,
        ]}
      >
        <Text style={styles.buttonLabel}>{label}</Text>
      </Pressable>
      {errorMessage !== null && <Text style={styles.error}>{errorMessage}</Text>}
    </>
  );
}

/** A button for each of `options`, which maps a label to its value. */
export function ChoiceButtons({ options, value, onChange }) {
  return Object.entries(options).map(([label, optionValue]) => (
    <ControlButton
      key={label}
      label={label}
      isSelected={optionValue === value}
      onPress={() => onChange(optionValue)}
    />
  ));
}

export function ChoiceRow({ label, ...choiceProps }) {
  return (
    <ControlRow label={label}>
      <ChoiceButtons {...choiceProps} />
    </ControlRow>
  );
}

const createStyles = ({ colors, radii, spacing, typography }) => ({
  panel: {
    gap: spacing[8],
    padding: spacing.cardInset,
    borderRadius: radii.card,
    backgroundColor: colors.backgroundCard,
  },
  title: { ...typography.overline, color: colors.brandForeground },
  row: { flexDirection: 'row', gap: spacing[8] },
  rowLabel: {
    ...typography.caption,
    width: 92,
    paddingVertical: spacing[6],
    color: colors.foregroundMuted,
  },
  rowControls: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing[6],
  },
  value: {
    ...typography.caption,
    flex: 1,
    minWidth: 120,
    paddingVertical: spacing[6],
    color: colors.foregroundDefault,
  },
  button: {
    paddingHorizontal: spacing[12],
    paddingVertical: spacing[6],
    borderRadius: radii.full,
    backgroundColor: colors.backgroundControl,
  },
  selectedButton: { backgroundColor: colors.brandFill },
  activeButton: { opacity: 0.6 },
  buttonLabel: { ...typography.caption, color: colors.foregroundDefault },
  error: { ...typography.caption, width: '100%', color: colors.errorForeground },
});
