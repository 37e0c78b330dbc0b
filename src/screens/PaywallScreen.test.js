import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildErrorResponse,
  buildRider,
  getButton,
  NO_RESPONSE,
  renderScreen,
} from '../../testing';
import { buildBillingRoutes, buildEntitlement } from '../../testing/builders/billing';
import { PaywallScreen } from './PaywallScreen';

function renderPaywall({ routes, ...options } = {}) {
  return renderScreen(<PaywallScreen />, { routes: buildBillingRoutes(routes), ...options });
}

test.each([
  ['message_limit', /Out of messages this week/],
  ['route_strategy_locked', /Know how to pace/],
  ['unknown_code', /See every week/],
])('leads with the limit %s', async (reason, expectedTitle) => {
  await renderPaywall({ params: { reason } });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('compares the limits that the server enforces', async () => {
  await renderPaywall();

  expect(
    screen.getByLabelText('Coach messages. Free: 5 a week. Premium: Unlimited.'),
  ).toBeOnTheScreen();
});

test('shows the price of the store', async () => {
  await renderPaywall();

  expect(await screen.findByText(/€9.99/)).toBeOnTheScreen();
});

test('binds the purchase to the rider', async () => {
  const { user, server } = await renderPaywall();

  await user.press(getButton('Start Premium'));

  expect(server.getRequests('POST /dev/purchases')[0].body.accountId).toBe(buildRider().id);
});

test('returns to the previous screen after a purchase', async () => {
  const { user, getCurrentRoute } = await renderPaywall();

  await user.press(getButton('Start Premium'));
  await screen.findByText('Welcome to Premium.');
  await user.press(getButton('Continue'));

  expect(getCurrentRoute().name).toBe('Tabs');
});

test.each([
  ['cancel', 'You haven’t been charged.'],
  ['fail', 'That didn’t go through'],
])('allows another attempt after the outcome %s', async (outcome, expectedText) => {
  const { user, services } = await renderPaywall();
  services.billing.setOptions({ outcome });

  await user.press(getButton('Start Premium'));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(getButton('Start Premium')).toBeEnabled();
});

test('welcomes the rider when a pending purchase is approved', async () => {
  const { user, server, services } = await renderPaywall();
  services.billing.setOptions({ outcome: 'pend' });
  await user.press(getButton('Start Premium'));
  await screen.findByText('Waiting for your payment');

  server.setRoutes({ 'GET /me': buildRider({ tier: 'premium' }) });
  await act(() => services.billing.changePurchaseState('active'));

  expect(await screen.findByText('Welcome to Premium.')).toBeOnTheScreen();
});

test('offers no second purchase while the first is unverified', async () => {
  const { user } = await renderPaywall({ routes: { 'POST /purchases': NO_RESPONSE } });

  await user.press(getButton('Start Premium'));

  expect(await screen.findByText('Your purchase is safe')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start Premium' })).toBeNull();
});

test('shows why the server rejected a purchase', async () => {
  const rejection = buildErrorResponse(409, 'purchase_in_use', 'It belongs to another account.');
  const { user } = await renderPaywall({ routes: { 'POST /purchases': rejection } });

  await user.press(getButton('Start Premium'));

  expect(await screen.findByText('It belongs to another account.')).toBeOnTheScreen();
});

test('says so when there is nothing to restore', async () => {
  const { user } = await renderPaywall();

  await user.press(getButton('Restore purchase'));

  expect(await screen.findByText('No active subscription found')).toBeOnTheScreen();
});

test('disables the purchase while offline', async () => {
  await renderPaywall({ isOnline: false });

  expect(getButton('Start Premium')).toBeDisabled();
});

test('retries a price that failed to load', async () => {
  const { user, server } = await renderPaywall({ routes: { 'GET /entitlement': NO_RESPONSE } });
  server.setRoutes(buildBillingRoutes());

  await user.press(getButton('Try again'));
  await advanceTime();

  expect(await screen.findByText(/€9.99/)).toBeOnTheScreen();
});

test('sends a subscription on hold to the store instead of selling another', async () => {
  await renderPaywall({ routes: { 'GET /entitlement': buildEntitlement('free', 'on_hold') } });

  expect(getButton('Manage subscription')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start Premium' })).toBeNull();
});

test('offers Premium to a rider whose cached tier has lapsed', async () => {
  await renderPaywall({
    rider: buildRider({ tier: 'premium' }),
    routes: { 'GET /me': buildRider() },
  });

  expect(await screen.findByText(/€9.99/)).toBeOnTheScreen();
});

test.each(['Terms', 'Privacy'])('opens %s', async name => {
  const { user, getCurrentRoute } = await renderPaywall();

  await user.press(getButton(name));

  expect(getCurrentRoute().name).toBe(name);
});
