const ENTITLED_STATES = ['active', 'cancelled', 'grace'];

/**
 * Returns the subscription's state, 'free' without a subscription, or 'granted' for Premium that
 * no store bills. The tier takes precedence, because it lapses before the store reports it.
 */
export function getDisplayState({ tier, subscription }) {
  const isEntitled = ENTITLED_STATES.includes(subscription?.state);
  if (tier === 'premium') {
    return isEntitled ? subscription.state : 'granted';
  }
  return isEntitled ? 'expired' : (subscription?.state ?? 'free');
}
