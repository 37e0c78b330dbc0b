import { daysInWeek } from 'date-fns/constants';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { ChipGroup, FormDateField, FormField, FormTextField } from '..';
import { zDiscipline, zEventRequest } from '../../data/generated/schemas';
import { useToday } from '../../data/useToday';
import { shiftDate } from '../../format';
import { i18n } from '../../i18n';

const TYPICAL_PLAN_WEEKS = 12;
const MAX_PLAN_WEEKS = 52;

export const GOAL_EVENT_SCHEMA = z.object({
  name: z.string().trim().min(1, i18n.t('plan:goalEvent.nameRequired')),
  date: z.string(i18n.t('plan:goalEvent.dateRequired')),
  discipline: zDiscipline,
});

export function DisciplineField({ value, onChange }) {
  const { t } = useTranslation('plan');

  const options = zDiscipline.options.map(discipline => ({
    value: discipline,
    label: t(`disciplines.${discipline}`),
  }));

  return (
    <ChipGroup
      label={t('goalEvent.discipline')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

/** Edits the form's `event` value, which follows GOAL_EVENT_SCHEMA. */
export function GoalEventFields({ control }) {
  const { t } = useTranslation('plan');
  const today = useToday();

  return (
    <>
      <FormTextField
        control={control}
        name="event.name"
        label={t('goalEvent.name')}
        placeholder={t('goalEvent.namePlaceholder')}
        icon={Flag}
        autoCapitalize="words"
        maxLength={zEventRequest.shape.name.maxLength}
      />
      <FormDateField
        control={control}
        name="event.date"
        label={t('goalEvent.date')}
        initialDate={shiftDate(today, TYPICAL_PLAN_WEEKS * daysInWeek)}
        minDate={shiftDate(today, 1)}
        maxDate={shiftDate(today, MAX_PLAN_WEEKS * daysInWeek)}
      />
      <FormField as={DisciplineField} control={control} name="event.discipline" />
    </>
  );
}
