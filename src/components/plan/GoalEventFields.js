import { addDays, addWeeks } from 'date-fns';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';

import { Chip, Field, FormDateField, FormField, FormTextField } from '..';
import { zDiscipline, zEventRequest } from '../../data/generated/schemas';
import { useToday } from '../../data/useToday';
import { parseLocalDate, toIsoDate } from '../../format';
import { i18n } from '../../i18n';
import { useStyles } from '../../theme';

const TYPICAL_PLAN_WEEKS = 12;
const MAX_PLAN_WEEKS = 52;
const RACE_DISCIPLINES = ['road_race', 'criterium', 'time_trial'];

export const GOAL_EVENT_SCHEMA = z.object({
  name: z.string().trim().min(1, i18n.t('plan:goalEvent.nameRequired')),
  date: z.string(i18n.t('plan:goalEvent.dateRequired')),
  discipline: zDiscipline,
});

/** Returns the `goalEvent` of POST /plans. */
export function toGoalEventRequest(event) {
  const kind = RACE_DISCIPLINES.includes(event.discipline) ? 'race' : 'event';
  return { ...event, kind, priority: 'A' };
}

export function DisciplineField({ value, onChange }) {
  const { t } = useTranslation('plan');
  const styles = useStyles(createStyles);

  return (
    <Field label={t('goalEvent.discipline')}>
      <View style={styles.chips}>
        {zDiscipline.options.map(discipline => (
          <Chip
            key={discipline}
            label={t(`disciplines.${discipline}`)}
            isSelected={discipline === value}
            onPress={() => onChange(discipline)}
          />
        ))}
      </View>
    </Field>
  );
}

/** Edits the form's `event` value, which follows GOAL_EVENT_SCHEMA. */
export function GoalEventFields({ control }) {
  const { t } = useTranslation('plan');
  const today = parseLocalDate(useToday());

  return (
    <>
      <FormTextField
        control={control}
        name="event.name"
        label={t('goalEvent.name')}
        icon={Flag}
        autoCapitalize="words"
        maxLength={zEventRequest.shape.name.maxLength}
      />
      <FormDateField
        control={control}
        name="event.date"
        label={t('goalEvent.date')}
        initialDate={toIsoDate(addWeeks(today, TYPICAL_PLAN_WEEKS))}
        minDate={toIsoDate(addDays(today, 1))}
        maxDate={toIsoDate(addWeeks(today, MAX_PLAN_WEEKS))}
      />
      <FormField as={DisciplineField} control={control} name="event.discipline" />
    </>
  );
}

const createStyles = ({ spacing }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing[8] },
});
