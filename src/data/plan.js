import { api } from './api';
import { zCalendarResponse } from './generated/schemas';

export const { useGetCalendarQuery } = api.injectEndpoints({
  endpoints: build => ({
    // It takes no argument, so the cached result still applies on a later day without a connection.
    getCalendar: build.query({
      query: () => ({ url: '/calendar' }),
      responseSchema: zCalendarResponse,
      providesTags: ['plan'],
    }),
  }),
});
