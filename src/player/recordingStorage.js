import { omit } from 'lodash-es';

// A save rewrites only the last chunk, so its cost does not grow with the ride.
const CHUNK_SAMPLE_COUNT = 60;
const HEADER_SUFFIX = '/header';

/** Stores each unfinished Recording under `keyPrefix` as a header and numbered sample chunks. */
export function createRecordingStorage(storage, keyPrefix) {
  const getHeaderKey = id => `${keyPrefix}${id}${HEADER_SUFFIX}`;
  const getChunkKey = (id, chunkIndex) => `${keyPrefix}${id}/${chunkIndex}`;
  const readJson = async key => JSON.parse(await storage.getItem(key));
  const writeJson = (key, value) => storage.setItem(key, JSON.stringify(value));
  const listKeys = async prefix =>
    (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

  async function loadRecording(headerKey) {
    const recording = { ...(await readJson(headerKey)), samples: [] };
    for (let chunkIndex = 0; ; chunkIndex += 1) {
      const chunk = await readJson(getChunkKey(recording.id, chunkIndex));
      if (!chunk) return recording;
      recording.samples.push(...chunk.samples);
      recording.progress = chunk.progress;
    }
  }

  return {
    saveHeader: recording => writeJson(getHeaderKey(recording.id), omit(recording, 'samples')),

    /** Writes the progress, and the samples that follow the first `savedSampleCount`. */
    async saveSamples({ id, progress, samples }, savedSampleCount) {
      const firstChunkIndex = Math.floor(savedSampleCount / CHUNK_SAMPLE_COUNT);
      const lastChunkIndex = Math.floor(samples.length / CHUNK_SAMPLE_COUNT);
      for (let chunkIndex = firstChunkIndex; chunkIndex <= lastChunkIndex; chunkIndex += 1) {
        const startIndex = chunkIndex * CHUNK_SAMPLE_COUNT;
        await writeJson(getChunkKey(id, chunkIndex), {
          progress,
          samples: samples.slice(startIndex, startIndex + CHUNK_SAMPLE_COUNT),
        });
      }
    },

    async listRecordings() {
      const keys = await listKeys(keyPrefix);
      return Promise.all(keys.filter(key => key.endsWith(HEADER_SUFFIX)).map(loadRecording));
    },

    async deleteRecording(id) {
      // The header goes first, so that an interrupted deletion leaves no partial recording.
      await storage.removeItem(getHeaderKey(id));
      const chunkKeys = await listKeys(`${keyPrefix}${id}/`);
      await Promise.all(chunkKeys.map(key => storage.removeItem(key)));
    },
  };
}
