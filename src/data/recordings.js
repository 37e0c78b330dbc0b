import { useCallback, useEffect, useMemo, useState } from 'react';

import { buildRideUpload, isStrengthSession, isWorkoutCompleted } from '../player/recording';
import { createRecordingStorage } from '../player/recordingStorage';
import { useServices } from '../ServicesContext';
import { useOutbox } from './outbox';
import { RIDE_CHANGE_TAGS } from './rides';
import { RIDER_KEY_PREFIX } from './storage/riderStorage';

const RECORDING_KEY_PREFIX = `${RIDER_KEY_PREFIX}recordings/`;

export function useRecordingStorage() {
  const { storage } = useServices();

  return useMemo(() => createRecordingStorage(storage, RECORDING_KEY_PREFIX), [storage]);
}

/** Returns the unfinished recordings that were stored when the component mounted or reloaded. */
export function useStoredRecordings() {
  const { crashReporter } = useServices();
  const { listRecordings } = useRecordingStorage();
  const [recordings, setRecordings] = useState([]);

  const reloadRecordings = useCallback(() => {
    listRecordings().then(setRecordings, crashReporter.recordError);
  }, [crashReporter, listRecordings]);

  useEffect(reloadRecordings, [reloadRecordings]);

  return { recordings, reloadRecordings };
}

function buildWrite(recording) {
  const { workout } = recording;
  if (isStrengthSession(workout)) {
    return {
      kind: 'completion',
      request: { method: 'PUT', url: `/workouts/${workout.id}/completion` },
      invalidates: ['plan'],
    };
  }
  return {
    kind: 'ride',
    request: { method: 'POST', url: '/rides', body: buildRideUpload(recording) },
    invalidates: RIDE_CHANGE_TAGS,
  };
}

/** Returns a function that moves a Recording into the outbox and resolves to the item's id. */
export function useQueueRecording() {
  const { enqueueWrite } = useOutbox();
  const { deleteRecording } = useRecordingStorage();

  return async function queueRecording(recording) {
    const { id, workout } = recording;
    const meta = { completedWorkoutId: isWorkoutCompleted(recording) ? workout.id : null };
    // The shared id makes a second save harmless if the app is killed between these two steps.
    const { error } = await enqueueWrite({
      id,
      title: workout.name,
      meta,
      ...buildWrite(recording),
    });
    if (error) {
      throw new Error(`Recording ${id} could not be queued: ${error.code}.`);
    }
    await deleteRecording(id);
    return id;
  };
}
