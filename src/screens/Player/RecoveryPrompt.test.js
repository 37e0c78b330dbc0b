import { act, screen } from '@testing-library/react-native';

import { buildRider, renderScreen } from '../../../testing';
import { buildRampTest } from '../../../testing/builders/player';
import { renderWithButtons, startRide, waitSeconds } from '../../../testing/player';
import { PlayerScreen } from '../PlayerScreen';
import { RecoveryPrompt } from './RecoveryPrompt';

function restartApp(storage) {
  screen.unmount();
  return renderWithButtons(<RecoveryPrompt />, {
    services: { storage },
    routes: { 'POST /rides': { id: 'ride-1' }, 'PUT /me': buildRider() },
  });
}

describe('after a kill during a ride', () => {
  async function restartMidRide() {
    const { storage } = await startRide();
    await waitSeconds(40);
    const prompt = await restartApp(storage);
    await screen.findByText('Unfinished ride');
    return prompt;
  }

  test('the ride can be saved', async () => {
    const { pressButton, server } = await restartMidRide();

    await pressButton('Save ride');

    expect(server.getRequests('POST /rides')).toMatchObject([{ body: { durationS: 40 } }]);
  });

  test('a discard that fails says so', async () => {
    const { pressButton, storage } = await restartMidRide();
    jest.spyOn(storage, 'removeItem').mockRejectedValue(new Error('Database locked'));

    await pressButton('Discard');
    await pressButton('Discard for good');

    expect(screen.getByText('We couldn’t discard it. Try again.')).toBeOnTheScreen();
  });

  test('the ride can be resumed where it stopped', async () => {
    const { getCurrentRoute, pressButton, storage } = await restartMidRide();
    await pressButton('Resume ride');
    const { params } = getCurrentRoute();
    screen.unmount();

    await renderScreen(<PlayerScreen />, { params, services: { storage }, isOnline: false });

    expect(await screen.findByText('0:40 ridden')).toBeOnTheScreen();
  });
});

describe('after a kill on the result of a test', () => {
  async function restartAfterRampTest() {
    const { bluetooth, pressButton, rideClock, storage } = await startRide({
      workout: buildRampTest(),
    });
    bluetooth.overrideRider({ power: 300 });
    await act(() => rideClock.fastForward(300));
    await pressButton('End');
    await pressButton('Save ride');
    return restartApp(storage);
  }

  test('the result can still be accepted', async () => {
    const { pressButton, server } = await restartAfterRampTest();

    await pressButton('Use 225 W');

    expect(server.getRequests('PUT /me')).toMatchObject([{ body: { ftpW: 225 } }]);
  });

  test('a declined result is not offered again', async () => {
    const { pressButton, storage } = await restartAfterRampTest();
    await pressButton(/^Keep/);

    await restartApp(storage);

    expect(screen.queryByText('Test complete')).toBeNull();
  });
});
