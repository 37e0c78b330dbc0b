import { View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import { GradientFill } from '../layout/GradientFill';
import { Overline } from '../text/Overline';

const BORDER_WIDTH = 1;
const MAX_TINT_HEIGHT = 110;

/** A card whose top fades from the background colour of `tone`. */
export function TintedCard({
  tone = 'brand',
  icon,
  overline,
  isRaised,
  style,
  children,
  ...viewProps
}) {
  const { radii, tones } = useTheme();
  const styles = useStyles(createStyles);

  const borderRadius = isRaised ? radii.hero : radii.card;

  return (
    <View style={[styles.card, { borderRadius }, isRaised && styles.raised, style]} {...viewProps}>
      <GradientFill
        color={tones[tone].background}
        bottomOpacity={0}
        style={[styles.tint, { borderRadius: borderRadius - BORDER_WIDTH }]}
      />
      {overline && (
        <Overline icon={icon} tone={tone}>
          {overline}
        </Overline>
      )}
      {children}
    </View>
  );
}

const createStyles = ({ colors, shadows, spacing }) => ({
  card: {
    gap: spacing[6],
    paddingHorizontal: spacing.cardInset,
    paddingVertical: spacing[14],
    borderWidth: BORDER_WIDTH,
    borderColor: colors.borderDefault,
    backgroundColor: colors.backgroundRaised,
  },
  raised: { boxShadow: shadows.hero },
  tint: { maxHeight: MAX_TINT_HEIGHT },
});
