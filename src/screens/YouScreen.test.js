import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildErrorResponse,
  buildRider,
  NO_RESPONSE,
  renderScreen,
} from '../../testing';
import { buildNewRider, buildRideWrite } from '../../testing/builders/account';
import { startRide, waitSeconds } from '../../testing/player';
import { enqueueWrite } from '../data/outbox/commands';
import { useSessionStage } from '../data/session/useSessionStage';
import { YouScreen } from './YouScreen';

// The root navigator unmounts the screen at sign-out.
function SignedInYouScreen() {
  return useSessionStage() === 'signedOut' ? null : <YouScreen />;
}

async function renderYou({ rider, routes, ...options } = {}) {
  const context = await renderScreen(<SignedInYouScreen />, {
    rider,
    routes: { 'PUT /me': ({ body }) => buildRider(body), 'GET /me': NO_RESPONSE, ...routes },
    ...options,
  });
  const pressControl = async (role, name) =>
    context.user.press(await screen.findByRole(role, { name }));
  return { ...context, pressControl };
}

test('shows the weight in pounds after choosing imperial units', async () => {
  const { pressControl } = await renderYou();

  await pressControl('button', /Units/);
  await pressControl('radio', /Imperial/);

  expect(await screen.findByText('158.7 lb')).toBeOnTheScreen();
});

describe('imperial units chosen offline', () => {
  async function chooseImperialOffline(routes) {
    const context = await renderYou({ isOnline: false, routes });
    await context.pressControl('button', /Units/);
    await context.pressControl('radio', /Imperial/);
    await advanceTime(1000);
    return context;
  }

  async function restoreNetwork({ network }) {
    await act(async () => network.setOffline(false));
    await advanceTime();
  }

  test('apply at once', async () => {
    await chooseImperialOffline();

    expect(screen.getByText('158.7 lb')).toBeOnTheScreen();
  });

  test('reach the server when the network returns', async () => {
    const { server, services } = await chooseImperialOffline();

    await restoreNetwork(services);

    expect(server.getRequests('PUT /me')).toMatchObject([{ body: { units: 'imperial' } }]);
  });

  test('revert if the server rejects them', async () => {
    const { services } = await chooseImperialOffline({
      'PUT /me': buildErrorResponse(422, 'invalid_input'),
    });

    await restoreNetwork(services);

    expect(screen.getByRole('button', { name: /Units/ })).toHaveTextContent(/Metric/);
  });
});

test('reverts a setting that could not be saved, and says why', async () => {
  const { pressControl } = await renderYou({ routes: { 'PUT /me': NO_RESPONSE } });

  await pressControl('switch', 'Strength sessions');

  expect(await screen.findByText(/couldn’t reach Leadout/)).toBeOnTheScreen();
  expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
});

test.each([
  [/Workout targets/, /Heart rate/, { preferredTargetMode: 'hr' }],
  [/Hard days/, /3 a week/, { maxHardDays: 3 }],
])('saves %s as %s', async (rowName, optionName, expectedBody) => {
  const { pressControl, server } = await renderYou();

  await pressControl('button', rowName);
  await pressControl('radio', optionName);

  expect(server.getRequests('PUT /me')).toMatchObject([{ body: expectedBody }]);
});

test('disables power targets without an FTP', async () => {
  const { pressControl } = await renderYou({ rider: buildNewRider({ isOnboarded: true }) });

  await pressControl('button', /Workout targets/);

  expect(await screen.findByRole('radio', { name: /Needs your FTP/ })).toBeDisabled();
});

test.each([
  ['Threshold heart-rate test', 'threshold_hr'],
  ['FTP ramp test', 'ramp'],
])('opens the player for the %s', async (rowName, testKind) => {
  const { getCurrentRoute, pressControl } = await renderYou();

  await pressControl('button', rowName);

  expect(getCurrentRoute()).toMatchObject({ name: 'Player', params: { testKind } });
});

test('passes the export to the save dialog', async () => {
  const { pressControl, services } = await renderYou();

  await pressControl('button', 'Export my data');

  expect(services.files.saveFile).toHaveBeenCalledWith({ name: 'leadout-2027-04-16.zip' });
});

test('explains the limit on exports', async () => {
  const { pressControl, services } = await renderYou();
  services.files.downloadFile.mockResolvedValue({ status: 429 });

  await pressControl('button', 'Export my data');

  expect(await screen.findByText(/too many requests/)).toBeOnTheScreen();
});

test('warns of an unsent ride before signing out', async () => {
  const { pressControl, store } = await renderYou({ isOnline: false });
  await act(() => store.dispatch(enqueueWrite(buildRideWrite())));

  await pressControl('button', 'Sign out');

  expect(await screen.findByText('1 ride hasn’t been sent')).toBeOnTheScreen();
});

test('warns of an unfinished recording before signing out', async () => {
  const { storage } = await startRide();
  await waitSeconds(40);
  screen.unmount();
  const { pressControl } = await renderYou({ services: { storage } });

  await pressControl('button', 'Sign out');

  expect(await screen.findByText('1 ride hasn’t been sent')).toBeOnTheScreen();
});

test.each([
  ['ends the session when the account is deleted', null, null],
  ['keeps the session when deletion fails', NO_RESPONSE, 'test-token'],
])('%s', async (_, result, expectedToken) => {
  const { pressControl, services } = await renderYou({ routes: { 'DELETE /me': result } });

  await pressControl('button', 'Delete account');
  await pressControl('button', 'Delete everything');

  expect(await services.tokenStore.getToken()).toBe(expectedToken);
});
