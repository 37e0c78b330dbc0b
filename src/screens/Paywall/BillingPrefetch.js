import { useGetEntitlementQuery, useGetTiersQuery } from '../../data/billing';

/** Keeps the Paywall's data cached, so that it opens at once and without a connection. */
export function BillingPrefetch() {
  useGetEntitlementQuery();
  useGetTiersQuery();
  return null;
}
