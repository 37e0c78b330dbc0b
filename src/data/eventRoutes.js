import { api } from './api';
import { zEventRouteResponse } from './generated/schemas';

const buildRouteUrl = eventId => `/events/${eventId}/route`;

export const { useGetEventRouteQuery, useRemoveEventRouteMutation, useUploadEventRouteMutation } =
  api.injectEndpoints({
    endpoints: build => ({
      getEventRoute: build.query({
        query: eventId => ({ url: buildRouteUrl(eventId) }),
        responseSchema: zEventRouteResponse,
        providesTags: ['plan', 'me'],
      }),
      uploadEventRoute: build.mutation({
        query: ({ eventId, file }) => ({ method: 'PUT', url: buildRouteUrl(eventId), file }),
        invalidatesTags: ['plan'],
      }),
      removeEventRoute: build.mutation({
        query: eventId => ({ method: 'DELETE', url: buildRouteUrl(eventId) }),
        invalidatesTags: ['plan'],
      }),
    }),
  });
