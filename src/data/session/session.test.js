import { millisecondsInHour } from 'date-fns/constants';

import { advanceTime, buildErrorResponse, buildRider, startStore } from '../../../testing';
import { buildTokenResponse } from '../../../testing/builders/account';
import { appForegrounded } from '../connectivity';
import { sendRequest } from '../network/httpClient';
import { signOut } from './auth';
import { startSession } from './session';
import { selectIsSignedIn } from './sessionState';

const UNAUTHORIZED = buildErrorResponse(401, 'unauthorized');

test('resumes the session after a restart', async () => {
  const { storage } = (await startStore()).services;

  const { store } = await startStore({ rider: null, services: { storage } });

  expect(selectIsSignedIn(store.getState())).toBe(true);
});

test('ignores a token that the keychain kept across a reinstall', async () => {
  const { tokenStore } = (await startStore()).services;

  const { store } = await startStore({ rider: null, services: { tokenStore } });

  expect(selectIsSignedIn(store.getState())).toBe(false);
});

test('ends the session on a 401 response', async () => {
  const { store } = await startStore({ routes: { 'GET /me': UNAUTHORIZED } });

  await store.dispatch(sendRequest({ url: '/me' }));

  expect(selectIsSignedIn(store.getState())).toBe(false);
});

test('ignores a late 401 response to an earlier session', async () => {
  const respondLate = () => new Promise(resolve => setTimeout(resolve, 1000, UNAUTHORIZED));
  const { store } = await startStore({ routes: { 'GET /me': respondLate } });
  store.dispatch(sendRequest({ url: '/me' }));

  await store.dispatch(startSession({ token: 'new-token', rider: buildRider() }));
  await advanceTime(1000);

  expect(selectIsSignedIn(store.getState())).toBe(true);
});

test('revokes the token at sign-out', async () => {
  const { server, store } = await startStore();

  await store.dispatch(signOut());

  expect(server.getRequests('POST /auth/sign-out')).toMatchObject([
    { headers: { Authorization: 'Bearer test-token' } },
  ]);
});

test.each([
  [23, 'test-token'],
  [25, 'renewed-token'],
])('after %i hours, opening the app leaves %s in the keychain', async (hours, expectedToken) => {
  const { services, store } = await startStore({
    routes: { 'POST /auth/refresh': buildTokenResponse('renewed-token') },
  });
  await advanceTime(hours * millisecondsInHour);

  store.dispatch(appForegrounded());
  await advanceTime();

  expect(await services.tokenStore.getToken()).toBe(expectedToken);
});

test('sends the new time zone when the app opens after a flight', async () => {
  const { server, services, store } = await startStore();
  services.clock.getTimeZone = () => 'Pacific/Auckland';

  store.dispatch(appForegrounded());
  await advanceTime();

  expect(server.getRequests('PUT /me')).toMatchObject([{ body: { timeZone: 'Pacific/Auckland' } }]);
});

test('identifies crash reports by the rider id', async () => {
  const { services } = await startStore();

  expect(services.crashReporter.setUserId).toHaveBeenLastCalledWith(buildRider().id);
});

test('removes the rider id from crash reports at sign-out', async () => {
  const { services, store } = await startStore();

  await store.dispatch(signOut());

  expect(services.crashReporter.setUserId).toHaveBeenLastCalledWith(null);
});
