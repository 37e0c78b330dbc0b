import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Checkbox } from '../../components';
import { DisclaimerList } from '../../components/account/DisclaimerList';
import { StepLayout } from '../../components/account/StepLayout';
import { useDraftSubmission } from './useDraftSubmission';

export function DisclaimerStep({ header }) {
  const { t } = useTranslation('account');
  const { submitDraft, hasGoal, isLoading, error } = useDraftSubmission();
  const [isAccepted, setIsAccepted] = useState(false);

  return (
    <StepLayout
      header={header}
      title={t('onboarding.disclaimer.title')}
      message={t('onboarding.disclaimer.message')}
      footer={
        <Checkbox
          label={t('onboarding.disclaimer.accept')}
          value={isAccepted}
          onChange={setIsAccepted}
        />
      }
      action={{
        label: hasGoal ? t('onboarding.disclaimer.buildPlan') : t('common:actions.continue'),
        isDisabled: !isAccepted,
        isLoading,
        onPress: submitDraft,
      }}
      error={error}
    >
      <DisclaimerList />
    </StepLayout>
  );
}
