import { useTranslation } from 'react-i18next';

import { FormField, ListGroup, ListRow, SegmentedControl, Stepper, Text } from '../../components';
import { createThresholdSchema, MAX_WEEKLY_HOURS } from '../../components/account/profileSchemas';
import { StepLayout } from '../../components/account/StepLayout';
import { ThresholdFields } from '../../components/account/ThresholdFields';
import { zUnits } from '../../data/generated/schemas';
import { useOnboardingDraft } from '../../data/onboardingDraft';
import { useDraftForm } from './useDraftForm';

function WeeklyHoursField({ value, onChange }) {
  const { t } = useTranslation('account');

  return (
    <ListGroup title={t('onboarding.numbers.recentRiding')}>
      <ListRow
        title={t('onboarding.numbers.weeklyHours')}
        subtitle={t('onboarding.numbers.weeklyHoursPeriod')}
        trailing={
          <Stepper
            accessibilityLabel={t('onboarding.numbers.weeklyHours')}
            value={value}
            onChange={onChange}
            max={MAX_WEEKLY_HOURS}
            formatValue={hours => t('common:duration.hours', { hours })}
          />
        }
      />
    </ListGroup>
  );
}

export function NumbersStep({ header, onComplete }) {
  const { t } = useTranslation('account');
  const [{ numbers }] = useOnboardingDraft();
  const { control, handleSubmit } = useDraftForm('numbers', createThresholdSchema(numbers.units));

  return (
    <StepLayout
      header={header}
      title={t('onboarding.numbers.title')}
      message={t('onboarding.numbers.message')}
      action={{ onPress: handleSubmit(onComplete) }}
    >
      <FormField
        as={SegmentedControl}
        control={control}
        name="units"
        accessibilityLabel={t('units.title')}
        options={zUnits.options.map(value => ({ value, label: t(`units.${value}.label`) }))}
      />
      <ThresholdFields control={control} units={numbers.units} />
      <Text variant="caption" tone="muted">
        {t('onboarding.numbers.glossary')}
      </Text>
      <FormField as={WeeklyHoursField} control={control} name="recentWeeklyHours" />
    </StepLayout>
  );
}
