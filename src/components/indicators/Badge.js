import { useStyles, useTheme } from '../../theme';
import { DENSE_MAX_FONT_SCALE } from '../text/Text';
import { StatusLabel } from './StatusLabel';

export function Badge({ label, icon, tone = 'brand', style }) {
  const { tones } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <StatusLabel
      label={label}
      icon={icon}
      tone={tone}
      weight="bold"
      maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
      style={[styles.pill, { backgroundColor: tones[tone].background }, style]}
    />
  );
}

const createStyles = ({ radii, spacing }) => ({
  pill: {
    minHeight: spacing[24],
    paddingHorizontal: spacing[10],
    paddingVertical: spacing[4],
    borderRadius: radii.full,
  },
});
