import { api } from './api';
import { zCalendarResponse, zPlanResponse } from './generated/schemas';

export const { useCreatePlanMutation, useGetCalendarQuery } = api.injectEndpoints({
  endpoints: build => ({
    // It takes no argument, so the cached result still applies on a later day without a connection.
    getCalendar: build.query({
      query: () => ({ url: '/calendar' }),
      responseSchema: zCalendarResponse,
      providesTags: ['plan'],
    }),
    createPlan: build.mutation({
      query: body => ({ method: 'POST', url: '/plans', body }),
      responseSchema: zPlanResponse,
      invalidatesTags: ['plan', 'fitness'],
    }),
  }),
});
