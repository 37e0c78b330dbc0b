import { find } from 'lodash-es';

import { api } from './api';
import { zItemListWorkoutContentResponse } from './generated/schemas';
import { usePersistedState } from './persistedState';
import { useWorkout } from './planCalendar';

const DEFAULT_SETTINGS = {
  pairedSensors: [],
  powerSourceId: null,
  isErgEnabled: true,
  isMuted: false,
};

export const { useListThresholdTestsQuery } = api.injectEndpoints({
  endpoints: build => ({
    listThresholdTests: build.query({
      query: () => ({ url: '/threshold-tests' }),
      responseSchema: zItemListWorkoutContentResponse,
      providesTags: ['me'],
    }),
  }),
});

/** Returns a query result whose `data` is the planned workout or the threshold test to play. */
export function usePlayableWorkout({ workoutId, testKind }) {
  const workoutQuery = useWorkout(workoutId);
  const testsQuery = useListThresholdTestsQuery(undefined, { skip: Boolean(workoutId) });

  const test = find(testsQuery.data?.items, { testKind });

  return workoutId ? workoutQuery : { ...testsQuery, data: test, currentData: test };
}

export function usePlayerSettings() {
  const [settings, setSettings] = usePersistedState('player.settings', DEFAULT_SETTINGS);

  return [settings, changes => setSettings({ ...settings, ...changes })];
}

/** The `{testKind, result, peakHeartRate}` that the rider has yet to accept or decline, or null. */
export function usePendingTestResult() {
  return usePersistedState('player.pendingTestResult', null);
}
