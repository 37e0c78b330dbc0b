import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { ChoiceCards, FormField } from '../../components';
import { StepLayout } from '../../components/account/StepLayout';
import { GOAL_EVENT_SCHEMA, GoalEventFields } from '../../components/plan/GoalEventFields';
import { FITNESS_CHOICE, NEW_EVENT_CHOICE, NO_PLAN_CHOICE } from '../../data/planGoal';
import { i18n } from '../../i18n';
import { useDraftForm } from './useDraftForm';

const ICONS_BY_CHOICE = {
  [NEW_EVENT_CHOICE]: Flag,
  [FITNESS_CHOICE]: TrendingUp,
  [NO_PLAN_CHOICE]: Clock,
};

const SCHEMA = z.discriminatedUnion(
  'choice',
  [
    z.object({ choice: z.literal(NEW_EVENT_CHOICE), event: GOAL_EVENT_SCHEMA }),
    z.object({ choice: z.enum([FITNESS_CHOICE, NO_PLAN_CHOICE]) }),
  ],
  i18n.t('account:onboarding.goal.required'),
);

export function GoalStep({ header, onComplete }) {
  const { t } = useTranslation('account');
  const { control, handleSubmit } = useDraftForm('goal', SCHEMA);
  const hasEvent = useWatch({ control, name: 'choice' }) === NEW_EVENT_CHOICE;
  const scrollRef = useRef(null);

  const options = Object.entries(ICONS_BY_CHOICE).map(([value, icon]) => ({
    value,
    icon,
    label: t(`onboarding.goal.${value}.label`),
    description: t(`onboarding.goal.${value}.description`),
  }));

  // On a small phone, the event's fields appear outside the viewport.
  const revealEventFields = () => scrollRef.current?.scrollToEnd();

  return (
    <StepLayout
      header={header}
      title={t('onboarding.goal.title')}
      message={t('onboarding.goal.message')}
      action={{ onPress: handleSubmit(onComplete) }}
      scrollRef={scrollRef}
      onContentSizeChange={() => hasEvent && revealEventFields()}
    >
      <FormField
        as={ChoiceCards}
        control={control}
        name="choice"
        accessibilityLabel={t('onboarding.goal.label')}
        options={options}
      />
      {hasEvent && <GoalEventFields control={control} />}
    </StepLayout>
  );
}
