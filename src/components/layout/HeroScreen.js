import { View } from 'react-native';

import { DarkScope, useStyles, useTheme } from '../../theme';
import { Glow } from './Glow';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';
import { useScreenInsets } from './useScreenInsets';

const GLOW_HEIGHT = 320;

/** A stack screen that starts with a dark panel, `hero`, which scrolls under a pinned header. */
export function HeroScreen({ title, actions, hero, children, ...screenProps }) {
  const { sizes, spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useScreenInsets();

  const headerHeight = insets.top + sizes.minTouchTarget + spacing[8];
  // The header and the panel draw the same glow from the same origin, so no seam shows at rest.
  const glow = <Glow preset="heroScreen" style={styles.glow} />;

  return (
    <View style={styles.screen}>
      <View style={[styles.header, { height: headerHeight, paddingTop: insets.top }]}>
        <DarkScope>
          {glow}
          <StackHeader title={title} actions={actions} buttonVariant="translucent" />
        </DarkScope>
      </View>
      <Screen hasDarkTop bounces={false} {...screenProps}>
        <View style={[styles.panel, { paddingTop: headerHeight + spacing[4] }]}>
          <DarkScope>
            {glow}
            {hero}
          </DarkScope>
        </View>
        {children}
      </Screen>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) => {
  const surface = {
    paddingHorizontal: spacing.screenInset,
    backgroundColor: colors.backgroundHero,
    overflow: 'hidden',
  };

  return {
    screen: { flex: 1 },
    header: { ...surface, position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
    glow: { height: GLOW_HEIGHT },
    panel: {
      ...surface,
      gap: spacing[16],
      marginHorizontal: -spacing.screenInset,
      paddingBottom: spacing[20],
      borderBottomLeftRadius: radii.sheet,
      borderBottomRightRadius: radii.sheet,
    },
  };
};
