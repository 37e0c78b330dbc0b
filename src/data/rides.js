import { api } from './api';
import {
  zItemListWorkoutResponse,
  zPageRideResponse,
  zRideAnalysis,
  zRideResponse,
  zRideUpdate,
} from './generated/schemas';
import { CURSOR_PAGINATION, dropLaterPages, listPageItems } from './pagination';

export const MAX_RIDE_NAME_LENGTH = zRideUpdate.shape.name.unwrap().unwrap().maxLength;

/** The kinds of outbox item that hold a ride. */
export const RIDE_ITEM_KINDS = ['ride', 'import'];

/** The cache tags that a new, changed or deleted ride makes stale. */
export const RIDE_CHANGE_TAGS = ['rides', 'fitness', 'plan'];

const ridesApi = api.injectEndpoints({
  endpoints: build => ({
    listRides: build.infiniteQuery({
      query: ({ pageParam }) => ({ url: '/rides', params: { cursor: pageParam } }),
      infiniteQueryOptions: CURSOR_PAGINATION,
      responseSchema: zPageRideResponse,
      providesTags: ['rides'],
    }),
    getRide: build.query({
      query: rideId => ({ url: `/rides/${rideId}` }),
      responseSchema: zRideResponse,
      providesTags: ['rides'],
    }),
    getRideAnalysis: build.query({
      query: rideId => ({ url: `/rides/${rideId}/analysis` }),
      responseSchema: zRideAnalysis,
      providesTags: ['rides'],
    }),
    updateRide: build.mutation({
      query: ({ rideId, ...body }) => ({ method: 'PATCH', url: `/rides/${rideId}`, body }),
      responseSchema: zRideResponse,
      invalidatesTags: RIDE_CHANGE_TAGS,
    }),
    replaceManualRide: build.mutation({
      query: ({ rideId, ...body }) => ({ method: 'PUT', url: `/rides/${rideId}`, body }),
      responseSchema: zRideResponse,
      invalidatesTags: RIDE_CHANGE_TAGS,
    }),
    deleteRide: build.mutation({
      query: rideId => ({ method: 'DELETE', url: `/rides/${rideId}` }),
      invalidatesTags: RIDE_CHANGE_TAGS,
    }),
    dismissFtpPrompt: build.mutation({
      query: () => ({ method: 'DELETE', url: '/ftp-prompt' }),
      invalidatesTags: ['rides'],
    }),
    listWorkoutCandidates: build.query({
      query: rideId => ({ url: `/rides/${rideId}/workout-candidates` }),
      responseSchema: zItemListWorkoutResponse,
      providesTags: ['rides'],
    }),
    linkWorkout: build.mutation({
      query: ({ rideId, ...body }) => ({ method: 'PUT', url: `/rides/${rideId}/workout`, body }),
      invalidatesTags: RIDE_CHANGE_TAGS,
    }),
    unlinkWorkout: build.mutation({
      query: rideId => ({ method: 'DELETE', url: `/rides/${rideId}/workout` }),
      invalidatesTags: RIDE_CHANGE_TAGS,
    }),
  }),
});

export const {
  useDeleteRideMutation,
  useDismissFtpPromptMutation,
  useGetRideAnalysisQuery,
  useLinkWorkoutMutation,
  useListRidesInfiniteQuery,
  useListWorkoutCandidatesQuery,
  useReplaceManualRideMutation,
  useUnlinkWorkoutMutation,
  useUpdateRideMutation,
} = ridesApi;

export const dropLaterRidePages = () =>
  ridesApi.util.updateQueryData('listRides', undefined, dropLaterPages);

/** The query of one ride. Until it answers, as offline, it has the list's copy or `knownRide`. */
export function useRideQuery(rideId, knownRide) {
  const query = ridesApi.useGetRideQuery(rideId, { skip: !rideId });
  const { listedRide } = ridesApi.endpoints.listRides.useInfiniteQueryState(undefined, {
    selectFromResult: ({ data }) => ({
      listedRide: listPageItems(data).find(ride => ride.id === rideId),
    }),
  });
  const ride = query.currentData ?? listedRide ?? knownRide;
  return { ...query, data: ride, currentData: ride };
}
