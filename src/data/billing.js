import { i18n } from '../i18n';
import { api } from './api';
import { zEntitlementResponse, zTiersResponse } from './generated/schemas';
import { NO_RESPONSE_STATUS } from './network/apiError';
import { completePurchase, purchaseUpdated } from './purchases';
import { selectRider } from './rider';

/** Defines an endpoint that calls the phone's store. A failure becomes the ApiError `errorCode`. */
function defineStoreEndpoint(errorCode, callStore) {
  return {
    async queryFn(argument, { dispatch, getState, extra: { billing } }) {
      try {
        return { data: await callStore(argument, { billing, dispatch, getState }) };
      } catch {
        const message = i18n.t(`billing:errors.${errorCode}`);
        return { error: { status: NO_RESPONSE_STATUS, code: errorCode, message } };
      }
    },
  };
}

/** Resolves to the PurchaseOutcome of a StoreResult. */
async function settleStoreResult({ status, purchase }, dispatch) {
  const outcome = purchase ? await dispatch(completePurchase(purchase)) : { status };
  if (outcome.status === 'unverified') {
    dispatch(purchaseUpdated());
  }
  return outcome;
}

async function fetchOffer(productId, { billing }) {
  const [offer] = await billing.getOffers(productId);
  if (!offer) {
    throw new Error(`The store has no offer for productId ${productId}.`);
  }
  return offer;
}

async function purchaseOffer(offer, { billing, dispatch, getState }) {
  return settleStoreResult(await billing.purchase(offer, selectRider(getState()).id), dispatch);
}

async function restorePurchase(argument, { billing, dispatch }) {
  return settleStoreResult(await billing.restore(), dispatch);
}

export const {
  useGetEntitlementQuery,
  useGetOfferQuery,
  useGetTiersQuery,
  usePurchaseOfferMutation,
  useRestorePurchaseMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getTiers: build.query({ query: () => ({ url: '/tiers' }), responseSchema: zTiersResponse }),
    getEntitlement: build.query({
      query: () => ({ url: '/entitlement' }),
      responseSchema: zEntitlementResponse,
      providesTags: ['billing'],
    }),
    getOffer: build.query(defineStoreEndpoint('offer_unavailable', fetchOffer)),
    purchaseOffer: build.mutation(defineStoreEndpoint('purchase_failed', purchaseOffer)),
    restorePurchase: build.mutation(defineStoreEndpoint('restore_failed', restorePurchase)),
  }),
});
