import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing';
import { buildBillingRoutes, buildEntitlement } from '../../testing/builders/billing';
import { SubscriptionScreen } from './SubscriptionScreen';

function renderSubscription(tier, state) {
  const routes = buildBillingRoutes({ 'GET /entitlement': buildEntitlement(tier, state) });
  return renderScreen(<SubscriptionScreen />, { routes });
}

test.each([
  ['free', null, 'You’re on Free'],
  ['free', 'pending', 'Waiting for your payment'],
  ['free', 'on_hold', 'Premium is on hold'],
  ['free', 'expired', 'Premium has ended'],
  ['free', 'cancelled', 'Premium has ended'],
  ['free', 'refunded', 'Premium was refunded'],
  ['premium', null, /nothing to pay or manage/],
  ['premium', 'active', 'Renews on 16 May 2027 through the App Store.'],
  ['premium', 'cancelled', /You keep everything until 16 May 2027/],
  ['premium', 'grace', /Update your payment method in the App Store by 16 May 2027/],
])('describes the tier %s with the subscription state %s', async (tier, state, expectedText) => {
  await renderSubscription(tier, state);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('opens the store that bills the subscription', async () => {
  const { user, services } = await renderSubscription('premium', 'active');
  const manageSubscription = jest.spyOn(services.billing, 'manageSubscription').mockResolvedValue();

  await user.press(screen.getByRole('button', { name: 'Manage subscription' }));

  expect(manageSubscription).toHaveBeenCalledWith('app_store');
});

test('opens the Paywall after Premium has ended', async () => {
  const { user, getCurrentRoute } = await renderSubscription('free', 'expired');

  await user.press(screen.getByRole('button', { name: 'Restart Premium' }));

  expect(getCurrentRoute().name).toBe('Paywall');
});

test('restores the purchase that the store account holds', async () => {
  const { user, services } = await renderSubscription('free');
  await services.billing.purchase();

  await user.press(screen.getByRole('button', { name: 'Restore purchase' }));

  expect(await screen.findByText('Premium is restored.')).toBeOnTheScreen();
});
