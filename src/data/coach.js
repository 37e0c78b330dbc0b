import { api } from './api';
import {
  zCoachStatus,
  zItemListMemoryItemResponse,
  zItemListStr,
  zPageCoachMessageResponse,
  zRideReview,
} from './generated/schemas';

const coachApi = api.injectEndpoints({
  endpoints: build => ({
    getCoachStatus: build.query({
      query: () => ({ url: '/coach/status' }),
      responseSchema: zCoachStatus,
      providesTags: ['coach', 'billing'],
    }),
    listMessages: build.infiniteQuery({
      query: ({ pageParam }) => ({ url: '/coach/messages', params: { cursor: pageParam } }),
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
      responseSchema: zPageCoachMessageResponse,
      // A message carries its proposal, whose state also changes with the plan.
      providesTags: ['coach', 'plan'],
    }),
    markThreadRead: build.mutation({
      query: () => ({ method: 'POST', url: '/coach/read' }),
      invalidatesTags: ['coach'],
    }),
    listSuggestions: build.query({
      query: () => ({ url: '/coach/suggestions' }),
      responseSchema: zItemListStr,
      providesTags: ['plan', 'rides'],
    }),
    listMemories: build.query({
      query: () => ({ url: '/memory' }),
      responseSchema: zItemListMemoryItemResponse,
      providesTags: ['coach'],
    }),
    deleteMemory: build.mutation({
      query: id => ({ method: 'DELETE', url: `/memory/${id}` }),
      invalidatesTags: ['coach'],
    }),
    getRideReview: build.query({
      query: rideId => ({ url: `/rides/${rideId}/review` }),
      responseSchema: zRideReview,
      providesTags: ['rides'],
    }),
  }),
});

export const {
  useDeleteMemoryMutation,
  useGetCoachStatusQuery,
  useGetRideReviewQuery,
  useListMemoriesQuery,
  useListMessagesInfiniteQuery,
  useListSuggestionsQuery,
  useMarkThreadReadMutation,
} = coachApi;

/**
 * Adds a sent message and its reply to the cached thread, ahead of the refetch. Older pages are
 * dropped, because every cached page would be refetched.
 */
export const insertExchange = ({ message, reply }) =>
  coachApi.util.updateQueryData('listMessages', undefined, ({ pages, pageParams }) => {
    pages.splice(1);
    pageParams.splice(1);
    if (!pages[0].items.some(item => item.id === reply.id)) {
      pages[0].items.unshift(reply, message);
    }
  });
