import { advanceTime, buildErrorResponse, buildRider, startStore } from '../../../testing';
import { riderApi, selectRider } from '../rider';
import { signOut } from '../session/auth';
import { selectIsSignedIn } from '../session/sessionState';

async function startSubscribedStore() {
  const context = await startStore();
  context.store.dispatch(riderApi.endpoints.getRider.initiate());
  await advanceTime();
  return context;
}

test('authenticates the socket with the token', async () => {
  const { server } = await startSubscribedStore();

  expect(server.getOpenSockets()).toMatchObject([{ token: 'test-token' }]);
});

test('refetches the queries of a published topic', async () => {
  const { server, store } = await startSubscribedStore();
  server.setRoutes({ 'GET /me': buildRider({ tier: 'premium' }) });

  server.publishUpdate({ topics: ['billing'] });
  await advanceTime();

  expect(selectRider(store.getState()).tier).toBe('premium');
});

test('fetches what changed while the socket was closed', async () => {
  const { server, store } = await startSubscribedStore();

  server.getOpenSockets()[0].close();
  server.setRoutes({ 'GET /me': buildRider({ ftpW: 260 }) });
  await advanceTime(1000);

  expect(selectRider(store.getState()).ftpW).toBe(260);
});

test('ends the session when the server closes the socket of a revoked token', async () => {
  const { server, store } = await startSubscribedStore();
  server.setRoutes({ 'GET /me': buildErrorResponse(401, 'unauthorized') });

  server.getOpenSockets()[0].close(1008);
  await advanceTime();

  expect(selectIsSignedIn(store.getState())).toBe(false);
});

test('leaves no socket open after sign-out', async () => {
  const { server, store } = await startSubscribedStore();

  await store.dispatch(signOut());
  await advanceTime(60_000);

  expect(server.getOpenSockets()).toEqual([]);
});
