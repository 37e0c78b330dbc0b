import { View } from 'react-native';

import { joinDetails } from '../../format';
import { useStyles, useTheme } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { useHasShortLines, useIsStackedLayout } from '../layout/breakpoints';
import { Text } from '../text/Text';
import { TONE_ICONS } from './toneIcons';
import { useAlertProps } from './useAlertProps';

export function StatusBanner({
  tone = 'warning',
  icon = TONE_ICONS[tone],
  title,
  message,
  actionLabel,
  onActionPress,
  maxFontScale,
  style,
}) {
  const { tones } = useTheme();
  const styles = useStyles(createStyles);
  const hasShortLines = useHasShortLines();
  const isStacked = useIsStackedLayout() && Boolean(message);
  const alertProps = useAlertProps(tone === 'error' && joinDetails([title, message]));

  const textProps = { tone, maxFontSizeMultiplier: maxFontScale };
  const hasRoomForIcon = !isStacked && !(hasShortLines && actionLabel);

  return (
    <View
      style={[
        styles.banner,
        !isStacked && styles.row,
        { backgroundColor: tones[tone].background },
        style,
      ]}
    >
      {icon && hasRoomForIcon && <Icon icon={icon} tone={tone} />}
      <View accessible style={[styles.labels, !isStacked && styles.rowLabels]} {...alertProps}>
        <Text variant="headline" {...textProps}>
          {title}
        </Text>
        {Boolean(message) && (
          <Text variant="caption" {...textProps}>
            {message}
          </Text>
        )}
      </View>
      {actionLabel && (
        <Touchable
          onPress={onActionPress}
          style={[styles.action, isStacked ? styles.stackedAction : styles.rowAction]}
        >
          <Text variant="headline" align="right" {...textProps}>
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const createStyles = ({ radii, sizes, spacing }) => ({
  banner: { paddingHorizontal: spacing.cardInset, borderRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[12] },
  labels: { gap: spacing[2], paddingVertical: spacing[12] },
  rowLabels: { flex: 1 },
  action: {
    minWidth: sizes.minTouchTarget,
    minHeight: sizes.minTouchTarget,
    justifyContent: 'center',
  },
  rowAction: { maxWidth: '40%' },
  stackedAction: { alignSelf: 'flex-end', marginTop: -spacing[12] },
});
