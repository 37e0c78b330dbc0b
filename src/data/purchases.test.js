import { millisecondsInHour } from 'date-fns/constants';

import {
  advanceTime,
  buildErrorResponse,
  buildRider,
  NO_RESPONSE,
  startStore,
} from '../../testing';
import { buildBillingRoutes, RECEIPT } from '../../testing/builders/billing';
import { appForegrounded } from './connectivity';
import { purchaseUpdated } from './purchases';

async function startWithPaidPurchase(routes, rider) {
  const context = await startStore({ rider, routes: buildBillingRoutes(routes) });
  await context.services.billing.purchase();
  context.store.dispatch(purchaseUpdated());
  await advanceTime();
  return context;
}

async function restartApp({ services: { storage } }) {
  const context = await startStore({ routes: buildBillingRoutes(), services: { storage } });
  await advanceTime();
  return context;
}

async function checkIsFinished({ services }) {
  return (await services.billing.entitlement()).purchase.isFinished;
}

test('finishes a purchase only after the server has verified it', async () => {
  const context = await startWithPaidPurchase({ 'POST /purchases': NO_RESPONSE });
  expect(await checkIsFinished(context)).toBe(false);

  context.server.setRoutes(buildBillingRoutes());
  await advanceTime(millisecondsInHour);

  expect(await checkIsFinished(context)).toBe(true);
});

test('verifies an unfinished purchase at the next start', async () => {
  const context = await startWithPaidPurchase({ 'POST /purchases': NO_RESPONSE });

  const { server } = await restartApp(context);

  expect(server.getRequests('POST /purchases')[0].body).toEqual({
    store: RECEIPT.store,
    purchaseToken: RECEIPT.purchaseToken,
  });
});

test('leaves the purchase of another account unfinished, without retries', async () => {
  const context = await startWithPaidPurchase({
    'POST /purchases': buildErrorResponse(409, 'purchase_in_use'),
  });

  await advanceTime(millisecondsInHour);

  expect(context.server.getRequests('POST /purchases')).toHaveLength(1);
  expect(await checkIsFinished(context)).toBe(false);
});

test('does not verify the finished purchase of a Premium rider again', async () => {
  const { server, store } = await startWithPaidPurchase({}, buildRider({ tier: 'premium' }));

  store.dispatch(appForegrounded());
  await advanceTime();

  expect(server.getRequests('POST /purchases')).toHaveLength(1);
});
