import { View } from 'react-native';

import { joinDetails } from '../../format';
import { useStyles, useTheme } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { useHasShortLines } from '../layout/useIsNarrowScreen';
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
  style,
}) {
  const { tones } = useTheme();
  const styles = useStyles(createStyles);
  const hasShortLines = useHasShortLines();
  const alertProps = useAlertProps(tone === 'error' && joinDetails([title, message]));

  const hasRoomForIcon = !(hasShortLines && actionLabel);

  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].background }, style]}>
      {icon && hasRoomForIcon && <Icon icon={icon} tone={tone} />}
      <View accessible style={styles.labels} {...alertProps}>
        <Text variant="headline" tone={tone}>
          {title}
        </Text>
        {Boolean(message) && (
          <Text variant="caption" tone={tone}>
            {message}
          </Text>
        )}
      </View>
      {actionLabel && (
        <Touchable onPress={onActionPress} style={styles.action}>
          <Text variant="headline" tone={tone} align="right">
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const createStyles = ({ radii, sizes, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[12],
    paddingHorizontal: spacing.cardInset,
    borderRadius: radii.card,
  },
  labels: { flex: 1, gap: spacing[2], paddingVertical: spacing[12] },
  action: {
    minWidth: sizes.minTouchTarget,
    maxWidth: '40%',
    minHeight: sizes.minTouchTarget,
    justifyContent: 'center',
  },
});
