import { api } from './api';
import {
  zCoachStatus,
  zItemListMemoryItemResponse,
  zItemListStr,
  zPageCoachMessageResponse,
  zRideReview,
} from './generated/schemas';
import { CURSOR_PAGINATION, dropLaterPages } from './pagination';

const coachApi = api.injectEndpoints({
  endpoints: build => ({
    getCoachStatus: build.query({
      query: () => ({ url: '/coach/status' }),
      responseSchema: zCoachStatus,
      providesTags: ['coach', 'billing'],
    }),
    listMessages: build.infiniteQuery({
      query: ({ pageParam }) => ({ url: '/coach/messages', params: { cursor: pageParam } }),
      infiniteQueryOptions: CURSOR_PAGINATION,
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

/** Adds a sent message and its reply to the cached thread, ahead of the refetch. */
export const insertExchange = ({ message, reply }) =>
  coachApi.util.updateQueryData('listMessages', undefined, thread => {
    dropLaterPages(thread);
    const [{ items }] = thread.pages;
    if (!items.some(item => item.id === reply.id)) {
      items.unshift(reply, message);
    }
  });
