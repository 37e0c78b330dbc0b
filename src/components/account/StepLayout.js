import { useTranslation } from 'react-i18next';

import { useStyles } from '../../theme';
import { ActionButton, Glow, Introduction, Screen, StatusBanner } from '..';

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
      <Introduction title={title} message={message} style={styles.introduction} />
      {children}
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  introduction: { marginTop: spacing[8], marginBottom: spacing[4] },
});
