import { screen } from '@testing-library/react-native';

import { buildRider, renderScreen } from '../../../testing';
import { buildBalance } from '../../../testing/builders/fitness';
import { buildRide, RIDE_ID } from '../../../testing/builders/rides';
import { WPrimeBalance } from './WPrimeBalance';

function renderBalance({ tier = 'premium', ride, balance = null } = {}) {
  return renderScreen(<WPrimeBalance ride={buildRide(ride)} />, {
    rider: buildRider({ tier }),
    routes: { [`GET /rides/${RIDE_ID}/analytics`]: { balance, breakthrough: null } },
  });
}

test('shows the lowest balance of the ride', async () => {
  await renderBalance({ balance: buildBalance() });

  expect(await screen.findByText('Lowest 15%')).toBeOnTheScreen();
});

test('names the efforts that a first balance needs', async () => {
  await renderBalance();

  expect(await screen.findByText(/Ride all out for 3 minutes/)).toBeOnTheScreen();
});

test('says that excluded power is not analysed', async () => {
  await renderBalance({ ride: { isPowerExcluded: true } });

  expect(await screen.findByText('Not available for this ride')).toBeOnTheScreen();
});

test('sends a free rider to the Paywall', async () => {
  const { user, getCurrentRoute } = await renderBalance({ tier: 'free' });

  await user.press(screen.getByRole('button', { name: /Premium/ }));

  expect(getCurrentRoute()).toMatchObject({ name: 'Paywall' });
});
