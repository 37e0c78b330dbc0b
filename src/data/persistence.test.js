import { advanceTime, NO_RESPONSE, startStore } from '../../testing';
import { api } from './api';
import { signOut } from './auth';
import { enqueueWrite } from './outbox/commands';
import { MAX_CACHE_LENGTH } from './persistence';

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

test('discards a cache of another version', async () => {
  const app = await startStore();
  await fetchText(app, 'plan', 'Endurance');
  const { storage } = app.services;
  const cache = JSON.parse(await storage.getItem('persist:cache'));
  await storage.setItem('persist:cache', JSON.stringify({ ...cache, _persist: '{"version":0}' }));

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
