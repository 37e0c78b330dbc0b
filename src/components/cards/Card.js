import { View } from 'react-native';

import { useStyles } from '../../theme';
import { Touchable } from '../buttons/Touchable';

const BORDER_WIDTH = 1;

/** `variant` is 'filled', 'outlined', 'dashed' or 'selected'. `onPress` makes the card a button. */
export function Card({ variant = 'filled', style, ...containerProps }) {
  const styles = useStyles(createStyles);
  const Container = containerProps.onPress ? Touchable : View;

  return <Container style={[styles.card, styles[variant], style]} {...containerProps} />;
}

const createStyles = ({ colors, radii, spacing }) => ({
  card: {
    padding: spacing.cardInset - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.card,
  },
  filled: { borderColor: 'transparent', backgroundColor: colors.backgroundCard },
  outlined: { borderColor: colors.borderDefault },
  dashed: { borderColor: colors.chartNeutral, borderStyle: 'dashed' },
  selected: { borderColor: colors.brandForeground, backgroundColor: colors.backgroundSheet },
});
