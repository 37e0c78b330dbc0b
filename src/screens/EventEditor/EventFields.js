import { minutesInDay } from 'date-fns/constants';
import Repeat from 'lucide-react-native/icons/repeat';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Field,
  FormDateField,
  FormField,
  FormTextField,
  ListGroup,
  SegmentedControl,
  SwitchRow,
  TimeField,
} from '../../components';
import { DurationField } from '../../components/plan/DurationField';
import { DisciplineField } from '../../components/plan/GoalEventFields';
import { EVENT_ICONS } from '../../components/plan/planIcons';
import { zClubEffort, zEventKind, zEventRequest, zPriority } from '../../data/generated/schemas';
import { useToday } from '../../data/useToday';
import { formatDate } from '../../format';

const DURATION_STEP_MINUTES = 15;

/** A segmented choice among `values`, whose hint explains the selected one. */
function ExplainedChoice({ control, name, values }) {
  const { t } = useTranslation('plan', { keyPrefix: `event.${name}` });
  const { field } = useController({ control, name });

  return (
    <Field label={t('label')} hint={t(`${field.value}.hint`)}>
      <SegmentedControl
        accessibilityLabel={t('label')}
        options={values.map(value => ({ value, label: t(`${value}.label`) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

function ClubRideFields({ control }) {
  const { t } = useTranslation('plan');
  const date = useWatch({ control, name: 'date' });
  const { field: repetition } = useController({ control, name: 'repeatsWeekly' });

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon={Repeat}
          title={t('event.repeatsWeekly')}
          subtitle={date && t('event.everyWeekday', { weekday: formatDate(date, 'weekday') })}
          value={repetition.value}
          onChange={repetition.onChange}
        />
      </ListGroup>
      {repetition.value && (
        <FormDateField
          control={control}
          name="repeatUntil"
          label={t('event.repeatUntil')}
          minDate={date ?? undefined}
          initialDate={date}
          isOptional
        />
      )}
      <ExplainedChoice control={control} name="effort" values={zClubEffort.options} />
    </>
  );
}

export function EventFields({ control }) {
  const { t } = useTranslation('plan');
  const today = useToday();
  const kind = useWatch({ control, name: 'kind' });

  return (
    <>
      <FormField
        as={SegmentedControl}
        control={control}
        name="kind"
        accessibilityLabel={t('event.kind')}
        options={zEventKind.options.map(value => ({ value, label: t(`event.kinds.${value}`) }))}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('event.name')}
        placeholder={t('goalEvent.namePlaceholder', { context: kind })}
        icon={EVENT_ICONS[kind]}
        autoCapitalize="words"
        maxLength={zEventRequest.shape.name.maxLength}
      />
      <FormDateField control={control} name="date" label={t('event.date')} minDate={today} />
      {kind === 'club' ? (
        <ClubRideFields control={control} />
      ) : (
        <>
          <ExplainedChoice control={control} name="priority" values={zPriority.options} />
          <FormField as={DisciplineField} control={control} name="discipline" />
        </>
      )}
      <FormField
        as={DurationField}
        control={control}
        name="durationMinutes"
        label={t('event.duration')}
        min={DURATION_STEP_MINUTES}
        max={minutesInDay}
        step={DURATION_STEP_MINUTES}
      />
      <FormField
        as={TimeField}
        control={control}
        name="startTime"
        label={t('event.startTime')}
        isOptional
      />
    </>
  );
}
