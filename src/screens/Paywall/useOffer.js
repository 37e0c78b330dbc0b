import { skipToken } from '@reduxjs/toolkit/query/react';

import { useGetEntitlementQuery, useGetOfferQuery } from '../../data/billing';

/** Returns the store's offer for the server's product, and the rider's `subscription`. */
export function useOffer() {
  const entitlementQuery = useGetEntitlementQuery();
  const entitlement = entitlementQuery.data;
  const offerQuery = useGetOfferQuery(entitlement?.productId ?? skipToken);

  const { error, isFetching, refetch } = entitlement ? offerQuery : entitlementQuery;
  return {
    offer: offerQuery.data,
    subscription: entitlement?.subscription,
    error,
    isFetching,
    refetch,
  };
}
