import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Badge, Wordmark } from '../components';
import { ReminderSettings } from '../components/account/ReminderSettings';
import { StepLayout } from '../components/account/StepLayout';
import { PlatformList } from '../components/connections/PlatformList';
import { useConnectedCount } from '../data/connections';
import { deleteOnboardingDraft, useOnboardingDraft } from '../data/onboardingDraft';
import { NO_PLAN_CHOICE } from '../data/planGoal';
import { useStyles } from '../theme';

export function OnboardingConnectionsScreen() {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const styles = useStyles(createStyles);
  const [{ goal }] = useOnboardingDraft();
  const hasConnection = useConnectedCount() > 0;

  const hasPlan = goal.choice !== NO_PLAN_CHOICE;

  return (
    <StepLayout
      header={
        <View style={styles.header}>
          <Wordmark />
          {hasPlan && (
            <View>
              <Badge tone="success" icon={Check} label={t('onboarding.connections.planReady')} />
            </View>
          )}
        </View>
      }
      title={t('onboarding.connections.title')}
      message={t('onboarding.connections.message')}
      action={{
        label: hasConnection ? t('common:actions.continue') : t('onboarding.connections.skip'),
        variant: hasConnection ? 'primary' : 'secondary',
        onPress: () => dispatch(deleteOnboardingDraft()),
      }}
    >
      <PlatformList />
      {hasPlan && <ReminderSettings />}
    </StepLayout>
  );
}

const createStyles = ({ sizes }) => ({
  header: {
    minHeight: sizes.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
