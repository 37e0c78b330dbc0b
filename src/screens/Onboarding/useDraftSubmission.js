import { HttpStatusCode } from 'axios';

import { useOnboardingDraft } from '../../data/onboardingDraft';
import { useCreatePlanMutation } from '../../data/plan';
import { NO_PLAN_CHOICE, toPlanRequest } from '../../data/planGoal';
import { useUpdateRiderMutation } from '../../data/rider';

// Either status means that an earlier attempt, whose response was lost, created the plan.
const PLAN_EXISTS_STATUSES = [HttpStatusCode.PaymentRequired, HttpStatusCode.Conflict];

/** `submitDraft` saves the profile, then creates the plan. It is safe to repeat after an error. */
export function useDraftSubmission() {
  const [{ goal, numbers, week }, updateDraft] = useOnboardingDraft();
  const [updateRider, profileResult] = useUpdateRiderMutation();
  const [createPlan, planResult] = useCreatePlanMutation();

  const hasGoal = goal.choice !== NO_PLAN_CHOICE;

  const saveProfile = async () => {
    const { error } = await updateRider({ ...numbers, ...week, disclaimerAccepted: true });
    return !error;
  };

  const savePlan = async () => {
    const { error } = await createPlan(toPlanRequest(goal));
    return !error || PLAN_EXISTS_STATUSES.includes(error.status);
  };

  const submitDraft = async () => {
    const isProfileSaved = await saveProfile();
    const isSubmitted = isProfileSaved && (!hasGoal || (await savePlan()));
    updateDraft({ isSubmitted });
  };

  return {
    submitDraft,
    hasGoal,
    isLoading: profileResult.isLoading || planResult.isLoading,
    error: profileResult.error ?? planResult.error,
  };
}
