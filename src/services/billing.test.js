import { Platform } from 'react-native';
import * as iap from 'react-native-iap';

import { createBilling } from './billing';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-iap');

const OFFER = { productId: 'premium', offerToken: 'base-token' };
const TRANSACTION = { id: 't1', purchaseState: 'purchased', purchaseToken: 'token' };

function mockPurchaseEvent(addListener, event) {
  iap.requestPurchase.mockImplementation(async () =>
    addListener.mock.calls.forEach(([listener]) => listener(event)),
  );
}

function buildPlayOffer(displayPrice, offerTokenAndroid, phaseCount) {
  return {
    displayPrice,
    offerTokenAndroid,
    pricingPhasesAndroid: { pricingPhaseList: Array(phaseCount).fill({}) },
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  iap.initConnection.mockResolvedValue(true);
  iap.purchaseUpdatedListener.mockReturnValue({ remove() {} });
  iap.purchaseErrorListener.mockReturnValue({ remove() {} });
  iap.getAvailablePurchases.mockResolvedValue([TRANSACTION]);
  iap.getPendingTransactionsIOS.mockResolvedValue([]);
  mockPurchaseEvent(iap.purchaseUpdatedListener, TRANSACTION);
});

test('passes the account id to both stores', async () => {
  await createBilling().purchase(OFFER, 'rider-1');

  expect(iap.requestPurchase.mock.lastCall[0].request).toMatchObject({
    apple: { appAccountToken: 'rider-1' },
    google: { obfuscatedAccountId: 'rider-1' },
  });
});

test('returns a paid transaction without finishing it', async () => {
  const { purchase } = await createBilling().purchase(OFFER, 'rider-1');

  expect(purchase).toMatchObject({ store: 'app_store', purchaseToken: 'token', isFinished: false });
  expect(iap.finishTransaction).not.toHaveBeenCalled();
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['already-owned', 'purchased'],
])('reports the error code %s as %s', async (code, status) => {
  mockPurchaseEvent(iap.purchaseErrorListener, { code });

  expect(await createBilling().purchase(OFFER, 'rider-1')).toMatchObject({ status });
});

test('rejects when the store fails', async () => {
  mockPurchaseEvent(iap.purchaseErrorListener, { code: 'network-error' });

  await expect(createBilling().purchase(OFFER, 'rider-1')).rejects.toEqual({
    code: 'network-error',
  });
});

test('withholds a transaction whose payment is pending', async () => {
  mockPurchaseEvent(iap.purchaseUpdatedListener, { ...TRANSACTION, purchaseState: 'pending' });

  expect(await createBilling().purchase(OFFER, 'rider-1')).toEqual({ status: 'pending' });
});

test('reports only the transactions that no purchase awaits', async () => {
  const billing = createBilling();
  const listener = jest.fn();
  billing.onPurchaseUpdate(listener);
  const [emitTransaction] = iap.purchaseUpdatedListener.mock.lastCall;

  await billing.purchase(OFFER, 'rider-1');
  emitTransaction(TRANSACTION);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('finds an unfinished App Store transaction', async () => {
  iap.getPendingTransactionsIOS.mockResolvedValue([TRANSACTION]);

  expect((await createBilling().entitlement()).purchase.isFinished).toBe(false);
});

test('offers the base plan of Google Play, not its trial', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const subscriptionOffers = [
    buildPlayOffer('Free', 'trial-token', 2),
    buildPlayOffer('€9.99', 'base-token', 1),
  ];
  iap.fetchProducts.mockResolvedValue([{ id: 'premium', subscriptionOffers }]);

  expect(await createBilling().getOffers('premium')).toEqual([{ ...OFFER, price: '€9.99' }]);
});
