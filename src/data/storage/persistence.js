import { max, orderBy } from 'lodash-es';
import { createMigrate, createTransform, persistReducer, REHYDRATE } from 'redux-persist';

import { createSerialQueue } from '../../serialQueue';
import { CACHE_LIFETIME_S } from '../api';
import { createCacheStorage } from './cacheStorage';
import { STATE_MIGRATIONS, STATE_VERSION } from './stateMigrations';

/** Increase it when screens can no longer read older responses. The cache is then discarded. */
const CACHE_VERSION = 1;

const CACHE_WRITE_INTERVAL_MS = 250;
const OFFLINE_PRIORITY_TAG = 'plan';

/**
 * RTK Query never removes a result that was restored from storage. Age is measured from the newest
 * result, so that nothing expires while the phone is offline.
 */
function listUnexpiredKeys(queries) {
  const newestTimestamp = max(Object.values(queries).map(query => query.fulfilledTimeStamp));
  // newestTimestamp is in the future after the phone's clock is set back.
  const minTimestamp = Math.min(newestTimestamp, Date.now()) - CACHE_LIFETIME_S * 1000;
  return Object.keys(queries).filter(
    cacheKey => queries[cacheKey].fulfilledTimeStamp >= minTimestamp,
  );
}

/** Returns the last successful result of each query: the plan first, then the newest. */
function selectQueriesToStore(queries, key, { provided }) {
  const hasPriority = cacheKey =>
    provided.keys[cacheKey]?.some(tag => tag.type === OFFLINE_PRIORITY_TAG) ?? false;
  const cacheKeys = orderBy(
    listUnexpiredKeys(queries),
    [hasPriority, cacheKey => queries[cacheKey].fulfilledTimeStamp],
    ['desc', 'desc'],
  );
  // A pending or failed refetch still holds the previous result.
  return Object.fromEntries(
    cacheKeys.map(cacheKey => [
      cacheKey,
      { ...queries[cacheKey], status: 'fulfilled', error: undefined },
    ]),
  );
}

function createBaseConfig({ crashReporter }) {
  // With a timeout, a slow read would be treated as empty storage and then overwritten.
  return { timeout: 0, writeFailHandler: crashReporter.recordError };
}

/** The cache has its own storage key, so that a failure to read it cannot lose the outbox. */
export function persistCache(services, apiReducer) {
  const config = {
    ...createBaseConfig(services),
    storage: createCacheStorage(services.storage),
    serialize: false,
    deserialize: false,
    key: 'cache',
    version: CACHE_VERSION,
    migrate: async cache => (cache._persist?.version === CACHE_VERSION ? cache : undefined),
    whitelist: ['queries'],
    transforms: [createTransform(selectQueriesToStore, null, { whitelist: ['queries'] })],
    throttle: CACHE_WRITE_INTERVAL_MS,
  };
  return persistReducer(config, apiReducer);
}

/** `onWrite` receives the promise of each write, because redux-persist's flush never rejects. */
export function persistState(services, rootReducer, onWrite) {
  // Android runs concurrent writes on a thread pool, where an older state can be written last.
  const enqueueTask = createSerialQueue();
  const config = {
    ...createBaseConfig(services),
    storage: {
      getItem: key => services.storage.getItem(key),
      removeItem: key => services.storage.removeItem(key),
      setItem(key, value) {
        const write = enqueueTask(() => services.storage.setItem(key, value));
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

/** redux-persist starts with empty state, and logs nothing, when a read or a migration fails. */
export const rehydrationErrorListener = {
  predicate: action => action.type === REHYDRATE && Boolean(action.err),
  effect: (action, { extra }) => extra.crashReporter.recordError(action.err),
};
