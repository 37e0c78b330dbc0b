import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { secondsInMinute } from 'date-fns/constants';
import { sumBy } from 'lodash-es';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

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
import { GoalEventFields } from '../components/plan/GoalEventFields';
import { useCreatePlanMutation } from '../data/plan';
import { useRider } from '../data/rider';
import { formatDuration, joinDetails } from '../format';
import { useServices } from '../ServicesContext';
import {
  DEFAULT_VALUES,
  NEW_EVENT_GOAL,
  PLAN_FORM_SCHEMA,
  toPlanRequest,
} from './CreatePlan/planForm';
import { useGoalOptions } from './CreatePlan/useGoalOptions';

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
    defaultValues: DEFAULT_VALUES,
    resolver: zodResolver(PLAN_FORM_SCHEMA),
  });
  const hasNewEvent = useWatch({ control, name: 'goal' }) === NEW_EVENT_GOAL;

  const { dirtyFields, isSubmitting } = formState;

  const submitPlan = handleSubmit(async values => {
    const { data } = await createPlan(toPlanRequest(values));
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
        name="goal"
        accessibilityLabel={t('create.goal')}
        options={goalOptions}
      />
      {hasNewEvent && <GoalEventFields control={control} />}
      <AvailabilitySummary />
      <DiscardChangesGuard isDirty={hasNewEvent && Boolean(dirtyFields.event) && !isSubmitting} />
    </Screen>
  );
}
