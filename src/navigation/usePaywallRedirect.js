import { tierLimitReached } from '../data/network/httpClient';
import { useActionListener } from '../data/useActionListener';
import { canInterruptRider, navigationRef } from './navigationRef';

// Premium has this limit too, so there is nothing to offer.
const VOICE_USED_CODE = 'voice_used';

/** Opens the Paywall for each 402 response that Premium would prevent. */
export function usePaywallRedirect() {
  useActionListener(tierLimitReached, reason => {
    // The outbox can receive a 402 at any time.
    if (reason !== VOICE_USED_CODE && canInterruptRider()) {
      navigationRef.navigate('Paywall', { reason });
    }
  });
}
