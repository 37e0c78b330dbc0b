import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useStyles } from '../../theme';
import { ActionButton } from '../buttons/ActionButton';
import { Headline } from '../text/RichText';
import { Text } from '../text/Text';
import { GapIllustration, SeasonIllustration } from './illustrations';

const ILLUSTRATION_TO_WINDOW_RATIO = 0.2;
const MAX_TITLE_WIDTH = 264;

/** Takes the place of a screen's content. `children` are its actions. */
export function ScreenPlaceholder({ illustration, title, message, children }) {
  const styles = useStyles(createStyles);
  const { fontScale, height: windowHeight } = useWindowDimensions();

  return (
    <View style={styles.container}>
      {illustration && (
        <View style={{ height: windowHeight * ILLUSTRATION_TO_WINDOW_RATIO }}>{illustration}</View>
      )}
      <View style={styles.labels}>
        <Headline style={{ maxWidth: MAX_TITLE_WIDTH * fontScale }}>{title}</Headline>
        <Text tone="muted">{message}</Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

export function EmptyPlaceholder({
  title,
  message,
  icon,
  actionLabel,
  onActionPress,
  secondaryLabel,
  onSecondaryPress,
}) {
  return (
    <ScreenPlaceholder
      illustration={<SeasonIllustration icon={icon} />}
      title={title}
      message={message}
    >
      {actionLabel && <ActionButton label={actionLabel} onPress={onActionPress} />}
      {secondaryLabel && (
        <ActionButton variant="text" label={secondaryLabel} onPress={onSecondaryPress} />
      )}
    </ScreenPlaceholder>
  );
}

/** `reason` is the code of the tier limit, which the Paywall leads with. */
export function LockedPlaceholder({ reason, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyPlaceholder
      icon={Lock}
      title={t('premium.lockedTitle')}
      message={message}
      actionLabel={t('premium.action')}
      onActionPress={() => navigation.navigate('Paywall', { reason })}
    />
  );
}

/** With `isOffline`, the offline wording replaces `title` and `message`. */
export function ErrorPlaceholder({ title, message, isOffline, onRetry, isRetrying }) {
  const { t } = useTranslation();

  const content = isOffline
    ? {
        illustration: <GapIllustration icon={CloudOff} tone="warning" />,
        title: t('offline.placeholderTitle'),
        message: t('offline.placeholderMessage'),
      }
    : {
        illustration: <GapIllustration icon={TriangleAlert} tone="error" />,
        title: title ?? t('loadError.title'),
        message: message ?? t('loadError.message'),
      };

  return (
    <ScreenPlaceholder {...content}>
      {onRetry && (
        <ActionButton
          icon={RotateCw}
          label={t('actions.retry')}
          isLoading={isRetrying}
          onPress={() => onRetry()}
        />
      )}
    </ScreenPlaceholder>
  );
}

const createStyles = ({ spacing }) => ({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing[24], paddingTop: spacing[8] },
  labels: { gap: spacing[8], marginTop: spacing[8] },
  actions: { gap: spacing[8] },
});
