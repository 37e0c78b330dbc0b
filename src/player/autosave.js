const SAVE_INTERVAL_SAMPLE_COUNT = 2;

/** Saves a growing Recording, one write at a time. The next save repeats a failed one. */
export function createAutosave({ recording, recordingStorage, onResult }) {
  let savedWorkout = null;
  let savedProgress = recording.progress;
  let savedSampleCount = recording.samples.length;
  let requestedSampleCount = savedSampleCount;
  let lastSave = Promise.resolve();

  async function writeChanges() {
    const { workout, progress } = recording;
    const sampleCount = recording.samples.length;
    const hasChanges = sampleCount > savedSampleCount || progress !== savedProgress;
    if (sampleCount === 0 || !hasChanges) return;
    try {
      await recordingStorage.saveSamples(recording, savedSampleCount);
      // The header comes last, so that a listed recording always has samples.
      if (workout !== savedWorkout) await recordingStorage.saveHeader(recording);
      savedWorkout = workout;
      savedProgress = progress;
      savedSampleCount = sampleCount;
      onResult({ hasSaveFailed: false });
    } catch {
      onResult({ hasSaveFailed: true });
    }
  }

  /** Resolves once every change has been written, or its write has failed. */
  function flush() {
    requestedSampleCount = recording.samples.length;
    lastSave = lastSave.then(writeChanges);
    return lastSave;
  }

  function saveIfDue() {
    if (recording.samples.length - requestedSampleCount >= SAVE_INTERVAL_SAMPLE_COUNT) flush();
  }

  return { flush, saveIfDue };
}
