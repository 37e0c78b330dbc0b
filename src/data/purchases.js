import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { HttpStatusCode } from 'axios';

import { api, TAGS } from './api';
import { appForegrounded, networkRestored, selectIsOnline } from './connectivity';
import { zEntitlementResponse } from './generated/schemas';
import { computeBackoffMs } from './network/backoff';
import { selectRider } from './rider';
import { selectIsSignedIn, sessionStarted } from './session/sessionState';

/**
 * @typedef {object} PurchaseOutcome
 * @property {'verified' | 'unverified' | 'rejected' | 'pending' | 'cancelled' | 'notFound'} status
 * @property {string} [message] The server's reason, if `status` is 'rejected'.
 */

const MAX_RETRY_DELAY_MS = 5 * 60_000;
const REJECTION_STATUSES = [HttpStatusCode.Conflict, HttpStatusCode.UnprocessableEntity];

/** The store holds a purchase that the server may not know. */
export const purchaseUpdated = createAction('billing/purchaseUpdated');

const { endpoints } = api.injectEndpoints({
  endpoints: build => ({
    verifyPurchase: build.mutation({
      query: body => ({ method: 'POST', url: '/purchases', body }),
      responseSchema: zEntitlementResponse,
      invalidatesTags: entitlement => (entitlement ? TAGS : []),
    }),
  }),
});

/**
 * Verifies `purchase`, then finishes it, and resolves to a PurchaseOutcome. The store keeps an
 * unfinished purchase, so one that an outage or a kill interrupts is found again.
 */
export const completePurchase =
  purchase =>
  async (dispatch, getState, { billing, crashReporter }) => {
    const { store, purchaseToken } = purchase;
    const { data: entitlement, error } = await dispatch(
      endpoints.verifyPurchase.initiate({ store, purchaseToken }, { track: false }),
    );
    if (error) {
      const isRejected = REJECTION_STATUSES.includes(error.status);
      return isRejected ? { status: 'rejected', message: error.message } : { status: 'unverified' };
    }
    if (!purchase.isFinished) {
      await billing.finishPurchase(purchase).catch(crashReporter.recordError);
    }
    return { status: entitlement.tier === 'premium' ? 'verified' : 'notFound' };
  };

const recoverPurchase =
  () =>
  async (dispatch, getState, { billing }) => {
    // A phone without a store account fails this call at every start, which is not a defect.
    const { purchase } = await billing.entitlement().catch(() => ({}));
    const isComplete = purchase?.isFinished && selectRider(getState())?.tier === 'premium';
    return purchase && !isComplete ? dispatch(completePurchase(purchase)) : null;
  };

function selectCanVerify(state) {
  return selectIsSignedIn(state) && selectIsOnline(state) && selectRider(state).isOnboarded;
}

export const purchaseRecoveryListener = {
  matcher: isAnyOf(sessionStarted, appForegrounded, networkRestored, purchaseUpdated),
  async effect(action, { cancelActiveListeners, delay, dispatch, getState }) {
    cancelActiveListeners();
    for (let failureCount = 0; selectCanVerify(getState()); failureCount += 1) {
      const outcome = await dispatch(recoverPurchase());
      if (outcome?.status !== 'unverified') {
        return;
      }
      await delay(computeBackoffMs(failureCount, MAX_RETRY_DELAY_MS));
    }
  },
};
