import { Buffer } from 'node:buffer';

import { advanceTime, NO_RESPONSE, startStore } from '../../../testing';
import { createMemoryStorage } from '../../../testing/createTestServices';
import { api, CACHE_LIFETIME_S } from '../api';
import { enqueueWrite } from '../outbox/commands';
import { valueStored } from '../persistedState';
import { signOut } from '../session/auth';
import { CHUNK_KEY_PREFIX, MAX_CACHE_LENGTH } from './cacheStorage';

const WRITE_DELAY_MS = 1000;
const LARGE_TEXT = 'x'.repeat(MAX_CACHE_LENGTH * 0.4);

const { getText } = api.injectEndpoints({
  endpoints: build => ({
    getText: build.query({
      query: tag => ({ url: `/${tag}` }),
      providesTags: (result, error, tag) => [tag],
    }),
  }),
}).endpoints;

/** Like Android's, this storage holds UTF-8 and cannot read a value above 2 MB. */
function createAndroidStorage() {
  const storage = createMemoryStorage();
  return {
    ...storage,
    setItem: (key, value) =>
      storage.setItem(key, Buffer.from(value).toString('utf8', 0, 2_000_000)),
  };
}

async function fetchText({ server, store }, tag, result) {
  server.setRoutes({ [`GET /${tag}`]: result });
  store.dispatch(getText.initiate(tag, { forceRefetch: true }));
  await advanceTime(WRITE_DELAY_MS);
}

async function restartOffline({ services: { storage } }) {
  const { store } = await startStore({ rider: null, isOnline: false, services: { storage } });
  return { getCachedText: tag => getText.select(tag)(store.getState()).data };
}

async function readStoredText({ services: { storage } }, keyPrefix = '') {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
  return (await Promise.all(keys.map(key => storage.getItem(key)))).join();
}

test('restores a response after a restart', async () => {
  const app = await startStore();
  await fetchText(app, 'plan', 'Endurance');

  const { getCachedText } = await restartOffline(app);

  expect(getCachedText('plan')).toBe('Endurance');
});

test.each([
  ['failed', NO_RESPONSE],
  ['was pending', new Promise(() => {})],
])('restores a response whose refetch %s', async (_, refetchResult) => {
  const app = await startStore();
  await fetchText(app, 'plan', 'Endurance');
  await fetchText(app, 'plan', refetchResult);

  const { getCachedText } = await restartOffline(app);

  expect(getCachedText('plan')).toBe('Endurance');
});

test('keeps the plan and the newest response when the cache is full', async () => {
  const app = await startStore();
  const tags = ['plan', 'rides', 'fitness'];
  for (const tag of tags) {
    await fetchText(app, tag, LARGE_TEXT);
  }

  const { getCachedText } = await restartOffline(app);

  expect(tags.filter(getCachedText)).toEqual(['plan', 'fitness']);
});

describe('a restored response that is older than the cache lifetime', () => {
  async function restartAfterLifetime() {
    const app = await startStore();
    await fetchText(app, 'rides', 'Commute');
    jest.setSystemTime(Date.now() + CACHE_LIFETIME_S * 1000);
    return startStore({ rider: null, services: { storage: app.services.storage } });
  }

  test('is deleted when another response arrives', async () => {
    const app = await restartAfterLifetime();

    await fetchText(app, 'plan', 'Endurance');

    expect(await readStoredText(app)).not.toContain('Commute');
  });

  test('is kept while the server is unreachable', async () => {
    const app = await restartAfterLifetime();

    await fetchText(app, 'plan', NO_RESPONSE);

    expect(await readStoredText(app)).toContain('Commute');
  });
});

test('stores a response after the phone’s clock was set back', async () => {
  const app = await startStore();
  await fetchText(app, 'rides', 'Commute');
  jest.setSystemTime(Date.now() - 2 * CACHE_LIFETIME_S * 1000);

  await fetchText(app, 'plan', 'Endurance');

  expect(await readStoredText(app)).toContain('Endurance');
});

test('restores a response of the size of a 52-week plan', async () => {
  const planText = '🚴'.repeat(1_500_000);
  const app = await startStore({ services: { storage: createAndroidStorage() } });
  await fetchText(app, 'plan', planText);

  const { getCachedText } = await restartOffline(app);

  expect(getCachedText('plan')).toBe(planText);
});

test('does not write an unchanged response again', async () => {
  const app = await startStore();
  await fetchText(app, 'plan', { name: 'Endurance' });
  const setItem = jest.spyOn(app.services.storage, 'setItem');

  await fetchText(app, 'plan', { name: 'Endurance' });

  expect(setItem.mock.calls.map(([key]) => key)).not.toContainEqual(
    expect.stringContaining(CHUNK_KEY_PREFIX),
  );
});

test('deletes a response that a newer one replaces', async () => {
  const app = await startStore();
  await fetchText(app, 'plan', 'Endurance');

  await fetchText(app, 'plan', 'Recovery');

  expect(await readStoredText(app, CHUNK_KEY_PREFIX)).toBe('"Recovery"');
});

test('stores the newest state when an earlier write is slow', async () => {
  const app = await startStore();
  const { storage } = app.services;
  const { setItem } = storage;
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
    await new Promise(resolve => setTimeout(resolve, WRITE_DELAY_MS));
    await setItem(key, value);
  });

  app.store.dispatch(valueStored({ key: 'draft', value: 'older' }));
  await advanceTime(10);
  app.store.dispatch(valueStored({ key: 'draft', value: 'newer' }));
  await advanceTime(WRITE_DELAY_MS);

  expect(await readStoredText(app, 'persist:state')).toContain('newer');
});

test('reports stored state that cannot be read', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('persist:cache', '{');

  const { services } = await startStore({ services: { storage } });

  expect(services.crashReporter.recordError).toHaveBeenCalledTimes(1);
});

test('discards a cache of another version', async () => {
  const app = await startStore();
  await fetchText(app, 'plan', 'Endurance');
  const { storage } = app.services;
  const cache = JSON.parse(await storage.getItem('persist:cache'));
  await storage.setItem('persist:cache', JSON.stringify({ ...cache, _persist: { version: 0 } }));

  const { getCachedText } = await restartOffline(app);

  expect(getCachedText('plan')).toBeUndefined();
});

test('keeps the token out of the persisted state', async () => {
  const app = await startStore();
  await fetchText(app, 'plan', 'Endurance');

  expect(await readStoredText(app, 'persist:')).not.toContain('test-token');
});

test('stores nothing of the rider after sign-out', async () => {
  const app = await startStore({ persistedValues: { draft: 'My knee hurts' } });
  await fetchText(app, 'plan', 'Endurance');
  await app.store.dispatch(
    enqueueWrite({
      kind: 'ride',
      title: 'Commute',
      request: { url: '/rides', body: { name: 'Commute' } },
    }),
  );

  await app.store.dispatch(signOut());

  expect(await readStoredText(app)).not.toMatch(/Endurance|Commute|knee|sam@example|test-token/);
});
