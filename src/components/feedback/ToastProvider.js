import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';

import { joinDetails } from '../../format';
import { DarkScope, useStyles } from '../../theme';
import { ActionButton } from '../buttons/ActionButton';
import { Icon } from '../icons/Icon';
import { useScreenInsets } from '../layout/useScreenInsets';
import { Text } from '../text/Text';
import { TONE_ICONS } from './toneIcons';

const SHORT_TIMEOUT_MS = 3500;
const LONG_TIMEOUT_MS = 7000;

const ToastContext = createContext(null);

function Toast({ message, details, tone = 'success', action, onDismiss }) {
  const styles = useStyles(createStyles);
  const { top } = useScreenInsets();

  const handleActionPress = () => {
    onDismiss();
    action.onPress();
  };

  return (
    <Animated.View
      testID="toast"
      entering={FadeInUp}
      exiting={FadeOut}
      pointerEvents="box-none"
      style={[styles.toast, { top }]}
    >
      <View accessible role="alert" style={styles.content}>
        <Icon icon={TONE_ICONS[tone]} tone={tone} />
        <View style={styles.labels}>
          <Text variant="headline" weight="semiBold">
            {message}
          </Text>
          {details && (
            <Text variant="caption" tone="muted" numberOfLines={2}>
              {details}
            </Text>
          )}
        </View>
      </View>
      {action && (
        <ActionButton
          variant="text"
          label={action.label}
          onPress={handleActionPress}
          style={styles.action}
        />
      )}
    </Animated.View>
  );
}

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(joinDetails([toast.message, toast.details]));
    const timeoutMs = toast.action || toast.tone === 'error' ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
    const timer = setTimeout(() => setToast(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <DarkScope>{toast && <Toast {...toast} onDismiss={() => setToast(null)} />}</DarkScope>
    </ToastContext>
  );
}

/** Returns `showToast({message, details, tone, action: {label, onPress}})`. One shows at a time. */
export function useToast() {
  return useContext(ToastContext);
}

const createStyles = ({ colors, radii, shadows, spacing }) => ({
  toast: {
    position: 'absolute',
    left: spacing[12],
    right: spacing[12],
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.backgroundControl,
    boxShadow: shadows.hero,
  },
  // Touches pass through to the header buttons that the toast covers.
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[12],
    padding: spacing.cardInset,
    pointerEvents: 'none',
  },
  labels: { flex: 1, gap: spacing[2] },
  action: { marginLeft: -spacing.cardInset },
});
