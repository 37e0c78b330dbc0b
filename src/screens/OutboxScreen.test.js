import { act, screen } from '@testing-library/react-native';

import { advanceTime, buildErrorResponse, renderScreen } from '../../testing';
import { buildRideWrite } from '../../testing/builders/account';
import { enqueueWrite } from '../data/outbox/commands';
import { RejectionNotifier } from './Outbox/RejectionNotifier';
import { OutboxScreen } from './OutboxScreen';

async function renderWithRide(element, options) {
  const routes = {
    'POST /rides': buildErrorResponse(422, 'future_ride', 'That ride is in the future.'),
  };
  const context = await renderScreen(element, { routes, ...options });
  await act(() => context.store.dispatch(enqueueWrite(buildRideWrite())));
  await advanceTime();
  return context;
}

test('shows a ride as queued while offline', async () => {
  await renderWithRide(<OutboxScreen />, { isOnline: false });

  expect(screen.getByText('Queued')).toBeOnTheScreen();
});

test('shows why the server rejected a ride', async () => {
  await renderWithRide(<OutboxScreen />);

  expect(screen.getByText('That ride is in the future.')).toBeOnTheScreen();
});

test('sends a rejected ride on retry', async () => {
  const { server, user } = await renderWithRide(<OutboxScreen />);
  server.setRoutes({ 'POST /rides': {} });

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Everything is sent.')).toBeOnTheScreen();
});

test('discards a ride after confirmation', async () => {
  const { user } = await renderWithRide(<OutboxScreen />);

  await user.press(screen.getByRole('button', { name: 'Discard' }));
  await user.press(await screen.findByRole('button', { name: 'Discard for good' }));

  expect(await screen.findByText('Everything is sent.')).toBeOnTheScreen();
});

test('announces the rejection of a ride that waited offline', async () => {
  const { services } = await renderWithRide(<RejectionNotifier />, { isOnline: false });
  await advanceTime(60_000);

  await act(async () => services.network.setOffline(false));

  expect(await screen.findByText('Ride couldn’t be sent.')).toBeOnTheScreen();
});
