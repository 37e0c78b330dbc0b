import orderBy from 'lodash-es/orderBy';
import { createMigrate, createTransform, persistReducer } from 'redux-persist';

/** Increase it, and add the migration under the new number, when a persisted slice changes shape. */
const STATE_VERSION = 1;
const STATE_MIGRATIONS = {};

/** Increase it when screens can no longer read older responses. The cache is then discarded. */
const CACHE_VERSION = 1;

// Android cannot read a stored value above 2 MB, and redux-persist escapes the JSON once more.
export const MAX_CACHE_LENGTH = 1_500_000;
const CACHE_WRITE_INTERVAL_MS = 250;
const OFFLINE_PRIORITY_TAG = 'plan';

/** Returns the last successful result of each query that fits: the plan first, then the newest. */
function selectQueriesToStore(queries, key, { provided }) {
  const hasPriority = cacheKey =>
    provided.keys[cacheKey]?.some(tag => tag.type === OFFLINE_PRIORITY_TAG) ?? false;
  const cacheKeys = orderBy(
    Object.keys(queries).filter(cacheKey => queries[cacheKey].data !== undefined),
    [hasPriority, cacheKey => queries[cacheKey].fulfilledTimeStamp],
    ['desc', 'desc'],
  );
  const storedQueries = {};
  let remainingLength = MAX_CACHE_LENGTH;
  for (const cacheKey of cacheKeys) {
    // A pending or failed refetch still holds the previous result.
    const query = { ...queries[cacheKey], status: 'fulfilled', error: undefined };
    const { length } = JSON.stringify(query);
    if (length <= remainingLength) {
      storedQueries[cacheKey] = query;
      remainingLength -= length;
    }
  }
  return storedQueries;
}

function createBaseConfig({ crashReporter, storage }) {
  // With a timeout, a slow read would be treated as empty storage and then overwritten.
  return { storage, timeout: 0, writeFailHandler: crashReporter.recordError };
}

/** The cache has its own storage key, so that a failure to read it cannot lose the outbox. */
export function persistCache(services, apiReducer) {
  const config = {
    ...createBaseConfig(services),
    key: 'cache',
    version: CACHE_VERSION,
    migrate: async cache => (cache?._persist.version === CACHE_VERSION ? cache : undefined),
    whitelist: ['queries'],
    transforms: [createTransform(selectQueriesToStore, null, { whitelist: ['queries'] })],
    throttle: CACHE_WRITE_INTERVAL_MS,
  };
  return persistReducer(config, apiReducer);
}

/** `onWrite` receives the promise of each write, because redux-persist's flush never rejects. */
export function persistState(services, rootReducer, onWrite) {
  const config = {
    ...createBaseConfig(services),
    storage: {
      getItem: key => services.storage.getItem(key),
      removeItem: key => services.storage.removeItem(key),
      setItem(key, value) {
        const write = services.storage.setItem(key, value);
        onWrite(write);
        return write;
      },
    },
    key: 'state',
    version: STATE_VERSION,
    migrate: createMigrate(STATE_MIGRATIONS),
    whitelist: ['account', 'outbox', 'persistedValues'],
  };
  return persistReducer(config, rootReducer);
}
