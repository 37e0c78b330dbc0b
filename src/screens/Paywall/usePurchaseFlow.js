import { usePurchaseOfferMutation, useRestorePurchaseMutation } from '../../data/billing';

/** Returns the purchase and restore actions, with the `outcome` or `error` of the latest one. */
export function usePurchaseFlow() {
  const [purchaseOffer, purchaseState] = usePurchaseOfferMutation();
  const [restorePurchase, restoreState] = useRestorePurchaseMutation();

  return {
    isPurchasing: purchaseState.isLoading,
    isRestoring: restoreState.isLoading,
    outcome: purchaseState.data ?? restoreState.data,
    error: purchaseState.error ?? restoreState.error,
    startPurchase(offer) {
      restoreState.reset();
      return purchaseOffer(offer);
    },
    startRestore() {
      purchaseState.reset();
      return restorePurchase();
    },
  };
}
