import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { DarkScope, useStyles, useTheme } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Dot } from '../icons/Dot';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

// The home indicator leaves the top of the inset free; Android's navigation buttons fill it.
const INSET_OVERLAP = Platform.select({ android: 0, default: 8 });
const MAX_LABEL_FONT_SCALE = 1.4;

function Tab({ label, icon, isSelected, isUnread, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  const tone = isSelected ? 'onFill' : 'muted';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      accessibilityLabel={isUnread ? t('tabBar.unread', { label }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon icon={icon} tone={tone} size={21} strokeWidth={1.9} />
        {isUnread && <Dot color={colors.errorForeground} style={styles.unreadDot} />}
      </View>
      <Text variant="captionSmall" tone={tone} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

/**
 * The `tabBar` of the tab navigator. It reads the screen options `title`, `tabBarIcon` (a Lucide
 * component) and `tabBarBadge` (truthy when the tab has unread content).
 */
export function BottomTabBar({ state, descriptors, navigation, insets }) {
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);

  const paddingBottom = Math.max(insets.bottom - INSET_OVERLAP, spacing[8]);

  const handlePress = route => {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  };

  return (
    <View style={styles.background}>
      <View role="tablist" style={[styles.bar, { paddingBottom }]}>
        <DarkScope>
          {state.routes.map((route, index) => {
            const { title, tabBarIcon, tabBarBadge } = descriptors[route.key].options;
            return (
              <Tab
                key={route.key}
                label={title}
                icon={tabBarIcon}
                isSelected={index === state.index}
                isUnread={Boolean(tabBarBadge)}
                onPress={() => handlePress(route)}
              />
            );
          })}
        </DarkScope>
      </View>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  background: { backgroundColor: colors.backgroundBase },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing[12],
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.backgroundTabBar,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing[2], paddingTop: spacing[10] },
  pill: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  selectedPill: { backgroundColor: colors.brandFill },
  unreadDot: { position: 'absolute', top: spacing[2], right: spacing[10] },
});
