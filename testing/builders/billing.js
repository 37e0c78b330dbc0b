export const RECEIPT = { id: 'p1', store: 'app_store', purchaseToken: 'signed-transaction' };

const TIERS = {
  free: {
    activePlanCount: 1,
    visibleWorkoutDays: 14,
    weeklyMessageCount: 5,
    historyDays: 7,
    forecastDays: 30,
    monthlyVoiceS: 0,
  },
  premium: {
    activePlanCount: null,
    visibleWorkoutDays: null,
    weeklyMessageCount: null,
    historyDays: 365,
    forecastDays: 90,
    monthlyVoiceS: 600,
  },
};

/** Without `state`, the rider has never subscribed. */
export function buildEntitlement(tier, state) {
  const subscription = state
    ? { store: 'app_store', state, expiresAt: '2027-05-16T09:00:00Z' }
    : null;
  return { tier, productId: 'premium.monthly', subscription };
}

/** Returns the routes of a free rider whose purchase the server accepts. */
export function buildBillingRoutes(overrides) {
  return {
    'GET /tiers': TIERS,
    'GET /entitlement': buildEntitlement('free'),
    'POST /purchases': buildEntitlement('premium', 'active'),
    'POST /dev/purchases': RECEIPT,
    [`PUT /dev/purchases/${RECEIPT.id}`]: null,
    ...overrides,
  };
}
