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

test('does not finish a purchase that the server has not verified', async () => {
  const context = await startWithPaidPurchase({ 'POST /purchases': NO_RESPONSE });

  expect(await checkIsFinished(context)).toBe(false);
});

test('finishes a purchase once the server is reachable again', async () => {
  const context = await startWithPaidPurchase({ 'POST /purchases': NO_RESPONSE });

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

describe('the purchase of another account', () => {
  const routes = { 'POST /purchases': buildErrorResponse(409, 'purchase_in_use') };

  test('is left unfinished', async () => {
    const context = await startWithPaidPurchase(routes);

    expect(await checkIsFinished(context)).toBe(false);
  });

  test('is not retried', async () => {
    const { server } = await startWithPaidPurchase(routes);

    await advanceTime(millisecondsInHour);

    expect(server.getRequests('POST /purchases')).toHaveLength(1);
  });
});

test('does not verify the finished purchase of a Premium rider again', async () => {
  const { server, store } = await startWithPaidPurchase({}, buildRider({ tier: 'premium' }));

  store.dispatch(appForegrounded());
  await advanceTime();

  expect(server.getRequests('POST /purchases')).toHaveLength(1);
});
