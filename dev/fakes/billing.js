const PURCHASE_KEY = 'dev/purchase';
const PRICE = '€9.99';
const ENTITLED_STATES = ['active', 'cancelled', 'grace'];

/**
 * Acts as the phone's store account, which holds one purchase and survives a restart. The dev
 * server's store stand-ins issue each purchase, so the API verifies it as it would a real one.
 */
export function createFakeBilling({ devServer, storage }) {
  let options = { store: 'app_store', outcome: 'grant', isAvailable: true };
  let updateListener = null;

  const loadPurchase = async () => JSON.parse(await storage.getItem(PURCHASE_KEY));
  const savePurchase = purchase => storage.setItem(PURCHASE_KEY, JSON.stringify(purchase));

  function requireAvailability() {
    if (!options.isAvailable) {
      throw new Error('The fake store is set to be unavailable.');
    }
  }

  async function requirePurchase() {
    const purchase = await loadPurchase();
    if (!purchase) {
      throw new Error('The fake store has no purchase. Buy Premium on the Paywall first.');
    }
    return purchase;
  }

  async function createPurchase(order) {
    const { data: receipt } = await devServer.post('/dev/purchases', order);
    await savePurchase({ ...receipt, state: order.state, isFinished: false });
  }

  async function getEntitlement() {
    requireAvailability();
    const purchase = await loadPurchase();
    if (ENTITLED_STATES.includes(purchase?.state)) {
      return { status: 'purchased', purchase };
    }
    return { status: purchase?.state === 'pending' ? 'pending' : 'notFound' };
  }

  async function changePurchaseState(state) {
    const purchase = await requirePurchase();
    await devServer.put(`/dev/purchases/${purchase.id}`, { state });
    await savePurchase({ ...purchase, state });
    updateListener?.();
  }

  return {
    async getOffers(productId) {
      requireAvailability();
      return [{ productId, price: PRICE }];
    },
    async purchase(offer, accountId) {
      requireAvailability();
      switch (options.outcome) {
        case 'cancel':
          return { status: 'cancelled' };
        case 'fail':
          throw new Error('The fake store is set to fail purchases.');
        case 'pend':
          // The App Store has no transaction until a purchase is approved.
          await createPurchase({ store: 'google_play', accountId, state: 'pending' });
          return getEntitlement();
        default:
          await createPurchase({ store: options.store, accountId, state: 'active' });
          return getEntitlement();
      }
    },
    restore: getEntitlement,
    entitlement: getEntitlement,
    finishPurchase: async () => savePurchase({ ...(await requirePurchase()), isFinished: true }),
    /** Does what a rider would on the store's page: cancels, or else resumes and pays. */
    async manageSubscription() {
      const { state } = await requirePurchase();
      await changePurchaseState(state === 'active' ? 'cancelled' : 'active');
    },
    onPurchaseUpdate(listener) {
      updateListener = listener;
    },

    // Controls
    changePurchaseState,
    getOptions: () => options,
    /** `outcome` is 'grant', 'pend', 'cancel' or 'fail'. */
    setOptions(changes) {
      options = { ...options, ...changes };
    },
  };
}
