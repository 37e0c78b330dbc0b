import { tierLimitReached } from '../data/httpClient';
import { useActionListener } from '../data/useActionListener';
import { navigationRef } from './navigationRef';

/** Opens the Paywall for each 402 response. */
export function usePaywallRedirect() {
  useActionListener(tierLimitReached, reason => {
    // The outbox can receive a 402 at any time, and the Paywall must not cover a workout.
    if (navigationRef.getCurrentRoute().name !== 'Player') {
      navigationRef.navigate('Paywall', { reason });
    }
  });
}
