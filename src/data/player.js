import { find } from 'lodash-es';

import { i18n } from '../i18n';
import { api } from './api';
import { zItemListWorkoutContentResponse } from './generated/schemas';
import { usePersistedState } from './persistedState';
import { useGetCalendarQuery } from './plan';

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
  const calendarQuery = useGetCalendarQuery(undefined, { skip: !workoutId });
  const testsQuery = useListThresholdTestsQuery(undefined, { skip: Boolean(workoutId) });

  const query = workoutId ? calendarQuery : testsQuery;
  const workout = workoutId
    ? find(query.data?.workouts, { id: workoutId })
    : find(query.data?.items, { testKind });
  const isMissing = query.isSuccess && !query.isFetching && !workout;
  const error = isMissing ? { message: i18n.t('player:setup.missingWorkout') } : query.error;

  return { ...query, data: workout, currentData: workout, error };
}

export function usePlayerSettings() {
  const [settings, setSettings] = usePersistedState('player.settings', DEFAULT_SETTINGS);

  return [settings, changes => setSettings({ ...settings, ...changes })];
}
