import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { IdentityFields } from '../../components/account/IdentityFields';
import { IDENTITY_SCHEMA } from '../../components/account/profileSchemas';
import { StepLayout } from '../../components/account/StepLayout';
import { useUpdateRiderMutation } from '../../data/rider';
import { endSession } from '../../data/session/session';
import { ageBlockChanged } from '../../data/session/sessionState';
import { useDraftForm } from './useDraftForm';

export function AboutStep({ header, onComplete }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const { control, handleSubmit } = useDraftForm('about', IDENTITY_SCHEMA);
  const [updateRider, { error, isLoading }] = useUpdateRiderMutation();

  // The server checks the age now, so that a minor is asked for no health data.
  const submitIdentity = handleSubmit(async identity => {
    const result = await updateRider(identity);
    if (!result.error) {
      onComplete();
    } else if (result.error.code === 'under_age') {
      dispatch(ageBlockChanged(true));
      await dispatch(endSession());
    }
  });

  return (
    <StepLayout
      header={header}
      title={t('onboarding.about.title')}
      message={t('onboarding.about.message')}
      action={{ isLoading, onPress: submitIdentity }}
      error={error}
    >
      <IdentityFields control={control} />
    </StepLayout>
  );
}
