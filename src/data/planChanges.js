import { api } from './api';
import { zPagePlanChangeResponse, zPlanChangeResponse } from './generated/schemas';
import { CURSOR_PAGINATION } from './pagination';

const HISTORY_PAGE_SIZE = 15;

export const {
  useAcknowledgePlanChangeMutation,
  useListPlanChangesInfiniteQuery,
  useProposePlanChangeMutation,
  useResolvePlanChangeMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listPlanChanges: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({
        url: '/plan-changes',
        params: { cursor: pageParam, limit: HISTORY_PAGE_SIZE },
      }),
      responseSchema: zPagePlanChangeResponse,
      providesTags: ['plan'],
    }),
    // `edit` is a request from planEdits.js.
    proposePlanChange: build.mutation({
      query: edit => edit,
      responseSchema: zPlanChangeResponse,
    }),
    // `action` is 'apply', 'decline' or 'undo'.
    resolvePlanChange: build.mutation({
      query: ({ id, action }) => ({ method: 'POST', url: `/plan-changes/${id}/${action}` }),
      responseSchema: zPlanChangeResponse,
      invalidatesTags: ['plan', 'me', 'fitness', 'coach'],
    }),
    acknowledgePlanChange: build.mutation({
      query: id => ({ method: 'POST', url: `/plan-changes/${id}/acknowledge` }),
      invalidatesTags: ['plan'],
    }),
  }),
});
