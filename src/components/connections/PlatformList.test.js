import { act, screen } from '@testing-library/react-native';

import { buildErrorResponse, renderScreen } from '../../../testing';
import { buildConnections } from '../../../testing/builders/connections';
import { PlatformList } from './PlatformList';

const CONSENT_URL = 'https://strava.test/consent';

function renderList(connections, routes) {
  return renderScreen(<PlatformList />, {
    routes: {
      'GET /connections': buildConnections(connections),
      'POST /connections/strava/authorization': { url: CONSENT_URL },
      'GET /connections/strava/removal': { rideCount: 12 },
      'DELETE /connections/strava': {},
      ...routes,
    },
  });
}

async function openDisconnectSheet(user) {
  await user.press(await screen.findByRole('button', { name: 'Manage Strava' }));
  await user.press(screen.getByRole('button', { name: 'Disconnect' }));
  await screen.findByText('Disconnect Strava?');
}

test('opens the consent page of the chosen platform', async () => {
  const { user, services } = await renderList();

  await user.press(await screen.findByRole('button', { name: 'Connect Strava' }));

  expect(services.links.openUrl).toHaveBeenCalledWith(CONSENT_URL);
});

test('redeems the ticket of the return link', async () => {
  const [connection] = buildConnections({ strava: {} }).items;
  const { server, services } = await renderList({}, { 'POST /connections/strava': connection });

  await act(async () => services.links.emitAuthorizationReturn('provider=strava&ticket=t1'));

  expect(await screen.findByText('Strava is connected.')).toBeOnTheScreen();
  expect(server.getRequests('POST /connections/strava')[0].body).toEqual({ ticket: 't1' });
});

test('says so when the rider declined access', async () => {
  const { services } = await renderList();

  await act(async () => services.links.emitAuthorizationReturn('provider=wahoo&error=denied'));

  expect(await screen.findByText(/Wahoo wasn’t connected/)).toBeOnTheScreen();
});

test('sends no request for a return link with an unknown provider', async () => {
  const { server, services } = await renderList();

  await act(async () => services.links.emitAuthorizationReturn('provider=strava/sync&ticket=t1'));

  expect(server.getRequests('POST /connections/strava/sync')).toEqual([]);
});

test.each([
  [{ lastSyncAt: '2027-04-16T08:40:00Z' }, 'Synced today, 08:40'],
  [{ importProgress: { doneCount: 37, totalCount: 120 } }, '37 of 120'],
  [{ pausedUntil: '2027-04-16T09:15:00Z' }, /resumes at 09:15/],
  [{ status: 'error', errorCode: 'platform_unavailable' }, /We’ll keep trying/],
  [{ status: 'expired' }, /Reconnect to catch up/],
])('describes a connection with %j', async (strava, expectedText) => {
  await renderList({ strava });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([{ status: 'expired' }, { status: 'error', errorCode: 'missing_ride_permission' }])(
  'offers to reconnect a connection with %j',
  async strava => {
    const { user, services } = await renderList({ strava });

    await user.press(await screen.findByRole('button', { name: 'Reconnect Strava' }));

    expect(services.links.openUrl).toHaveBeenCalledWith(CONSENT_URL);
  },
);

test('disconnects only after a confirmation that counts the rides', async () => {
  const { user, server } = await renderList({ strava: {} });
  await openDisconnectSheet(user);
  expect(server.getRequests('DELETE /connections/strava')).toHaveLength(0);

  await user.press(screen.getByRole('button', { name: 'Disconnect and delete 12 rides' }));

  expect(server.getRequests('DELETE /connections/strava')).toHaveLength(1);
});

test('keeps the confirmation open when disconnecting fails', async () => {
  const routes = { 'DELETE /connections/strava': buildErrorResponse(503, 'unavailable') };
  const { user } = await renderList({ strava: {} }, routes);
  await openDisconnectSheet(user);

  await user.press(screen.getByRole('button', { name: 'Disconnect and delete 12 rides' }));

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByText('Disconnect Strava?')).toBeOnTheScreen();
});
