import { useSelector } from 'react-redux';

import { usePersistedState } from './persistedState';
import { useRider } from './rider';
import { selectIsRestored, selectIsSignedIn } from './sessionState';

export const ONBOARDING_DRAFT_KEY = 'onboarding.draft';

/** @returns {'restoring' | 'signedOut' | 'onboarding' | 'onboarded'} */
export function useSessionStage() {
  const isRestored = useSelector(selectIsRestored);
  const isSignedIn = useSelector(selectIsSignedIn);
  const rider = useRider();
  const [onboardingDraft] = usePersistedState(ONBOARDING_DRAFT_KEY);

  if (!isRestored) {
    return 'restoring';
  }
  if (!isSignedIn) {
    return 'signedOut';
  }
  // The draft outlives the saved profile, because the plan and Connections come after it.
  return rider.isOnboarded && !onboardingDraft ? 'onboarded' : 'onboarding';
}
