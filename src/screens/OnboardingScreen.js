import { useFocusEffect, useNavigation, useRoute } from '@react-navigation/native';
import { range } from 'lodash-es';
import { useCallback, useEffect, useState } from 'react';

import { useOnboardingDraft } from '../data/onboardingDraft';
import { AboutStep } from './Onboarding/AboutStep';
import { AvailabilityStep } from './Onboarding/AvailabilityStep';
import { DisclaimerStep } from './Onboarding/DisclaimerStep';
import { GoalStep } from './Onboarding/GoalStep';
import { NumbersStep } from './Onboarding/NumbersStep';
import { StepHeader } from './Onboarding/StepHeader';

const STEPS = [AboutStep, NumbersStep, AvailabilityStep, GoalStep, DisclaimerStep];

/** Each step is an instance of this screen, so the back gesture returns to the previous step. */
export function OnboardingScreen() {
  const navigation = useNavigation();
  const { key, name, params: { stepIndex = 0 } = {} } = useRoute();
  const [draft, updateDraft] = useOnboardingDraft();
  const [storedStepIndex] = useState(draft.stepIndex);

  // After a restart, the first step rebuilds the stack up to the stored step.
  useEffect(() => {
    if (stepIndex === 0 && storedStepIndex > 0) {
      const laterRoutes = range(1, storedStepIndex + 1).map(index => ({
        name,
        params: { stepIndex: index },
      }));
      navigation.reset({ index: storedStepIndex, routes: [{ key, name }, ...laterRoutes] });
    }
  }, [key, name, navigation, stepIndex, storedStepIndex]);
  useFocusEffect(useCallback(() => updateDraft({ stepIndex }), [stepIndex, updateDraft]));

  const Step = STEPS[stepIndex];

  return (
    <Step
      header={<StepHeader stepIndex={stepIndex} stepCount={STEPS.length} />}
      onComplete={() => navigation.navigate(name, { stepIndex: stepIndex + 1 })}
    />
  );
}
