import { valueStored } from '../src/data/persistedState';
import { startSession } from '../src/data/session/session';
import { createStore } from '../src/data/store';
import { buildRider } from './builders/account';
import { createTestServices } from './createTestServices';
import { createStubServer } from './stubServer';

/**
 * Starts the real store on fake services and a stub server.
 *
 * @param {object} [options]
 * @param {object | null} [options.rider] The rider to sign in, or null to sign nobody in.
 * @param {object} [options.routes] See createStubServer.
 * @param {object} [options.services] Overrides. An earlier store's `storage` simulates a restart.
 * @param {object} [options.persistedValues] Initial values of usePersistedState, by key.
 * @param {boolean} [options.isOnline]
 */
export async function startStore({
  rider = buildRider(),
  routes,
  services: overrides,
  persistedValues = {},
  isOnline = true,
} = {}) {
  const server = createStubServer({ ...(rider && { 'GET /me': rider }), ...routes });
  const services = {
    ...createTestServices({ transport: server.transport, isOnline, storage: overrides?.storage }),
    ...overrides,
  };
  const store = createStore(services);
  await jest.advanceTimersByTimeAsync(0);
  if (rider) {
    await store.dispatch(startSession({ token: 'test-token', rider }));
  }
  for (const [key, value] of Object.entries(persistedValues)) {
    store.dispatch(valueStored({ key, value }));
  }
  return { server, services, store };
}
