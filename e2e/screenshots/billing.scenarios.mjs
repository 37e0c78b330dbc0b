import { addWeeks, formatISO } from 'date-fns';

import { START_TIME } from '../clock.mjs';
import { expect, test } from './fixtures.mjs';

const REASONS = [
  'plan_limit',
  'message_limit',
  'history_locked',
  'voice_locked',
  'review_locked',
  'route_strategy_locked',
  'analytics_locked',
];
const TITLES_BY_OUTCOME = {
  cancel: 'Purchase cancelled',
  fail: 'That didn’t go through',
  pend: 'Waiting for your payment',
};
const TITLES_BY_STATE = {
  cancelled: 'Premium won’t renew',
  grace: 'Check your payment method',
  expired: 'Premium has ended',
  refunded: 'Premium was refunded',
  on_hold: 'Premium is on hold',
};

test('paywall reasons', async ({ page, app, server, capture }) => {
  const rider = await server.createRider();
  const date = formatISO(addWeeks(START_TIME, 10), { representation: 'date' });
  await rider.post('/plans', {
    goalEvent: { name: 'Three Passes', date, priority: 'A', kind: 'event' },
  });
  await app.open(rider, '/premium');
  await expect(page.getByText('€9.99')).toBeVisible();
  await expect(page.getByText('Premium: every week to')).toBeVisible();
  await capture('paywall');

  for (const reason of REASONS) {
    await app.navigate('Paywall', { reason });
    await capture(`paywall-${reason}`);
  }
});

test('paywall states', async ({ page, app, billing, server, capture }) => {
  await app.open(await server.createRider(), '/you');
  await billing.setOptions({ isAvailable: false });
  await app.navigate('Paywall');
  await expect(page.getByText('We couldn’t get the price')).toBeVisible();
  await capture('paywall-unavailable');

  await app.setOffline(true);
  await capture('paywall-offline');
  await billing.setOptions({ isAvailable: true });
  await app.setOffline(false);

  for (const [outcome, title] of Object.entries(TITLES_BY_OUTCOME)) {
    await billing.startPurchase({ outcome });
    await expect(page.getByText(title)).toBeVisible();
    await capture(`paywall-${outcome}`);
  }

  await billing.changePurchaseState('active');
  await expect(billing.welcomeHeading).toBeVisible();
  await capture('paywall-welcome');
});

test('subscription', async ({ page, app, billing, server, capture }) => {
  await app.open(await server.createRider(), '/subscription');
  await expect(page.getByText('Workouts ahead')).toBeVisible();
  await capture('subscription-free');

  await billing.subscribeToPremium();
  await capture('subscription-active');

  for (const [state, title] of Object.entries(TITLES_BY_STATE)) {
    await billing.changePurchaseState(state);
    await expect(page.getByText(title)).toBeVisible();
    await capture(`subscription-${state}`);
  }

  await app.navigate('Paywall');
  await capture('paywall-on-hold');
});

test('legal documents', async ({ app, server, capture }) => {
  await app.open(await server.createRider(), '/terms');
  await capture('terms');
  await app.navigate('Privacy');
  await capture('privacy');
});
