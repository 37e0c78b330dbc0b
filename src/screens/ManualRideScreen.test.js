import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, buildRider, renderScreen } from '../../testing';
import { buildRide } from '../../testing/builders/rides';
import { ManualRideScreen } from './ManualRideScreen';

const ROUTE = 'POST /rides/manual';

function renderForm(options) {
  return renderScreen(<ManualRideScreen />, { routes: { [ROUTE]: buildRide() }, ...options });
}

const pressSave = user => user.press(screen.getByRole('button', { name: 'Save ride' }));

test('sends hours and minutes as seconds', async () => {
  const { server, user } = await renderForm();
  await user.paste(screen.getByLabelText(/^Minutes/), '30');

  await pressSave(user);

  await waitFor(() =>
    expect(server.getRequests(ROUTE)).toMatchObject([{ body: { durationS: 5400 } }]),
  );
});

test('sends miles with a decimal comma as metres', async () => {
  const { server, user } = await renderForm({ rider: buildRider({ units: 'imperial' }) });
  await user.paste(screen.getByLabelText(/^Distance/), '12,5');

  await pressSave(user);

  await waitFor(() => expect(server.getRequests(ROUTE)[0].body.distanceM).toBeCloseTo(20116.8));
});

test.each(['0', '49'])('refuses a duration of %s hours', async hours => {
  const { user } = await renderForm();
  await user.paste(screen.getByLabelText(/^Hours/), hours);

  await pressSave(user);

  expect(await screen.findByText('Enter a riding time of up to 48 hours.')).toBeOnTheScreen();
});

test('keeps the typed values when the server refuses the ride', async () => {
  const refusal = buildErrorResponse(409, 'ride_exists', 'You already have that ride.');
  const { user } = await renderForm({ routes: { [ROUTE]: refusal } });
  await user.paste(screen.getByLabelText(/^Name/), 'Commute');

  await pressSave(user);

  expect(await screen.findByText('You already have that ride.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Commute')).toBeOnTheScreen();
});

test('opens the queued ride while offline', async () => {
  const { getCurrentRoute, user } = await renderForm({ isOnline: false });

  await pressSave(user);

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({
      name: 'RideDetail',
      params: { outboxId: expect.any(String) },
    }),
  );
});

test('starts from the name, date and duration of a workout', async () => {
  const workout = { name: 'Long Ride', date: '2027-04-14', durationS: 7200 };
  const { server, user } = await renderForm({ params: { workout } });

  await pressSave(user);

  await waitFor(() =>
    expect(server.getRequests(ROUTE)).toMatchObject([
      { body: { name: 'Long Ride', startAt: '2027-04-14T07:00:00.000Z', durationS: 7200 } },
    ]),
  );
});
