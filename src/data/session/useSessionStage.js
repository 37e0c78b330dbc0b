import { useSelector } from 'react-redux';

import { selectOnboardingDraft } from '../onboardingDraft';
import { selectRider } from '../rider';
import { selectIsAgeBlocked, selectIsRestored, selectIsSignedIn } from './sessionState';

function selectSessionStage(state) {
  if (!selectIsRestored(state)) {
    return 'restoring';
  }
  if (!selectIsSignedIn(state)) {
    return selectIsAgeBlocked(state) ? 'ageBlocked' : 'signedOut';
  }
  // The draft outlives the saved profile, because the plan and Connections come after it.
  const draft = selectOnboardingDraft(state);
  if (draft) {
    return draft.isSubmitted ? 'connecting' : 'onboarding';
  }
  return selectRider(state).isOnboarded ? 'onboarded' : 'onboarding';
}

/** @returns {'restoring' | 'signedOut' | 'ageBlocked' | 'onboarding' | 'connecting' | 'onboarded'} */
export function useSessionStage() {
  return useSelector(selectSessionStage);
}
