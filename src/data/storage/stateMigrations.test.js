import { advanceTime, startStore } from '../../../testing';
import { buildRideWrite } from '../../../testing/builders/account';
import { enqueueWrite } from '../outbox/commands';
import { selectPersistedValue } from '../persistedState';

jest.mock('./stateMigrations', () => {
  const recordVersion = version => state => ({
    ...state,
    persistedValues: { appliedVersions: state.persistedValues.appliedVersions.concat(version) },
  });
  return { STATE_VERSION: 3, STATE_MIGRATIONS: { 2: recordVersion(2), 3: recordVersion(3) } };
});

/** Resolves to a storage with a queued ride, as a release with the state `version` leaves it. */
async function createStorageAtVersion(version) {
  const { services, store } = await startStore({
    isOnline: false,
    persistedValues: { appliedVersions: [] },
  });
  await store.dispatch(enqueueWrite(buildRideWrite()));
  const { storage } = services;
  const state = JSON.parse(await storage.getItem('persist:state'));
  const _persist = JSON.stringify({ version, rehydrated: true });
  await storage.setItem('persist:state', JSON.stringify({ ...state, _persist }));
  return storage;
}

test.each([
  [1, [2, 3]],
  [2, [3]],
  [3, []],
])('state of version %i passes through the migrations %j', async (version, expectedVersions) => {
  const storage = await createStorageAtVersion(version);

  const { store } = await startStore({ rider: null, services: { storage } });

  expect(selectPersistedValue(store.getState(), 'appliedVersions')).toEqual(expectedVersions);
});

test('does not repeat a migration at the next start', async () => {
  const storage = await createStorageAtVersion(2);
  await startStore({ rider: null, services: { storage } });
  await advanceTime(1000);

  const { store } = await startStore({ rider: null, services: { storage } });

  expect(selectPersistedValue(store.getState(), 'appliedVersions')).toEqual([3]);
});

test('sends a ride that an earlier release queued', async () => {
  const storage = await createStorageAtVersion(1);

  const { server } = await startStore({ rider: null, services: { storage } });

  expect(server.getRequests('POST /rides')).toHaveLength(1);
});
