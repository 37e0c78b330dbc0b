import { StyleSheet, View } from 'react-native';

import { DarkScope, useStyles } from '../../theme';
import { Glow } from '../layout/Glow';

/** A near-black panel. Its children use the dark theme. */
export function HeroCard({ style, children, ...viewProps }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.card, style]} {...viewProps}>
      <Glow preset="heroCard" style={styles.glow} />
      <View style={[StyleSheet.absoluteFill, styles.border]} />
      <DarkScope>{children}</DarkScope>
    </View>
  );
}

const createStyles = ({ colors, radii, shadows, spacing }) => ({
  card: {
    padding: spacing.heroInset,
    borderRadius: radii.hero,
    backgroundColor: colors.backgroundHero,
    boxShadow: shadows.hero,
  },
  glow: { borderRadius: radii.hero, overflow: 'hidden' },
  border: {
    borderWidth: 1,
    borderColor: colors.borderHero,
    borderRadius: radii.hero,
    pointerEvents: 'none',
  },
});
