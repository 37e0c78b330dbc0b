import { Linking, Platform } from 'react-native';
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'react-native-iap';

/**
 * @typedef {object} Purchase
 * @property {'app_store' | 'google_play'} store
 * @property {string} purchaseToken What the server verifies.
 * @property {boolean} isFinished
 * @property {object} transaction The library's purchase.
 *
 * @typedef {object} StoreResult
 * @property {'purchased' | 'pending' | 'cancelled' | 'notFound'} status
 * @property {Purchase} [purchase] Set if `status` is 'purchased'.
 */

const MANAGEMENT_URLS = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  google_play: 'https://play.google.com/store/account/subscriptions',
};

const isAppStore = () => Platform.OS === 'ios';

// Google Play can drop the connection at any time, so each operation begins with this call.
async function connectToStore() {
  if (!(await initConnection())) {
    throw new Error('initConnection returned false: store billing is unavailable.');
  }
}

function listOffers({ id: productId, displayPrice, subscriptionOffers }) {
  if (isAppStore()) {
    return [{ productId, price: displayPrice }];
  }
  // A base plan has one pricing phase. The Paywall does not describe trials or discounts.
  return subscriptionOffers
    .filter(offer => offer.pricingPhasesAndroid.pricingPhaseList.length === 1)
    .map(offer => ({ productId, price: offer.displayPrice, offerToken: offer.offerTokenAndroid }));
}

function buildPurchaseRequest({ productId: sku, offerToken }, accountId) {
  return {
    type: 'subs',
    request: {
      apple: { sku, appAccountToken: accountId },
      google: {
        skus: [sku],
        subscriptionOffers: [{ sku, offerToken }],
        obfuscatedAccountId: accountId,
      },
    },
  };
}

function toStoreResult(transaction, isFinished) {
  if (transaction.purchaseState === 'pending') {
    return { status: 'pending' };
  }
  const store = isAppStore() ? 'app_store' : 'google_play';
  const { purchaseToken } = transaction;
  return { status: 'purchased', purchase: { store, purchaseToken, isFinished, transaction } };
}

async function checkIsFinished(transaction) {
  if (!isAppStore()) {
    return Boolean(transaction.isAcknowledgedAndroid);
  }
  const unfinishedTransactions = await getPendingTransactionsIOS();
  return !unfinishedTransactions.some(({ id }) => id === transaction.id);
}

async function fetchEntitlement() {
  await connectToStore();
  // The app sells one product, and a store account holds it at most once.
  const [transaction] = await getAvailablePurchases();
  if (!transaction) {
    return { status: 'notFound' };
  }
  return toStoreResult(transaction, await checkIsFinished(transaction));
}

/** Converts the outcomes that the library reports as errors, and rethrows a real failure. */
function convertStoreError(error) {
  switch (error.code) {
    case ErrorCode.UserCancelled:
      return { status: 'cancelled' };
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return { status: 'pending' };
    case ErrorCode.AlreadyOwned:
    case ErrorCode.DuplicatePurchase:
      return fetchEntitlement();
    default:
      throw error;
  }
}

/** `purchase`, `restore` and `entitlement` resolve to a StoreResult. */
export function createBilling() {
  let isPurchasing = false;

  // The outcome of requestPurchase arrives as an event.
  async function requestTransaction(request) {
    const subscriptions = [];
    isPurchasing = true;
    try {
      return await new Promise((resolve, reject) => {
        subscriptions.push(purchaseUpdatedListener(resolve), purchaseErrorListener(reject));
        requestPurchase(request).catch(reject);
      });
    } finally {
      isPurchasing = false;
      subscriptions.forEach(subscription => subscription.remove());
    }
  }

  return {
    async getOffers(productId) {
      await connectToStore();
      const products = await fetchProducts({ skus: [productId], type: 'subs' });
      return products.flatMap(listOffers);
    },

    async purchase(offer, accountId) {
      await connectToStore();
      return requestTransaction(buildPurchaseRequest(offer, accountId)).then(
        transaction => toStoreResult(transaction, false),
        convertStoreError,
      );
    },

    /** Can prompt for the store's password, so only the rider's own action may call it. */
    async restore() {
      await connectToStore();
      return restorePurchases().then(fetchEntitlement, convertStoreError);
    },

    entitlement: fetchEntitlement,

    finishPurchase: ({ transaction }) => finishTransaction({ purchase: transaction }),

    manageSubscription: store => Linking.openURL(MANAGEMENT_URLS[store]),

    /** Reports each transaction that no `purchase` call awaits, such as an approval or a renewal. */
    onPurchaseUpdate(listener) {
      purchaseUpdatedListener(() => {
        if (!isPurchasing) {
          listener();
        }
      });
    },
  };
}
