import { nanoid } from '@reduxjs/toolkit';
import { difference, omit, times } from 'lodash-es';

import { createSerialQueue } from '../../serialQueue';

// The calendar of a 52-week plan with a ride every day has about 3 million characters.
export const MAX_CACHE_LENGTH = 6_000_000;
export const CHUNK_KEY_PREFIX = 'cache/';

// Android cannot read a stored value above 2 MB, and a character takes up to 3 bytes.
const CHUNK_LENGTH = 500_000;

/** Splits `text` without separating a surrogate pair, whose halves have no UTF-8 encoding. */
function splitIntoChunks(text) {
  const getBoundary = index => {
    const offset = index * CHUNK_LENGTH;
    return text.codePointAt(offset - 1) > 0xffff ? offset + 1 : offset;
  };
  return times(Math.ceil(text.length / CHUNK_LENGTH), index =>
    text.slice(getBoundary(index), getBoundary(index + 1)),
  );
}

async function writeChunks(storage, text) {
  const chunks = splitIntoChunks(text);
  const chunkKeys = chunks.map(() => CHUNK_KEY_PREFIX + nanoid());
  await Promise.all(chunks.map((chunk, index) => storage.setItem(chunkKeys[index], chunk)));
  return chunkKeys;
}

async function readData(storage, chunkKeys) {
  const chunks = await Promise.all(chunkKeys.map(key => storage.getItem(key)));
  return JSON.parse(chunks.join(''));
}

async function deleteUnusedChunks(storage, entries) {
  const storedKeys = (await storage.getAllKeys()).filter(key => key.startsWith(CHUNK_KEY_PREFIX));
  const usedKeys = entries.flatMap(entry => entry.chunkKeys);
  await Promise.all(difference(storedKeys, usedKeys).map(key => storage.removeItem(key)));
}

/** Returns an entry for each query that fits, and writes the data that `storedEntries` lacks. */
async function writeEntries(storage, queries, storedEntries) {
  const entries = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const [cacheKey, { data, ...query }] of Object.entries(queries)) {
    // RTK Query keeps the reference to `data` when a refetch returns an equal response.
    const storedEntry = storedEntries.find(entry => entry.data === data);
    const json = storedEntry ? null : JSON.stringify(data);
    const length = storedEntry?.length ?? json.length;
    if (length <= remainingLength) {
      const chunkKeys = storedEntry?.chunkKeys ?? (await writeChunks(storage, json));
      entries.push({ cacheKey, query, data, length, chunkKeys });
      remainingLength -= length;
    }
  }
  return entries;
}

/**
 * Returns the redux-persist storage of the response cache. Its key holds an index, and each
 * response has keys of its own, so that a small response does not rewrite a large one.
 */
export function createCacheStorage(storage) {
  // Interleaved writes would delete each other's chunks.
  const enqueueTask = createSerialQueue();
  let storedEntries = [];

  // In this order, a kill at any point leaves an index whose chunks all exist.
  async function writeCache(key, { _persist, queries = {} }) {
    const entries = await writeEntries(storage, queries, storedEntries);
    const index = { _persist, entries: entries.map(entry => omit(entry, 'data')) };
    await storage.setItem(key, JSON.stringify(index));
    storedEntries = entries;
    await deleteUnusedChunks(storage, entries);
  }

  return {
    async getItem(key) {
      const { _persist, entries = [] } = JSON.parse(await storage.getItem(key)) ?? {};
      storedEntries = await Promise.all(
        entries.map(async entry => ({ ...entry, data: await readData(storage, entry.chunkKeys) })),
      );
      const queries = Object.fromEntries(
        storedEntries.map(({ cacheKey, query, data }) => [cacheKey, { ...query, data }]),
      );
      return { _persist, queries };
    },

    setItem: (key, cache) => enqueueTask(() => writeCache(key, cache)),
  };
}
