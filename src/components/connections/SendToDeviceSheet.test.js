import { act, screen, waitFor } from '@testing-library/react-native';

import { buildRider, renderScreen } from '../../../testing';
import { buildConnections } from '../../../testing/builders/connections';
import { SendToDeviceSheet } from './SendToDeviceSheet';

const SEND_ROUTE = 'POST /workouts/w1/send';
const WORKOUT = {
  id: 'w1',
  name: 'VO2 Max 5 × 4',
  type: 'vo2',
  date: '2027-04-16',
  status: 'planned',
  deviceSyncState: 'sent',
};

async function openSheet({ workout, connections = { garmin: {} }, rider } = {}) {
  const result = await renderScreen(
    <SendToDeviceSheet workout={{ ...WORKOUT, ...workout }} isOpen onClose={jest.fn()} />,
    {
      rider: buildRider(rider),
      routes: { 'GET /connections': buildConnections(connections), [SEND_ROUTE]: {} },
    },
  );
  await screen.findByText('FIT file');
  return result;
}

test('names the platforms that have the workout', async () => {
  await openSheet({ connections: { strava: {}, garmin: {}, wahoo: {} } });

  expect(screen.getByText('Sent to Garmin Connect and Wahoo')).toBeOnTheScreen();
});

test('retries a failed workout', async () => {
  const { user, server } = await openSheet({ workout: { deviceSyncState: 'failed' } });

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  await waitFor(() => expect(server.getRequests(SEND_ROUTE)).toHaveLength(1));
});

test('queues the workout offline and sends it once online', async () => {
  const { user, server, services } = await openSheet();
  await act(async () => services.network.setOffline(true));
  await user.press(screen.getByRole('button', { name: 'Send again' }));
  expect(await screen.findByText('Queued')).toBeOnTheScreen();

  await act(async () => services.network.setOffline(false));

  expect(await screen.findByText('Sent to Garmin Connect')).toBeOnTheScreen();
  expect(server.getRequests(SEND_ROUTE)).toHaveLength(1);
});

test.each([
  ['Connect a device', { strava: {} }],
  ['Reconnect', { garmin: { status: 'expired' } }],
])('opens Connections with %s', async (name, connections) => {
  const { user, getCurrentRoute } = await openSheet({ connections });

  await user.press(screen.getByRole('button', { name }));

  expect(getCurrentRoute().name).toBe('Connections');
});

test.each([{ rider: { externalPlan: true } }, { workout: { status: 'done' } }])(
  'offers files but no sending with %j',
  async options => {
    await openSheet(options);

    expect(screen.getByText('FIT file')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send again' })).not.toBeOnTheScreen();
  },
);

test.each(['fit', 'zwo'])('saves the workout as a %s file', async format => {
  const { user, services } = await openSheet({ connections: {} });

  await user.press(screen.getByText(`${format.toUpperCase()} file`));

  expect(services.files.saveFile).toHaveBeenCalledWith({
    name: `leadout-2027-04-16-vo2.${format}`,
  });
});
