import localStore, { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { CHUNK_KEY_PREFIX } from '../../../src/data/storage/cacheStorage';

// localStorage completes a write before a reload, but is too small for the response cache.
const indexedStore = createAsyncStorage('cache');
const getStore = key => (key.startsWith(CHUNK_KEY_PREFIX) ? indexedStore : localStore);

export const storage = {
  getAllKeys: async () => [
    ...(await localStore.getAllKeys()),
    ...(await indexedStore.getAllKeys()),
  ],
  getItem: key => getStore(key).getItem(key),
  setItem: (key, value) => getStore(key).setItem(key, value),
  removeItem: key => getStore(key).removeItem(key),
};
