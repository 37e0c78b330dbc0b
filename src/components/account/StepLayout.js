import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from '../../theme';
import { ActionButton, Glow, Headline, Screen, StatusBanner, Text } from '..';

/** `action` holds the props of the pinned button, and `error` is the ApiError of its request. */
export function StepLayout({ title, message, footer, action, error, children, ...screenProps }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <Screen
      background={<Glow preset="onboarding" />}
      footer={
        <>
          {error && <StatusBanner tone="error" title={error.message} />}
          {footer}
          <ActionButton label={t('actions.continue')} {...action} />
        </>
      }
      {...screenProps}
    >
      <View style={styles.introduction}>
        <Headline>{title}</Headline>
        <Text tone="muted">{message}</Text>
      </View>
      {children}
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  introduction: { gap: spacing[8], marginTop: spacing[8], marginBottom: spacing[4] },
});
