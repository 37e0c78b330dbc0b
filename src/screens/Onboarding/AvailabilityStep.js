import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { AvailabilityEditor } from '../../components';
import { StepLayout } from '../../components/account/StepLayout';
import { zAvailability } from '../../data/generated/schemas';
import { i18n } from '../../i18n';
import { useDraftForm } from './useDraftForm';

const hasRidingDay = days => days.some(day => day.maxMinutes > 0);

const SCHEMA = z.object({
  availability: z
    .array(zAvailability)
    .refine(hasRidingDay, i18n.t('account:onboarding.week.noDays')),
});

export function AvailabilityStep({ header, onComplete }) {
  const { t } = useTranslation('account');
  const { control, handleSubmit } = useDraftForm('week', SCHEMA);
  const { field, fieldState } = useController({ control, name: 'availability' });

  return (
    <StepLayout
      header={header}
      title={t('onboarding.week.title')}
      message={t('onboarding.week.message')}
      action={{ onPress: handleSubmit(onComplete) }}
      error={fieldState.error}
    >
      <AvailabilityEditor value={field.value} onChange={field.onChange} />
    </StepLayout>
  );
}
