import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { secondsInMinute } from 'date-fns/constants';
import { sumBy } from 'lodash-es';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import {
  ActionButton,
  ChoiceCards,
  DiscardChangesGuard,
  FormField,
  Glow,
  Introduction,
  ListGroup,
  ListRow,
  Screen,
  StackHeader,
  StatusBanner,
} from '../components';
import { GOAL_EVENT_SCHEMA, GoalEventFields } from '../components/plan/GoalEventFields';
import { useCreatePlanMutation } from '../data/plan';
import { DEFAULT_GOAL_EVENT, NEW_EVENT_CHOICE, toPlanRequest } from '../data/planGoal';
import { useRider } from '../data/rider';
import { formatDuration, joinDetails } from '../format';
import { useServices } from '../ServicesContext';
import { useGoalOptions } from './CreatePlan/useGoalOptions';

// The event's fields keep their input while hidden, and are then not validated.
const SCHEMA = z.preprocess(
  ({ choice, event }) => ({ choice, event: choice === NEW_EVENT_CHOICE ? event : null }),
  z.object({ choice: z.string(), event: GOAL_EVENT_SCHEMA.nullable() }),
);

function AvailabilitySummary() {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const { availability } = useRider();

  const ridingDays = availability.filter(day => day.maxMinutes > 0);
  const duration = formatDuration(sumBy(ridingDays, 'maxMinutes') * secondsInMinute);

  return (
    <ListGroup title={t('create.week')}>
      <ListRow
        icon={CalendarClock}
        title={t('menu.availability.label')}
        subtitle={joinDetails([
          t('common:availability.ridingDayCount', { count: ridingDays.length }),
          ridingDays.length > 0 && t('create.weeklyTime', { duration }),
        ])}
        onPress={() => navigation.navigate('Availability')}
      />
    </ListGroup>
  );
}

export function CreatePlanScreen() {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const { haptics } = useServices();
  const goalOptions = useGoalOptions();
  const [createPlan, { error }] = useCreatePlanMutation();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { choice: NEW_EVENT_CHOICE, event: DEFAULT_GOAL_EVENT },
    resolver: zodResolver(SCHEMA),
  });
  const hasNewEvent = useWatch({ control, name: 'choice' }) === NEW_EVENT_CHOICE;

  const { dirtyFields, isSubmitting } = formState;

  const submitPlan = handleSubmit(async goal => {
    const { data } = await createPlan(toPlanRequest(goal));
    if (data) {
      haptics.trigger('success');
      navigation.goBack();
    }
  });

  return (
    <Screen
      header={<StackHeader isModal title={t('create.title')} />}
      background={<Glow />}
      footer={
        <>
          {error && <StatusBanner tone="error" title={error.message} />}
          <ActionButton label={t('create.submit')} isLoading={isSubmitting} onPress={submitPlan} />
        </>
      }
    >
      <Introduction title={t('create.headline')} message={t('create.message')} />
      <FormField
        as={ChoiceCards}
        control={control}
        name="choice"
        accessibilityLabel={t('create.goal')}
        options={goalOptions}
      />
      {hasNewEvent && <GoalEventFields control={control} />}
      <AvailabilitySummary />
      <DiscardChangesGuard isDirty={hasNewEvent && Boolean(dirtyFields.event) && !isSubmitting} />
    </Screen>
  );
}
