const SAVE_INTERVAL_SAMPLE_COUNT = 2;

/** Saves a growing Recording, one write at a time. The next save repeats a failed one. */
export function createAutosave({ recording, recordingStorage, onResult }) {
  let savedWorkout = null;
  let savedSampleCount = recording.samples.length;
  let requestedSampleCount = savedSampleCount;
  let lastSave = Promise.resolve();

  async function writeUnsavedSamples() {
    const { workout } = recording;
    const sampleCount = recording.samples.length;
    try {
      await recordingStorage.saveSamples(recording, savedSampleCount);
      // The header comes last, so that a listed recording always has samples.
      if (workout !== savedWorkout) await recordingStorage.saveHeader(recording);
      savedWorkout = workout;
      savedSampleCount = sampleCount;
      onResult({ hasSaveFailed: false });
    } catch {
      onResult({ hasSaveFailed: true });
    }
  }

  function requestSave(minSampleCount) {
    if (recording.samples.length - requestedSampleCount >= minSampleCount) {
      requestedSampleCount = recording.samples.length;
      lastSave = lastSave.then(writeUnsavedSamples);
    }
    return lastSave;
  }

  return {
    saveIfDue: () => requestSave(SAVE_INTERVAL_SAMPLE_COUNT),
    /** Resolves once no sample is waiting to be written. */
    flush: () => requestSave(1),
  };
}
